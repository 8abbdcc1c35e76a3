import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { FormLink } from '../../components/FormLink';
import { Column, Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { HistoryCard } from '../../history/HistoryCard';
import { usePages } from '../../hooks/reads';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { invoices } from '../../services/invoices';
import { DetailScreen } from '../../shells/DetailScreen';
import { ActionBar, TwoColumns } from '../../shells/page';
import { InvoiceSummary } from './FinanceScreen';
import { issueQuestion } from './InvoiceForm';
import { PaidShare } from './invoiceParts';
import { InvoiceSheet } from './InvoiceSheet';

function PaymentRow({ payment: { id, amount, currency, at, ref, reason, reversed, reversesId } }) {
  const { t, format } = useWording();
  const stands = !reversed && !reversesId;
  const title = format.money(amount, currency);
  return (
    <LinkRow
      icon={reversesId ? 'arrow-undo-outline' : 'cash-outline'}
      tone={stands ? 'green' : undefined}
      title={title}
      detail={dotted(format.date(at), ref, reason)}
      action={
        stands && (
          <FormLink
            may="writeFinance"
            to="ReversalForm"
            params={{ id }}
            label={t('common.reverse')}
            of={title}
          />
        )
      }
    >
      {!stands && <Badge tone="grey" label={t(reversed ? 'payment.reversed' : 'movementMark.reversal')} />}
    </LinkRow>
  );
}

function PaymentsCard({ invoice }) {
  const { t } = useWording();
  return (
    <Card label={t('payment.all')}>
      <PaidShare invoice={invoice} height={8} />
      <ShortList query={usePages(invoices.payments(invoice.id))} emptyText={t('payment.empty')}>
        {(payments) => (
          <Ruled>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Ruled>
        )}
      </ShortList>
    </Card>
  );
}

function Withdrawal({ invoice: { id, status, paid } }) {
  const { t } = useWording();
  if (status === 'draft')
    return (
      <DeleteButton
        label={t('invoice.deleteDraft')}
        name={t('invoice.thisDraft')}
        request={invoices.remove(id)}
      />
    );
  return (
    <Column gap={6}>
      <FormLink
        may="writeFinance"
        kind="caution"
        to="VoidForm"
        params={{ id }}
        label={t('invoice.void')}
        disabled={paid > 0}
      />
      {paid > 0 && (
        <Text kind="small" align="center">
          {t('invoice.voidWhenUnpaid')}
        </Text>
      )}
    </Column>
  );
}

function Body({ record: invoice }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const mayWithdraw = useMay('writeFinance') && invoice.status !== 'void';
  return (
    <TwoColumns
      main={<InvoiceSheet invoice={invoice} />}
      side={
        <>
          {invoice.issuedAt && <PaymentsCard invoice={invoice} />}
          {invoice.cargoId && (
            <Card style={{ paddingVertical: 6 }}>
              <LinkRow
                icon="cube-outline"
                title={invoice.cargoReference}
                detail={t('field.cargoId')}
                onPress={() => navigation.push('Cargo', { id: invoice.cargoId })}
              />
            </Card>
          )}
          <HistoryCard service={invoices} record={invoice} />
        </>
      }
      after={mayWithdraw && <Withdrawal invoice={invoice} />}
    />
  );
}

function Actions({ record: invoice }) {
  const { t } = useWording();
  const { run, isBusy } = useAction();
  const { id, version, status, outstanding } = invoice;
  if (outstanding)
    return (
      <ActionBar>
        <FormLink
          grow
          may="writeFinance"
          kind="primary"
          to="PaymentForm"
          params={{ id }}
          label={t('payment.new')}
        />
      </ActionBar>
    );
  if (status !== 'draft') return null;
  return (
    <ActionBar blockers={invoice.kind === 'payable' && !invoice.number ? [t('refusal.payableNumber')] : []}>
      <Button
        writes
        grow
        kind="primary"
        label={t('invoice.issue')}
        isBusy={isBusy}
        onPress={() =>
          run(invoices.save(id, { status: 'issued', version }), { ask: issueQuestion(invoice, t) })
        }
      />
    </ActionBar>
  );
}

export function InvoiceScreen() {
  const { t } = useWording();
  const mayWrite = useMay('writeFinance');
  return (
    <DetailScreen
      service={invoices}
      heading={(invoice) => ({
        title: invoice.number ?? t('record.Invoice'),
        subtitle: invoice.companyName,
        isEditable: mayWrite && invoice.status !== 'void',
      })}
      Summary={InvoiceSummary}
      Body={Body}
      Actions={mayWrite && Actions}
    />
  );
}
