import { ratio } from '@outturn/domain/numbers/exact';
import { isNearlyFull } from '@outturn/domain/tanks/rules';
import { useMay } from '../../account';
import { LegendRow } from '../../components/bars';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Headline, ValueRow } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Column, Row, Ruled } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { tanks } from '../../services/tanks';
import { DetailScreen } from '../../shells/DetailScreen';
import { ActionBar, TwoColumns } from '../../shells/page';
import { shareColour } from '../../theme';
import { LevelChart } from './LevelChart';
import { MonthCard } from './MonthCard';
import { MovementsCard } from './MovementsCard';
import { TankSummary } from './StorageScreen';
import { TankGauge } from './TankGauge';
import { TankBadge } from './tankParts';

function LevelCard({ tank }) {
  const { t, format } = useWording();
  const quantity = (qty) => format.quantity(qty, tank.unit);
  return (
    <Card label={t(`product.${tank.product}`)} aside={<TankBadge tank={tank} />}>
      {tank.capacity === null ? (
        <Headline figure={quantity(tank.stock)} caption={t('tank.sharedHint')} />
      ) : (
        <>
          <Row wrap gap={20}>
            <TankGauge tank={tank} />
            <Column gap={0}>
              <Text kind="hero" tone={isNearlyFull(tank) ? 'red' : 'ink'}>
                {format.percent(tank.utilisation)}
              </Text>
              <Text tone="secondary">{t('tank.utilisation')}</Text>
            </Column>
          </Row>
          <Ruled isOpened>
            <ValueRow kind="digits" label={t('tank.balance')} value={quantity(tank.balance)} />
            <ValueRow kind="digits" label={t('tank.available')} value={quantity(tank.available)} />
            <ValueRow kind="digits" label={t('field.capacity')} value={quantity(tank.capacity)} />
            {tank.companyId && <ValueRow label={t('tank.dedicatedTo')} value={tank.companyName} />}
          </Ruled>
        </>
      )}
    </Card>
  );
}

function OwnersCard({ tank }) {
  const { t, format } = useWording();
  return (
    <Card label={t('tank.byOwner')}>
      {tank.owners.map(({ companyId, companyName, stock }, index) => (
        <LegendRow
          key={companyId}
          colour={shareColour(index)}
          label={companyName}
          value={format.quantity(stock, tank.unit)}
          note={format.percent(ratio(stock, tank.balance))}
        />
      ))}
    </Card>
  );
}

function Retirement({ tank: { id, name, version, balance, hasMovements } }) {
  const { t } = useWording();
  const { run, isBusy } = useAction();
  if (!hasMovements) return <DeleteButton label={t('tank.delete')} name={name} request={tanks.remove(id)} />;
  const ask = {
    title: t('tank.retire'),
    message: t('tank.retireMessage'),
    action: t('common.confirm'),
    isDestructive: true,
  };
  return (
    <Column gap={6}>
      <Button
        writes
        kind="caution"
        label={t('tank.retire')}
        disabled={balance !== 0}
        isBusy={isBusy}
        onPress={() => run(tanks.save(id, { retired: true, version }), { ask })}
      />
      {balance !== 0 && (
        <Text kind="small" align="center">
          {t('tank.retireWhenEmpty')}
        </Text>
      )}
    </Column>
  );
}

function Body({ record: tank }) {
  const mayWrite = useMay('writeOperations');
  return (
    <TwoColumns
      main={
        <>
          <LevelCard tank={tank} />
          {!tank.companyId && tank.balance > 0 && <OwnersCard tank={tank} />}
          <LevelChart tank={tank} />
        </>
      }
      side={
        <>
          <MonthCard tank={tank} />
          <MovementsCard tank={tank} />
        </>
      }
      after={mayWrite && !tank.retired && <Retirement tank={tank} />}
    />
  );
}

function Actions({ record: tank }) {
  const { t } = useWording();
  return (
    !tank.retired && (
      <ActionBar>
        <FormLink
          grow
          kind="primary"
          to="MovementForm"
          params={{ tankId: tank.id }}
          label={t('movement.new')}
        />
      </ActionBar>
    )
  );
}

export function TankScreen() {
  const mayWrite = useMay('writeOperations');
  return (
    <DetailScreen
      service={tanks}
      heading={(tank) => ({
        title: tank.name,
        subtitle: tank.terminalName,
        isEditable: mayWrite && !tank.retired,
      })}
      Summary={TankSummary}
      Body={Body}
      Actions={mayWrite && Actions}
    />
  );
}
