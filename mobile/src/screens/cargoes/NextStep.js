import { stageBlockers } from '@outturn/domain/cargoes/stages';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { cargoes } from '../../services/cargoes';
import { ActionBar } from '../../shells/page';

/** The cargo's next stage, and the one after it where the next may be skipped, with whatever blocks them. */
export function NextStep({ record: cargo }) {
  const { t, problemText } = useWording();
  const navigation = useNavigation();
  const { run, isBusy } = useAction();
  const { id, version, nextStages } = cargo;
  if (nextStages.length === 0) return null;

  function moveTo(stage) {
    if (stage === 'delivered') return navigation.navigate('DeliveryForm', { id });
    if ((stage === 'vessel_assigned' && !cargo.vesselId) || (stage === 'in_transit' && !cargo.loadedQty))
      return navigation.navigate('StageForm', { id, stage });
    const skips = stage !== nextStages[0] && t('cargo.skips', { stage: t(`stage.${nextStages[0]}`) });
    const ask = {
      title: t('cargo.moveTitle', { cargo: cargo.reference, stage: t(`stage.${stage}`) }),
      message: [skips, t('cargo.moveMessage')].filter(Boolean).join(' '),
      action: t('common.confirm'),
    };
    return run(cargoes.save(id, { stage, version }), { ask });
  }

  return (
    <ActionBar blockers={nextStages.flatMap((stage) => stageBlockers(cargo, stage)).map(problemText)}>
      {nextStages.map((stage) => (
        <Button
          key={stage}
          writes
          grow
          kind={stage === nextStages.at(-1) ? 'primary' : 'outline'}
          label={t(`stageAction.${stage}`)}
          isBusy={isBusy}
          onPress={() => moveTo(stage)}
        />
      ))}
    </ActionBar>
  );
}
