import { LegendRow, SplitBar } from '../../components/bars';
import { Card } from '../../components/Card';
import { Figure } from '../../components/facts';
import { Column, Grid, Row, Strip } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useFitsTable, useIsRoomy } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { invoices } from '../../services/invoices';
import { colour, tones } from '../../theme';

const STRIP_CARD = 264;

const BAND_COLOURS = {
  notDue: colour.accent,
  days1to30: tones.amber.solid,
  days31to60: tones.red.solid,
  over60: tones.red.text,
};

function TotalCard({ total: { currency, outstanding, count, ageing }, width }) {
  const { t, format } = useWording();
  const bands = Object.entries(BAND_COLOURS)
    .map(([band, dot]) => ({ band, value: ageing[band], colour: dot }))
    .filter(({ value }) => value);
  return (
    <Card
      label={t('invoice.outstandingIn', { currency })}
      aside={<Text kind="small">{t('invoice.count', { count })}</Text>}
      style={{ flexGrow: 1, gap: 8, width }}
    >
      <Figure>{format.amount(outstanding, currency)}</Figure>
      <SplitBar parts={bands} height={8} />
      <Column gap={2}>
        {bands.map(({ band, value, colour: dot }) => (
          <LegendRow
            key={band}
            colour={dot}
            label={t(`ageing.${band}`)}
            value={format.amount(value, currency)}
          />
        ))}
      </Column>
    </Card>
  );
}

/** What is outstanding on one side, for each currency. Currencies are never added together. */
export function Totals({ kind, companyId }) {
  const { t } = useWording();
  const [isRoomy, fitsThree] = [useIsRoomy(), useFitsTable()];
  const query = useRead(invoices.totals({ companyId }));
  const totals = query.data?.items.filter((total) => total.kind === kind) ?? [];
  if (totals.length === 0)
    return (
      <Card label={t('invoice.outstanding')}>
        <Loaded query={query}>{() => <Text tone="secondary">{t('invoice.nothingOutstanding')}</Text>}</Loaded>
      </Card>
    );

  // Stacked, a few currencies would push the invoices off the screen.
  const isStrip = !isRoomy && totals.length > 1;
  const cards = totals.map((total) => (
    <TotalCard key={total.currency} total={total} width={isStrip ? STRIP_CARD : undefined} />
  ));
  return isStrip ? (
    <Strip tabIndex={0}>
      <Row align="stretch">{cards}</Row>
    </Strip>
  ) : (
    <Grid columns={fitsThree ? 3 : isRoomy ? 2 : 1}>{cards}</Grid>
  );
}
