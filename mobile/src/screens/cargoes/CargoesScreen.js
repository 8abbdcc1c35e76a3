import { latestQty } from '@outturn/domain/cargoes/quantities';
import { CARD_FILTERS, PERFORMANCE_DAYS } from '@outturn/domain/dashboard';
import { PRODUCTS, STAGES } from '@outturn/domain/vocabulary';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { Pair } from '../../components/facts';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { cargoes } from '../../services/cargoes';
import { presetsOf } from '../../shells/FilterBar';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { cargoTitle, keyDate, Route, StageTrack } from './cargoParts';

export function CargoSummary({ item: cargo }) {
  const { t, format } = useWording();
  return (
    <>
      <SummaryHead
        reference={cargo.reference}
        status={<Status of="stage" value={cargo.stage} />}
        title={cargo.grade}
        figure={format.quantity(latestQty(cargo), cargo.unit)}
        company={cargo.companyName}
      />
      <Route cargo={cargo} />
      <StageTrack stage={cargo.stage} />
      <Row spread>
        <Text kind="small">{cargo.vesselName ?? t('cargo.noVessel')}</Text>
        <Text kind="small" align="right">
          {keyDate(cargo, { t, format })}
        </Text>
      </Row>
    </>
  );
}

export function CargoesScreen({ navigation }) {
  const { t, format, optionsOf } = useWording();
  const isStaff = useMay('readEveryCompany');
  return (
    <ListScreen
      name="Cargoes"
      request={cargoes.list}
      searchHint={t(isStaff ? 'cargo.searchAll' : 'cargo.search')}
      menus={[{ name: 'product', label: t('field.product'), options: optionsOf('product', PRODUCTS) }]}
      presets={[
        { value: 'underWay', label: t('cargo.underWay'), filters: CARD_FILTERS.underWay },
        ...presetsOf('stage', optionsOf('stage', STAGES)),
        {
          value: 'deliveries',
          label: t('dashboard.delivered', { days: PERFORMANCE_DAYS }),
          filters: CARD_FILTERS.deliveries,
        },
      ]}
      create={
        useMay('writeOperations') && {
          label: t('cargo.new'),
          onPress: () => navigation.navigate('CargoForm'),
        }
      }
      empty={{ icon: 'cube-outline', title: t('cargo.empty'), text: t('cargo.emptyHint') }}
      Summary={CargoSummary}
      columns={[
        {
          title: t('field.cargoId'),
          width: 1.9,
          cell: (cargo) => (
            <Pair
              title={cargoTitle(cargo)}
              detail={isStaff ? cargo.companyName : t(`product.${cargo.product}`)}
            />
          ),
        },
        { title: t('cargo.route'), width: 1.1, cell: (cargo) => <Route cargo={cargo} /> },
        {
          title: t('field.vesselId'),
          width: 1.3,
          cell: (cargo) => (
            <Pair
              kind="body"
              title={cargo.vesselName ?? t('cargo.noVessel')}
              detail={keyDate(cargo, { t, format })}
            />
          ),
        },
        {
          title: t('field.qty'),
          align: 'right',
          cell: (cargo) => (
            <Text kind="digits" align="right">
              {format.quantity(latestQty(cargo), cargo.unit)}
            </Text>
          ),
        },
        {
          title: t('field.stage'),
          width: 1.4,
          cell: ({ stage }) => (
            <Column gap={8}>
              <Status of="stage" value={stage} />
              <StageTrack stage={stage} />
            </Column>
          ),
        },
      ]}
      opens="Cargo"
    />
  );
}
