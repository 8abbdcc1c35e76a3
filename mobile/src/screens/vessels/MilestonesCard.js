import { View } from 'react-native';
import { useMay } from '../../account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { deletionQuestion } from '../../components/DeleteButton';
import { FormLink } from '../../components/FormLink';
import { Column, Row } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/Timeline';
import { usePages } from '../../hooks/reads';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { vessels } from '../../services/vessels';

function Milestone({ milestone }) {
  const { t, format } = useWording();
  const { run, isBusy } = useAction();
  const { kind, cargoReference, note, at } = milestone;
  const name = t(`milestone.${kind}`);
  return (
    <Row align="flex-start">
      <Column grow gap={2}>
        <Text kind="strong">{name}</Text>
        {note !== '' && <Text kind="small">{note}</Text>}
        <Text kind="small" tone="muted">
          {dotted(format.instant(at), cargoReference)}
        </Text>
      </Column>
      {useMay('writeOperations') && (
        <View style={{ marginVertical: -12, marginRight: -12, opacity: 0.6 }}>
          <Button
            writes
            kind="bare"
            iconOnly
            icon="trash-outline"
            label={`${t('common.delete')}: ${name}`}
            isBusy={isBusy}
            onPress={() =>
              run(vessels.removeMilestone(milestone), { ask: deletionQuestion(t('vessel.thisMilestone'), t) })
            }
          />
        </View>
      )}
    </Row>
  );
}

export function MilestonesCard({ vessel: { id } }) {
  const { t } = useWording();
  return (
    <Card
      label={t('vessel.milestones')}
      aside={<FormLink to="MilestoneForm" params={{ id }} label={t('vessel.addMilestone')} />}
    >
      <ShortList query={usePages(vessels.milestones(id))} first={6} emptyText={t('vessel.noMilestones')}>
        {(milestones) => (
          <View>
            {milestones.map((milestone, index) => (
              <TimelineStep key={milestone.id} state="done" isLast={index === milestones.length - 1}>
                <Milestone milestone={milestone} />
              </TimelineStep>
            ))}
          </View>
        )}
      </ShortList>
    </Card>
  );
}
