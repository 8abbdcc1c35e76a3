import { ratio } from '@outturn/domain/numbers/exact';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { Bar, LegendRow, SplitBar } from '../../components/bars';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Headline, ValueRow } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { HistoryCard } from '../../history/HistoryCard';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { batches } from '../../services/batches';
import { DetailScreen } from '../../shells/DetailScreen';
import { ActionBar, TwoColumns } from '../../shells/page';
import { STATUS_TONES } from '../../statusTones';
import { shareColour } from '../../theme';
import { BatchSummary } from './RefiningScreen';

/** What can be done to a batch of each status, and the status that it leads to. */
const STEPS = {
  scheduled: { start: 'processing' },
  processing: { pause: 'paused', complete: 'completed' },
  paused: { resume: 'processing', complete: 'completed' },
  completed: {},
};

function IntakeCard({ batch }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  return (
    <Card label={t('cargo.progress')} aside={<Status of="batchStatus" value={batch.status} />}>
      <Headline figure={format.percent(batch.progress)} caption={t('batch.ofPlan')} />
      <Bar share={batch.progress} tone={STATUS_TONES.batchStatus[batch.status]} height={12} />
      <Ruled>
        <ValueRow
          kind="digits"
          label={t('field.crudeIntake')}
          value={format.quantity(batch.crudeIntake, batch.unit)}
        />
        <ValueRow
          kind="digits"
          label={t('field.plannedIntake')}
          value={format.quantity(batch.plannedIntake, batch.unit)}
        />
        {batch.startedAt && <ValueRow label={t('batch.started')} value={format.instant(batch.startedAt)} />}
        {batch.completedAt && (
          <ValueRow label={t('batchStatus.completed')} value={format.instant(batch.completedAt)} />
        )}
        <LinkRow
          icon="cube-outline"
          title={dotted(batch.cargoReference, batch.grade)}
          detail={t('field.cargoId')}
          onPress={() => navigation.push('Cargo', { id: batch.cargoId })}
        />
      </Ruled>
    </Card>
  );
}

function OutputsCard({ batch }) {
  const { t, format } = useWording();
  const { outputs, outputQty, unit } = batch;
  if (outputs.length === 0)
    return (
      <Card label={t('field.outputs')}>
        <Text tone="secondary">{t('batch.noOutputs')}</Text>
      </Card>
    );
  return (
    <Card label={t('field.outputs')}>
      <Headline
        figure={format.percent(batch.yield)}
        caption={t('batch.yieldOf', { output: { qty: outputQty, unit } })}
      />
      <SplitBar parts={outputs.map(({ qty }, index) => ({ value: qty, colour: shareColour(index) }))} />
      {outputs.map(({ product, qty }, index) => (
        <LegendRow
          key={product}
          colour={shareColour(index)}
          label={product}
          value={format.quantity(qty, unit)}
          note={format.percent(ratio(qty, outputQty))}
        />
      ))}
    </Card>
  );
}

function Body({ record: batch }) {
  const { t } = useWording();
  const mayDelete = useMay('writeOperations') && batch.status === 'scheduled';
  return (
    <TwoColumns
      main={<IntakeCard batch={batch} />}
      side={<OutputsCard batch={batch} />}
      after={
        <>
          <HistoryCard service={batches} record={batch} />
          {mayDelete && (
            <DeleteButton
              label={t('batch.delete')}
              name={batch.reference}
              request={batches.remove(batch.id)}
            />
          )}
        </>
      }
    />
  );
}

function Actions({ record: { id, version, reference, status: current, crudeIntake, outputQty, unit } }) {
  const { t, has } = useWording();
  const { run, isBusy } = useAction();
  const questionFor = (step) =>
    has(`batchQuestion.${step}`) && {
      title: dotted(t(`batchAction.${step}`), reference),
      message: t(`batchQuestion.${step}`, {
        intake: { qty: crudeIntake, unit },
        output: { qty: outputQty, unit },
      }),
      action: t('common.confirm'),
    };
  return (
    <ActionBar>
      {Object.entries(STEPS[current]).map(([step, status]) => (
        <Button
          key={step}
          writes
          grow
          label={t(`batchAction.${step}`)}
          isBusy={isBusy}
          onPress={() => run(batches.save(id, { status, version }), { ask: questionFor(step) })}
        />
      ))}
      <FormLink
        grow
        kind="primary"
        to="BatchEdit"
        params={{ id }}
        label={t(current === 'completed' ? 'batch.correct' : 'batch.update')}
      />
    </ActionBar>
  );
}

export const BatchScreen = () => (
  <DetailScreen
    service={batches}
    heading={(batch) => ({ title: batch.reference, subtitle: batch.companyName })}
    Summary={BatchSummary}
    Body={Body}
    Actions={useMay('writeOperations') && Actions}
  />
);
