import { useNavigation } from '@react-navigation/native';
import { Status } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { batches } from '../../services/batches';
import { cargoes } from '../../services/cargoes';
import { invoices } from '../../services/invoices';
import { useSideName } from '../finance/invoiceParts';

/** The records of one kind that belong to a cargo, and the way to start another, already filled in. */
function LinkCard({ cargo, label, request, add, emptyText, row }) {
  return (
    <Card label={label} aside={add && <FormLink {...add} params={{ cargoId: cargo.id }} />}>
      <ShortList query={usePages(request)} emptyText={emptyText}>
        {(items) => <Ruled>{items.map(row)}</Ruled>}
      </ShortList>
    </Card>
  );
}

export function TanksCard({ cargo }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  return (
    <LinkCard
      cargo={cargo}
      label={t('area.Storage')}
      request={cargoes.tanks(cargo.id)}
      add={{ to: 'MovementForm', label: t('movement.new') }}
      emptyText={t('cargo.noTanks')}
      row={({ tankId, name, terminalName, inQty, outQty, heldQty }) => (
        <LinkRow
          key={tankId}
          icon="server-outline"
          title={dotted(name, terminalName)}
          detail={t('cargo.inAndOut', { in: inQty, out: outQty })}
          onPress={() => navigation.push('Tank', { id: tankId })}
        >
          <Text kind="digits">{format.quantity(heldQty, cargo.unit)}</Text>
        </LinkRow>
      )}
    />
  );
}

export function BatchesCard({ cargo }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <LinkCard
      cargo={cargo}
      label={t('area.Refining')}
      request={batches.list({ cargoId: cargo.id })}
      add={cargo.stage !== 'cancelled' && { to: 'BatchForm', label: t('batch.new') }}
      emptyText={t('batch.empty')}
      row={({ id, reference, status, crudeIntake, plannedIntake, unit }) => (
        <LinkRow
          key={id}
          icon="flame-outline"
          title={reference}
          detail={t('common.partOf', { part: crudeIntake, whole: { qty: plannedIntake, unit } })}
          onPress={() => navigation.push('Batch', { id })}
        >
          <Status of="batchStatus" value={status} />
        </LinkRow>
      )}
    />
  );
}

export function InvoicesCard({ cargo }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const sideName = useSideName();
  return (
    <LinkCard
      cargo={cargo}
      label={t('invoice.all')}
      request={invoices.list({ cargoId: cargo.id })}
      add={{ to: 'InvoiceForm', label: t('invoice.new'), may: 'writeFinance' }}
      emptyText={t('invoice.empty')}
      row={({ id, number, kind, status, total, outstanding, currency }) => (
        <LinkRow
          key={id}
          icon="receipt-outline"
          title={dotted(number, sideName(kind))}
          detail={
            outstanding
              ? t('invoice.amountOutstanding', { amount: { amount: outstanding, currency } })
              : format.money(total, currency)
          }
          onPress={() => navigation.push('Invoice', { id })}
        >
          <Status of="invoiceStatus" value={status} />
        </LinkRow>
      )}
    />
  );
}
