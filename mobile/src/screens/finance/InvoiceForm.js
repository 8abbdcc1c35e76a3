import { invoiceProblems, totalOf } from '@outturn/domain/invoices/rules';
import { newInvoice } from '@outturn/domain/invoices/schemas';
import { CURRENCIES } from '@outturn/domain/numbers/currencies';
import { INVOICE_KINDS } from '@outturn/domain/vocabulary';
import { ValueRow } from '../../components/facts';
import { Notice } from '../../components/Notice';
import { ChoiceField, CustomerField, RecordField, SelectField } from '../../forms/choiceFields';
import { DateField, dateFromToday } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { WithRecord } from '../../forms/FormFrame';
import { FormScreen } from '../../forms/FormScreen';
import { RowsField } from '../../forms/RowsField';
import { CodeField, NumberField, TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes } from '../../services/cargoes';
import { invoices } from '../../services/invoices';

const USUAL_TERM_DAYS = 30;
const USUAL_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'SGD'];
const BLANK_LINE = { desc: null, amount: null };

const rank = ({ value }) => [...USUAL_CURRENCIES, value].indexOf(value);
const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name, countries }) => ({
  value: code,
  label: code,
  detail: name,
  keywords: countries.join(' '),
})).sort((a, b) => rank(a) - rank(b));

export const issueQuestion = ({ lines, currency }, t) => ({
  title: t('invoice.issueTitle', { total: { amount: totalOf(lines), currency } }),
  message: t('invoice.issueMessage'),
  action: t('common.confirm'),
});

function Invoice({ invoice, cargo, kind: startingKind = 'receivable' }) {
  const { t, format, optionsOf } = useWording();
  const isDraft = !invoice?.issuedAt;
  const defaults = {
    kind: startingKind,
    companyId: cargo?.companyId,
    cargoId: cargo?.id,
    currency: 'USD',
    dueDate: dateFromToday(USUAL_TERM_DAYS),
    lines: [BLANK_LINE],
  };

  return (
    <FormScreen
      title={t(invoice ? 'invoice.edit' : 'invoice.new')}
      subtitle={invoice?.number}
      schema={newInvoice}
      record={invoice}
      values={pick(invoice, 'kind companyId cargoId number currency dueDate lines', defaults)}
      request={(body) => invoices.save(invoice?.id, body)}
      submits={
        isDraft
          ? [
              { label: t('invoice.saveDraft'), kind: 'outline' },
              { label: t('invoice.issue'), fields: { status: 'issued' } },
            ]
          : undefined
      }
      check={(values) => invoiceProblems({ ...values, state: values.status })}
      ask={(values) => values.status === 'issued' && issueQuestion(values, t)}
      opens={!invoice && 'Invoice'}
    >
      {({ kind, companyId, currency, lines }, { set }) => (
        <>
          {isDraft ? (
            <ChoiceField name="kind" options={optionsOf('invoiceKind', INVOICE_KINDS)} />
          ) : (
            <Notice text={t('refusal.invoiceFrozen')} />
          )}
          <FieldPair>
            {isDraft && <CustomerField onPick={() => set({ cargoId: null })} />}
            <RecordField
              optional
              name="cargoId"
              of="cargo"
              filters={{ companyId }}
              onPick={(picked) => picked && set({ companyId: picked.companyId })}
            />
            {isDraft && <SelectField name="currency" options={CURRENCY_OPTIONS} />}
            <DateField name="dueDate" />
          </FieldPair>
          {isDraft && (
            <>
              <CodeField
                name="number"
                optional={kind === 'receivable'}
                hint={t(kind === 'receivable' ? 'invoice.nextNumber' : 'invoice.theirNumber')}
              />
              <RowsField name="lines" blank={BLANK_LINE} fewest={1} addLabel={t('invoice.addLine')}>
                {(row) => [
                  <TextField key="desc" name={`${row}.desc`} />,
                  <NumberField key="amount" isSigned name={`${row}.amount`} currency={currency} />,
                ]}
              </RowsField>
              <ValueRow
                kind="heading"
                label={t('field.total')}
                value={format.money(totalOf(lines.filter(({ amount }) => amount)), currency)}
              />
            </>
          )}
        </>
      )}
    </FormScreen>
  );
}

export function InvoiceForm({ route: { params: { id, cargoId, kind } = {} } }) {
  if (id)
    return <WithRecord request={invoices.one(id)}>{(invoice) => <Invoice invoice={invoice} />}</WithRecord>;
  return (
    <WithRecord request={cargoes.one(cargoId)}>{(cargo) => <Invoice cargo={cargo} kind={kind} />}</WithRecord>
  );
}
