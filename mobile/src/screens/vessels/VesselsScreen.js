import { CARD_FILTERS } from '@outturn/domain/dashboard';
import { VESSEL_STATUSES } from '@outturn/domain/vocabulary';
import { NOTHING } from '@outturn/domain/wording/formats';
import { useMay } from '../../account';
import { Dot } from '../../components/Badge';
import { Pair } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { vessels } from '../../services/vessels';
import { presetsOf } from '../../shells/FilterBar';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { colour } from '../../theme';
import { etaOf, identityOf, PositionAge, VesselBadge } from './vesselParts';

export function VesselSummary({ item: vessel }) {
  const wording = useWording();
  return (
    <>
      <SummaryHead
        reference={`IMO ${vessel.imo}`}
        status={<VesselBadge vessel={vessel} />}
        title={vessel.name}
        figure={vessel.speedKn > 0 && wording.format.quantity(vessel.speedKn, 'kn')}
      />
      {vessel.destPortName && (
        <Row gap={8}>
          <Dot colour={colour.accent} />
          <Text tone="secondary">{dotted(vessel.destPortName, etaOf(vessel, wording))}</Text>
        </Row>
      )}
      <Row spread>
        <Text kind="small">{wording.t(`vesselType.${vessel.type}`)}</Text>
        <PositionAge vessel={vessel} />
      </Row>
    </>
  );
}

export function VesselsScreen({ navigation }) {
  const wording = useWording();
  const { t, format, optionsOf } = wording;
  return (
    <ListScreen
      name="Vessels"
      request={vessels.list}
      action={
        <FormLink
          to="Import"
          kind="outline"
          icon="cloud-upload-outline"
          iconOnly={!useIsWide()}
          label={t('feed.title')}
        />
      }
      searchHint={t('vessel.search')}
      presets={[
        { value: 'atSea', label: t('vessel.atSea'), filters: CARD_FILTERS.vesselsAtSea },
        ...presetsOf('status', optionsOf('vesselStatus', VESSEL_STATUSES)),
      ]}
      create={
        useMay('writeOperations') && {
          label: t('vessel.new'),
          onPress: () => navigation.navigate('VesselForm'),
        }
      }
      empty={{ icon: 'boat-outline', title: t('vessel.empty'), text: t('vessel.emptyHint') }}
      Summary={VesselSummary}
      columns={[
        {
          title: t('field.vesselId'),
          width: 1.5,
          cell: (vessel) => <Pair title={vessel.name} detail={identityOf(vessel, t)} />,
        },
        {
          title: t('field.destPortId'),
          width: 1.4,
          cell: (vessel) => (
            <Pair kind="body" title={vessel.destPortName ?? NOTHING} detail={etaOf(vessel, wording)} />
          ),
        },
        { title: t('vessel.position'), width: 1.2, cell: (vessel) => <PositionAge vessel={vessel} /> },
        {
          title: t('field.speedKn'),
          width: 0.7,
          align: 'right',
          cell: ({ speedKn }) => (
            <Text kind="digits" align="right">
              {format.quantity(speedKn, 'kn')}
            </Text>
          ),
        },
        { title: t('field.status'), width: 1.3, cell: (vessel) => <VesselBadge vessel={vessel} /> },
      ]}
      opens="Vessel"
    />
  );
}
