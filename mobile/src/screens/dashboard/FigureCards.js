import { TOLERANCE } from '@outturn/domain/cargoes/quantities';
import { UNDER_WAY } from '@outturn/domain/cargoes/stages';
import { PERFORMANCE_DAYS } from '@outturn/domain/dashboard';
import { sum } from '@outturn/domain/numbers/exact';
import { INVOICE_KINDS } from '@outturn/domain/vocabulary';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/facts';
import { Icon } from '../../components/Icon';
import { Column, Grid, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsRoomy } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { AREAS } from '../../navigation/areas';
import { useOpenArea } from '../../navigation/useAreas';
import { useSideName } from '../finance/invoiceParts';

const LONG_AMOUNT = 1e10;

/** A figure that opens the list it counted. */
function FigureCard({ label, area, filters, icon = AREAS[area].icon, figure, note, children }) {
  const { format } = useWording();
  const open = useOpenArea();
  return (
    <Card onPress={() => open(area, filters)} style={{ flexGrow: 1, gap: 6 }}>
      {/* Room for a second line where labels may wrap, so that neighbouring figures stay level. */}
      <Row spread gap={4} align="flex-start" style={useWindowDimensions().width < 375 && { minHeight: 32 }}>
        <Text kind="label" style={{ letterSpacing: 0.6 }}>
          {label}
        </Text>
        <Icon name={`${icon}-outline`} size={16} tone="muted" />
      </Row>
      {children ?? <Figure fits={7}>{format.number(figure)}</Figure>}
      {note && <Text kind="small">{note}</Text>}
    </Card>
  );
}

function Utilisation({ storage }) {
  const { t, format } = useWording();
  const measured = storage.filter(({ capacity }) => capacity !== null);
  if (measured.length === 0)
    return (
      <>
        <Figure>{format.percent(storage.length > 0 ? null : 0)}</Figure>
        {storage.map(({ stock, unit }) => (
          <Text key={unit} kind="small">
            {t('dashboard.inShared', { stock: { qty: stock, unit } })}
          </Text>
        ))}
      </>
    );
  const [first, ...others] = measured;
  return (
    <>
      <Figure>{format.percent(first.utilisation)}</Figure>
      <Column gap={0}>
        <Text kind="small">
          {t('dashboard.ofCapacity', { capacity: { qty: first.capacity, unit: first.unit } })}
        </Text>
        {others.map(({ utilisation, capacity, unit }) => (
          <Text key={unit} kind="small">
            {t('common.shareOf', { share: { ratio: utilisation }, whole: { qty: capacity, unit } })}
          </Text>
        ))}
      </Column>
    </>
  );
}

export function FigureCards({ dashboard }) {
  const { t } = useWording();
  const { vesselsAtSea, cargoesByStage, storage, activeBatches, openContracts, deliveries } = dashboard;
  const withinTolerance = t('dashboard.withinTolerance', {
    within: deliveries.withinTolerance,
    total: deliveries.total,
    tolerance: { ratio: TOLERANCE },
  });
  return (
    <Grid columns={useIsRoomy() ? 3 : 2}>
      <FigureCard
        label={t('cargo.underWay')}
        area="Cargoes"
        filters={{ preset: 'underWay' }}
        figure={sum(UNDER_WAY.map((stage) => cargoesByStage[stage]))}
        note={t('dashboard.underWayNote')}
      />
      <FigureCard
        label={t('dashboard.vesselsAtSea')}
        area="Vessels"
        filters={{ preset: 'atSea' }}
        figure={vesselsAtSea}
        note={t('dashboard.atSeaNote')}
      />
      <FigureCard label={t('dashboard.utilisation')} area="Storage">
        <Utilisation storage={storage} />
      </FigureCard>
      <FigureCard
        label={t('dashboard.delivered', { days: PERFORMANCE_DAYS })}
        icon="checkmark-done"
        area="Cargoes"
        filters={{ preset: 'deliveries' }}
        figure={deliveries.total}
        note={deliveries.total > 0 && withinTolerance}
      />
      <FigureCard
        label={t('dashboard.activeBatches')}
        area="Refining"
        filters={{ preset: 'active' }}
        figure={activeBatches}
        note={t('dashboard.activeNote')}
      />
      <FigureCard
        label={t('dashboard.openContracts')}
        area="Contracts"
        filters={{ preset: 'active' }}
        figure={openContracts}
        note={t('dashboard.openNote')}
      />
    </Grid>
  );
}

export function BalanceCards({ outstanding }) {
  const { t, format } = useWording();
  const sideName = useSideName();
  return (
    <Grid columns={useIsRoomy() ? 2 : 1}>
      {INVOICE_KINDS.map((kind) => {
        const totals = outstanding.filter((total) => total.kind === kind);
        return (
          <FigureCard
            key={kind}
            label={sideName(kind)}
            area="Finance"
            filters={{ kind, preset: 'outstanding' }}
            figure={0}
            note={totals.length === 0 && t('invoice.nothingOutstanding')}
          >
            {totals.length > 0
              ? totals.map(({ currency, outstanding: amount, overdue }) => (
                  <Column key={currency} gap={0}>
                    <Text kind={amount < LONG_AMOUNT ? 'title' : 'heading'}>
                      {format.money(amount, currency)}
                    </Text>
                    {overdue > 0 && (
                      <Text kind="smallStrong" tone="red">
                        {t('dashboard.overdue', { amount: format.amount(overdue, currency) })}
                      </Text>
                    )}
                  </Column>
                ))
              : null}
          </FigureCard>
        );
      })}
    </Grid>
  );
}
