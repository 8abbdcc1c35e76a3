import { useUser } from '../../account';
import { Status } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Facts, ValueRow } from '../../components/facts';
import { Column, Grid, Row, Ruled } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { colour } from '../../theme';
import { lateness } from './invoiceParts';

const HEAVY_RULE = { borderTopWidth: 2, borderTopColor: colour.ink };

/** An invoice laid out like the document. */
export function InvoiceSheet({ invoice }) {
  const { t, format } = useWording();
  const { operatorName } = useUser();
  const { currency, status } = invoice;
  const parties = [operatorName, invoice.companyName];
  const [from, to] = invoice.kind === 'receivable' ? parties : parties.reverse();
  const facts = [
    [t('cargo.from'), from],
    [t('cargo.to'), to],
    [t('invoiceStatus.issued'), format.instant(invoice.issuedAt).replace(', ', '\n')],
    [t('field.dueDate'), format.date(invoice.dueDate)],
  ];

  return (
    <Card
      label={t('record.Invoice')}
      aside={<Status of="invoiceStatus" value={status} />}
      style={{ gap: 16 }}
    >
      <Text kind="figure">
        {invoice.number ?? t(status === 'draft' ? 'invoice.draft' : 'invoice.unnumbered')}
      </Text>
      {invoice.daysOverdue > 0 && <Notice tone="red" text={lateness(invoice, t)} />}
      {status === 'draft' && <Notice text={t('invoice.draftHint')} />}
      {status === 'void' && <Notice text={t('history.reason', { reason: invoice.voidReason })} />}
      <Grid columns={2}>
        {facts.map((fact) => (
          <Facts key={fact[0]} facts={[fact]} />
        ))}
      </Grid>
      <Column gap={8}>
        <Row spread style={{ ...HEAVY_RULE, paddingTop: 10 }}>
          <Text kind="label">{t('field.desc')}</Text>
          <Text kind="label">{currency}</Text>
        </Row>
        <Ruled isOpened>
          {invoice.lines.map(({ desc, amount }, index) => (
            <Row key={index} wrap align="flex-start" style={{ paddingVertical: 10, rowGap: 0 }}>
              <Text style={{ flexGrow: 1, flexBasis: 140 }}>{desc}</Text>
              <Text kind="digits" style={{ marginLeft: 'auto' }}>
                {format.amount(amount, currency)}
              </Text>
            </Row>
          ))}
        </Ruled>
        <Column gap={0} style={{ ...HEAVY_RULE, marginBottom: -8 }}>
          <ValueRow kind="heading" label={t('field.total')} value={format.money(invoice.total, currency)} />
          {invoice.paid > 0 && (
            <ValueRow
              kind="heading"
              tone="secondary"
              label={t('field.paid')}
              value={format.money(invoice.paid, currency)}
            />
          )}
          {invoice.paid > 0 && (
            <ValueRow
              kind="heading"
              label={t('invoice.outstanding')}
              value={format.money(invoice.outstanding, currency)}
            />
          )}
        </Column>
      </Column>
    </Card>
  );
}
