import { writePosition } from '@outturn/domain/geo/coordinates';
import { useMay } from '../../account';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { ValueRow } from '../../components/facts';
import { Ruled } from '../../components/layout';
import { useWording } from '../../i18n/wording';
import { countryName } from '../../lib/countries';
import { VoyageMap } from '../../maps/VoyageMap';
import { ports } from '../../services/ports';
import { DetailScreen } from '../../shells/DetailScreen';
import { TwoColumns } from '../../shells/page';
import { PortFacts, VesselsDue } from './portParts';
import { PortSummary } from './PortsScreen';

function Body({ record: port }) {
  const { t } = useWording();
  return (
    <TwoColumns
      main={
        <>
          <VoyageMap toPortId={port.id} />
          <Card>
            <PortFacts port={port} />
            <Ruled isOpened>
              <ValueRow kind="digits" label={t('vessel.coordinates')} value={writePosition(port)} />
              <ValueRow label={t('field.timeZone')} value={port.timeZone.replaceAll('_', ' ')} />
            </Ruled>
          </Card>
        </>
      }
      side={
        <Card label={t('port.due')}>
          <VesselsDue port={port} />
        </Card>
      }
      after={
        useMay('writeOperations') && (
          <DeleteButton label={t('port.delete')} name={port.name} request={ports.remove(port.id)} />
        )
      }
    />
  );
}

export function PortScreen() {
  const { locale } = useWording();
  const isEditable = useMay('writeOperations');
  return (
    <DetailScreen
      service={ports}
      heading={(port) => ({ title: port.name, subtitle: countryName(port.country, locale), isEditable })}
      Summary={PortSummary}
      Body={Body}
    />
  );
}
