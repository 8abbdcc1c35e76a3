import { isOpen } from '@outturn/domain/cargoes/stages';
import { useMay } from '../../account';
import { FormLink } from '../../components/FormLink';
import { HistoryCard } from '../../history/HistoryCard';
import { useWording } from '../../i18n/wording';
import { VoyageMap } from '../../maps/VoyageMap';
import { cargoes } from '../../services/cargoes';
import { DetailScreen } from '../../shells/DetailScreen';
import { TwoColumns } from '../../shells/page';
import { CargoSummary } from './CargoesScreen';
import { DocumentsCard } from './DocumentsCard';
import { BatchesCard, InvoicesCard, TanksCard } from './linkCards';
import { NextStep } from './NextStep';
import { OverviewCard } from './OverviewCard';
import { QuantitiesCard } from './QuantitiesCard';
import { StagesCard } from './StagesCard';

function Body({ record: cargo }) {
  const { t } = useWording();
  const seesFinance = useMay('readFinance');
  return (
    <TwoColumns
      main={
        <>
          <OverviewCard cargo={cargo} />
          <VoyageMap
            vesselId={isOpen(cargo) ? cargo.vesselId : null}
            fromPortId={cargo.loadPortId}
            toPortId={cargo.dischargePortId}
          />
          <QuantitiesCard cargo={cargo} />
        </>
      }
      side={
        <>
          <StagesCard cargo={cargo} />
          <DocumentsCard cargo={cargo} />
          <TanksCard cargo={cargo} />
          <BatchesCard cargo={cargo} />
          {seesFinance && <InvoicesCard cargo={cargo} />}
        </>
      }
      after={
        <>
          <HistoryCard service={cargoes} record={cargo} />
          {isOpen(cargo) && (
            <FormLink kind="caution" to="CancelForm" params={{ id: cargo.id }} label={t('cargo.cancel')} />
          )}
        </>
      }
    />
  );
}

export function CargoScreen() {
  const mayWrite = useMay('writeOperations');
  return (
    <DetailScreen
      service={cargoes}
      heading={(cargo) => ({
        title: cargo.reference,
        subtitle: cargo.companyName,
        isEditable: mayWrite && isOpen(cargo),
      })}
      Summary={CargoSummary}
      Body={Body}
      Actions={mayWrite && NextStep}
    />
  );
}
