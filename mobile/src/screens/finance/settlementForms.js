import { newPayment, reversal } from '@outturn/domain/invoices/schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure, Pair } from '../../components/facts';
import { Notice } from '../../components/Notice';
import { aboutRecord } from '../../forms/aboutRecord';
import { DateField, dateFromToday } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { CodeField, NumberField, ReasonField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { invoices } from '../../services/invoices';

export const PaymentForm = aboutRecord(
  invoices.one,
  function Payment({ record: { id, number, companyName, outstanding, currency } }) {
    const { t, format } = useWording();
    return (
      <FormScreen
        title={t('payment.new')}
        subtitle={dotted(number, companyName)}
        schema={newPayment}
        values={{ invoiceId: id, amount: null, at: dateFromToday(0), ref: null }}
        request={invoices.pay}
      >
        {(_values, { set }) => (
          <>
            <Card
              label={t('invoice.outstanding')}
              aside={
                <Button
                  kind="link"
                  label={t('payment.theRest')}
                  onPress={() => set({ amount: Number(outstanding) })}
                />
              }
            >
              <Figure>{format.money(outstanding, currency)}</Figure>
            </Card>
            <NumberField autoFocus name="amount" currency={currency} />
            <FieldPair>
              <DateField name="at" />
              <CodeField optional name="ref" />
            </FieldPair>
          </>
        )}
      </FormScreen>
    );
  },
);

export const ReversalForm = aboutRecord(invoices.payment, function Reversal({ record: payment }) {
  const { t, format } = useWording();
  return (
    <FormScreen
      title={t('payment.reverse')}
      schema={reversal}
      values={{ reason: null }}
      request={(body) => invoices.reverse(payment, body)}
      submits={[{ label: t('payment.reverse'), kind: 'danger' }]}
    >
      <Card label={t('movement.asRecorded')}>
        <Pair
          title={format.money(payment.amount, payment.currency)}
          detail={dotted(format.date(payment.at), payment.ref)}
        />
      </Card>
      <Notice text={t('payment.reverseMessage')} />
      <ReasonField autoFocus />
    </FormScreen>
  );
});

export const VoidForm = aboutRecord(invoices.one, function Voiding({ record: invoice }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('invoice.void')}
      subtitle={dotted(invoice.number, invoice.companyName)}
      schema={reversal}
      record={invoice}
      values={{ reason: null }}
      request={(body) => invoices.save(invoice.id, body)}
      submits={[{ label: t('invoice.void'), kind: 'danger', fields: { status: 'void' } }]}
    >
      <Notice tone="amber" text={t('invoice.voidMessage')} />
      <ReasonField autoFocus />
    </FormScreen>
  );
});
