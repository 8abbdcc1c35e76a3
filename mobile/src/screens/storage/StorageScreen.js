import { PRODUCTS } from '@outturn/domain/vocabulary';
import { useMay } from '../../account';
import { Pair } from '../../components/facts';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { tanks } from '../../services/tanks';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { Level, TankBadge } from './tankParts';

function TerminalHeading({ name }) {
  const { t } = useWording();
  const totals =
    useRead(tanks.terminals()).data?.items.filter(
      ({ terminalName, capacity }) => terminalName === name && capacity !== null,
    ) ?? [];
  return (
    <Row spread wrap style={{ paddingTop: 16, paddingBottom: 10, rowGap: 0 }}>
      <Text kind="heading" role="heading" aria-level={2}>
        {name}
      </Text>
      <Text kind="small">
        {dotted(
          ...totals.map(({ utilisation, capacity, unit }) =>
            t('common.shareOf', { share: { ratio: utilisation }, whole: { qty: capacity, unit } }),
          ),
        )}
      </Text>
    </Row>
  );
}

const byTerminal = (items) =>
  items.flatMap((tank, index) =>
    tank.terminalName === items[index - 1]?.terminalName
      ? tank
      : [{ id: tank.terminalName, divider: <TerminalHeading name={tank.terminalName} /> }, tank],
  );

export function TankSummary({ item: tank }) {
  const { t } = useWording();
  return (
    <>
      <SummaryHead
        reference={t(`product.${tank.product}`)}
        status={<TankBadge tank={tank} />}
        title={tank.name}
        company={tank.companyName}
      />
      <Level tank={tank} />
    </>
  );
}

export function StorageScreen({ navigation }) {
  const { t, format, optionsOf } = useWording();
  return (
    <ListScreen
      name="Storage"
      request={tanks.list}
      searchHint={t('tank.search')}
      menus={[{ name: 'product', label: t('field.product'), options: optionsOf('product', PRODUCTS) }]}
      presets={[
        { value: 'dedicated', label: t('tank.dedicated'), filters: { dedicated: true } },
        { value: 'shared', label: t('tank.shared'), filters: { dedicated: false } },
        { value: 'retired', label: t('tank.retired'), filters: { retired: true } },
      ]}
      create={
        useMay('writeOperations') && { label: t('tank.new'), onPress: () => navigation.navigate('TankForm') }
      }
      empty={{ icon: 'server-outline', title: t('tank.empty'), text: t('tank.emptyHint') }}
      arrange={byTerminal}
      Summary={TankSummary}
      columns={[
        {
          title: t('record.Tank'),
          width: 1.5,
          cell: (tank) => (
            <Pair title={dotted(tank.name, t(`product.${tank.product}`))} detail={tank.companyName} />
          ),
        },
        { title: t('tank.level'), width: 2, cell: (tank) => <Level tank={tank} /> },
        {
          title: t('tank.available'),
          align: 'right',
          cell: (tank) => (
            <Text kind="digits" align="right">
              {format.quantity(tank.available, tank.unit)}
            </Text>
          ),
        },
        { title: t('field.status'), cell: (tank) => <TankBadge tank={tank} /> },
      ]}
      opens="Tank"
    />
  );
}
