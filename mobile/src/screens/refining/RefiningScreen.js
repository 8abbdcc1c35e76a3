import { CARD_FILTERS } from '@outturn/domain/dashboard';
import { BATCH_STATUSES } from '@outturn/domain/vocabulary';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { LabelledBar } from '../../components/bars';
import { Pair } from '../../components/facts';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { batches } from '../../services/batches';
import { presetsOf } from '../../shells/FilterBar';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { STATUS_TONES } from '../../statusTones';

function Intake({ batch: { crudeIntake, plannedIntake, progress, unit, status } }) {
  const { t, format } = useWording();
  return (
    <LabelledBar
      label={t('common.partOf', { part: crudeIntake, whole: { qty: plannedIntake, unit } })}
      figure={format.percent(progress)}
      share={progress}
      tone={STATUS_TONES.batchStatus[status]}
    />
  );
}

export function BatchSummary({ item: batch }) {
  const { t, format } = useWording();
  return (
    <>
      <SummaryHead
        reference={dotted(batch.reference, batch.cargoReference)}
        status={<Status of="batchStatus" value={batch.status} />}
        title={batch.grade}
        figure={batch.yield !== null && `${t('batch.yield')} ${format.percent(batch.yield)}`}
        company={batch.companyName}
      />
      <Intake batch={batch} />
    </>
  );
}

export function RefiningScreen({ navigation }) {
  const { t, format, optionsOf } = useWording();
  return (
    <ListScreen
      name="Refining"
      request={batches.list}
      searchHint={t('batch.search')}
      presets={[
        { value: 'active', label: t('batch.active'), filters: CARD_FILTERS.activeBatches },
        ...presetsOf('status', optionsOf('batchStatus', BATCH_STATUSES)),
      ]}
      create={
        useMay('writeOperations') && {
          label: t('batch.new'),
          onPress: () => navigation.navigate('BatchForm'),
        }
      }
      empty={{ icon: 'flame-outline', title: t('batch.empty'), text: t('batch.emptyHint') }}
      Summary={BatchSummary}
      columns={[
        {
          title: t('record.Batch'),
          width: 2,
          cell: (batch) => (
            <Pair
              title={dotted(batch.reference, batch.grade)}
              detail={dotted(batch.cargoReference, batch.companyName)}
            />
          ),
        },
        { title: t('field.crudeIntake'), width: 2, cell: (batch) => <Intake batch={batch} /> },
        {
          title: t('batch.yield'),
          width: 0.8,
          align: 'right',
          cell: (batch) => (
            <Text kind="digits" align="right">
              {format.percent(batch.yield)}
            </Text>
          ),
        },
        { title: t('field.status'), cell: ({ status }) => <Status of="batchStatus" value={status} /> },
      ]}
      opens="Batch"
    />
  );
}
