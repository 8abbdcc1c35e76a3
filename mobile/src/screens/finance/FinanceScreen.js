import { INVOICE_KINDS, INVOICE_STATUSES } from '@outturn/domain/vocabulary';
import { View } from 'react-native';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { Pair } from '../../components/facts';
import { Row } from '../../components/layout';
import { recordSources } from '../../components/recordSources';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { invoices } from '../../services/invoices';
import { presetsOf } from '../../shells/FilterBar';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { useFilters } from '../../stores/filters';
import { lateness, PaidShare, useSideName } from './invoiceParts';
import { Totals } from './Totals';

const referenceOf = (invoice, t) => dotted(invoice.number ?? t('invoice.unnumbered'), invoice.cargoReference);

export function InvoiceSummary({ item: invoice }) {
  const { t, format } = useWording();
  return (
    <>
      <SummaryHead
        reference={referenceOf(invoice, t)}
        status={<Status of="invoiceStatus" value={invoice.status} />}
        title={format.money(invoice.total, invoice.currency)}
        company={invoice.companyName}
      />
      <PaidShare invoice={invoice} />
      <Row spread>
        <Text kind="small">{t('common.due', { date: { date: invoice.dueDate } })}</Text>
        <Text kind="smallStrong" tone="red">
          {lateness(invoice, t)}
        </Text>
      </Row>
    </>
  );
}

export function FinanceScreen({ navigation }) {
  const { t, format, optionsOf } = useWording();
  const isStaff = useMay('writeFinance');
  const sideName = useSideName();
  const [{ kind = 'receivable', companyId }, choose] = useFilters('Finance');
  const statuses = INVOICE_STATUSES.filter((status) => isStaff || status !== 'draft');

  return (
    <ListScreen
      name="Finance"
      request={(filters) => invoices.list({ ...filters, kind })}
      above={
        <>
          <Segments
            options={INVOICE_KINDS.map((value) => ({ value, label: sideName(value) }))}
            chosen={kind}
            onChoose={(value) => choose({ kind: value })}
          />
          <Totals kind={kind} companyId={companyId} />
          <View style={{ height: 4 }} />
        </>
      }
      searchHint={t(isStaff ? 'invoice.searchAll' : 'field.number')}
      menus={
        isStaff ? [{ name: 'companyId', label: t('field.companyId'), source: recordSources.company }] : []
      }
      presets={[
        { value: 'outstanding', label: t('invoice.outstanding'), filters: { outstanding: true } },
        ...presetsOf('status', optionsOf('invoiceStatus', statuses)),
      ]}
      create={
        isStaff && { label: t('invoice.new'), onPress: () => navigation.navigate('InvoiceForm', { kind }) }
      }
      empty={{ icon: 'receipt-outline', title: t('invoice.empty'), text: t('invoice.emptyHint') }}
      Summary={InvoiceSummary}
      columns={[
        {
          title: t('record.Invoice'),
          width: 1.6,
          cell: (invoice) => <Pair title={referenceOf(invoice, t)} detail={isStaff && invoice.companyName} />,
        },
        {
          title: t('field.dueDate'),
          width: 0.9,
          cell: (invoice) => (
            <Pair
              kind="body"
              title={format.date(invoice.dueDate)}
              detail={lateness(invoice, t)}
              detailTone="red"
            />
          ),
        },
        { title: t('field.paid'), width: 2, cell: (invoice) => <PaidShare invoice={invoice} /> },
        {
          title: t('field.total'),
          width: 1.4,
          align: 'right',
          cell: ({ total, currency }) => (
            <Text kind="digits" align="right">
              {format.money(total, currency)}
            </Text>
          ),
        },
        { title: t('field.status'), cell: ({ status }) => <Status of="invoiceStatus" value={status} /> },
      ]}
      opens="Invoice"
    />
  );
}
