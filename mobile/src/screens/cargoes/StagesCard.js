import { isOptionalStage, stepsOf } from '@outturn/domain/cargoes/stages';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/Timeline';
import { useWording } from '../../i18n/wording';

const TONES = { done: 'ink', current: 'accent', cancelled: 'red', skipped: 'muted', upcoming: 'muted' };

export function StagesCard({ cargo }) {
  const { t, format } = useWording();
  const steps = stepsOf(cargo);

  function noteOf({ stage, state, at }) {
    if (at) return format.instant(at);
    return state === 'skipped' ? t('cargo.skipped') : isOptionalStage(stage) && t('form.optional');
  }

  return (
    <Card label={t('cargo.progress')}>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep
            key={step.stage}
            role="listitem"
            aria-current={step.state === 'current' ? 'step' : undefined}
            state={step.state}
            isLast={index === steps.length - 1}
          >
            <Row spread wrap style={{ rowGap: 0 }}>
              <Text kind={step.at ? 'strong' : 'body'} tone={TONES[step.state]}>
                {t(`stage.${step.stage}`)}
              </Text>
              <Text kind="small" tone="muted">
                {noteOf(step)}
              </Text>
            </Row>
          </TimelineStep>
        ))}
      </View>
    </Card>
  );
}
