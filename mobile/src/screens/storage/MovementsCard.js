import { signedQty, stands } from '@outturn/domain/tanks/movements';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormLink } from '../../components/FormLink';
import { IconTile } from '../../components/Icon';
import { Column, Row, Ruled } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { tanks } from '../../services/tanks';

function MovementRow({ movement, tank }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const showsOwner = useMay('readEveryCompany') && !tank.companyId;
  const { id, kind, direction, corrected, cargoId, reason } = movement;
  const mayCorrect = useMay('writeOperations') && stands(movement) && !tank.retired;
  const mark = corrected ? 'corrected' : kind !== 'movement' && kind;
  const quantity = format.signedQuantity(signedQty(movement), tank.unit);

  return (
    <Row align="flex-start" style={{ paddingVertical: 12 }}>
      <IconTile
        name={
          kind === 'reversal' ? 'arrow-undo-outline' : direction === 'in' ? 'enter-outline' : 'exit-outline'
        }
      />
      <Column grow gap={2}>
        <Row spread wrap style={{ rowGap: 0 }}>
          <Text kind="strong" tone={stands(movement) ? 'ink' : 'muted'}>
            {quantity}
          </Text>
          {stands(movement) && (
            <Text kind="code">
              {t('movement.balanceAfter', { balance: format.number(movement.balanceAfter) })}
            </Text>
          )}
        </Row>
        {showsOwner && <Text kind="small">{movement.companyName}</Text>}
        <Text kind="small" tone="muted">
          {dotted(format.instant(movement.at), movement.actorName)}
        </Text>
        {mark && <Badge tone={corrected ? 'grey' : 'amber'} label={t(`movementMark.${mark}`)} />}
        {reason && <Text kind="small">{t('history.reason', { reason })}</Text>}
        {(cargoId || mayCorrect) && (
          <Row
            style={{
              marginTop: -8,
              marginBottom: -12,
              justifyContent: cargoId ? 'space-between' : 'flex-end',
            }}
          >
            {cargoId && (
              <Button
                kind="link"
                label={movement.cargoReference}
                onPress={() => navigation.push('Cargo', { id: cargoId })}
              />
            )}
            {mayCorrect && (
              <FormLink
                icon="create-outline"
                to="CorrectionForm"
                params={{ id }}
                label={t('common.correct')}
                of={quantity}
              />
            )}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function MovementsCard({ tank }) {
  const { t } = useWording();
  return (
    <Card label={t('movement.all')}>
      <ShortList query={usePages(tanks.movements(tank.id))} first={8} emptyText={t('movement.empty')}>
        {(movements) => (
          <Ruled>
            {movements.map((movement) => (
              <MovementRow key={movement.id} movement={movement} tank={tank} />
            ))}
          </Ruled>
        )}
      </ShortList>
    </Card>
  );
}
