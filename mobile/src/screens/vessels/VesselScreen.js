import { writePosition } from '@outturn/domain/geo/coordinates';
import { NOTHING } from '@outturn/domain/wording/formats';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Facts, ValueRow } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { HistoryCard } from '../../history/HistoryCard';
import { useWording } from '../../i18n/wording';
import { isLocated } from '../../maps/scene';
import { VoyageMap } from '../../maps/VoyageMap';
import { vessels } from '../../services/vessels';
import { DetailScreen } from '../../shells/DetailScreen';
import { ActionBar, TwoColumns } from '../../shells/page';
import { CargoesCard } from '../cargoes/cargoParts';
import { MilestonesCard } from './MilestonesCard';
import { identityOf, PositionAge, VesselBadge } from './vesselParts';
import { VesselSummary } from './VesselsScreen';

function VoyageCard({ vessel }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const mayWrite = useMay('writeOperations');
  const { id, destPortId, routePlan } = vessel;
  return (
    <Card label={t('vessel.voyage')} aside={<VesselBadge vessel={vessel} />}>
      <Facts
        facts={[
          [t('field.eta'), format.instant(vessel.eta)],
          [t('vessel.toGo'), format.quantity(vessel.distanceToGoNm, 'nm')],
        ]}
      />
      <Ruled isOpened>
        <LinkRow
          icon="location-outline"
          title={vessel.destPortName ?? t('common.none')}
          detail={t('field.destPortId')}
          onPress={destPortId && (() => navigation.push('Port', { id: destPortId }))}
        />
        {mayWrite && (
          <LinkRow
            icon="git-commit-outline"
            title={t('vessel.waypoints', { count: routePlan.length })}
            detail={t('map.plannedRoute')}
            action={<FormLink to="RouteForm" params={{ id }} label={t('vessel.planRoute')} />}
          />
        )}
      </Ruled>
    </Card>
  );
}

function PositionCard({ vessel }) {
  const { t, format } = useWording();
  return (
    <Card label={t('vessel.position')} aside={<PositionAge vessel={vessel} />}>
      <Ruled>
        <ValueRow
          kind="digits"
          label={t('vessel.coordinates')}
          value={isLocated(vessel) ? writePosition(vessel) : NOTHING}
        />
        <ValueRow kind="digits" label={t('field.speedKn')} value={format.quantity(vessel.speedKn, 'kn')} />
        <ValueRow
          kind="digits"
          label={t('field.heading')}
          value={vessel.heading === null ? NOTHING : `${format.number(vessel.heading)}°`}
        />
        {vessel.mmsi && <ValueRow kind="digits" label={t('field.mmsi')} value={vessel.mmsi} />}
      </Ruled>
    </Card>
  );
}

function Body({ record: vessel }) {
  const { t } = useWording();
  const mayDelete = useMay('writeOperations') && !vessel.positionAt;
  const cargoes = <CargoesCard filters={{ vesselId: vessel.id }} />;
  const milestones = <MilestonesCard vessel={vessel} />;

  if (!vessel.status)
    return (
      <>
        <Notice text={t('vessel.pastHint')} />
        <TwoColumns main={cargoes} side={milestones} />
      </>
    );
  return (
    <TwoColumns
      main={
        <>
          <VoyageMap vesselId={vessel.id} toPortId={vessel.destPortId} />
          <VoyageCard vessel={vessel} />
          <PositionCard vessel={vessel} />
        </>
      }
      side={
        <>
          {cargoes}
          {milestones}
          <HistoryCard service={vessels} record={vessel} label={t('vessel.etaHistory')} />
        </>
      }
      after={
        mayDelete && (
          <DeleteButton label={t('vessel.delete')} name={vessel.name} request={vessels.remove(vessel.id)} />
        )
      }
    />
  );
}

function Actions({ record: { id } }) {
  const { t } = useWording();
  return (
    <ActionBar>
      <FormLink grow kind="outline" to="PositionForm" params={{ id }} label={t('vessel.addPosition')} />
      <FormLink grow kind="primary" to="VoyageForm" params={{ id }} label={t('vessel.updateVoyage')} />
    </ActionBar>
  );
}

export function VesselScreen() {
  const { t } = useWording();
  const mayWrite = useMay('writeOperations');
  return (
    <DetailScreen
      service={vessels}
      heading={(vessel) => ({ title: vessel.name, subtitle: identityOf(vessel, t), isEditable: mayWrite })}
      Summary={VesselSummary}
      Body={Body}
      Actions={mayWrite && Actions}
    />
  );
}
