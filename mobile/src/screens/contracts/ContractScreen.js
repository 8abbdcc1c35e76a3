import { exceeds, magnitude, minus } from '@outturn/domain/numbers/exact';
import { useMay, useUser } from '../../account';
import { Status } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Headline, ValueRow } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { contracts } from '../../services/contracts';
import { DetailScreen } from '../../shells/DetailScreen';
import { ActionBar, TwoColumns } from '../../shells/page';
import { CargoesCard } from '../cargoes/cargoParts';
import { Lifted, periodOf } from './contractParts';
import { ContractSummary } from './ContractsScreen';

function Body({ record: contract }) {
  const { t, format } = useWording();
  const user = useUser();
  const mayDelete = useMay('writeOperations') && contract.cargoCount === 0;
  const { id, qty, liftedQty, unit } = contract;
  const isOverlifted = exceeds(liftedQty, qty);

  return (
    <TwoColumns
      main={
        <>
          <Card
            label={t(`product.${contract.product}`)}
            aside={<Status of="contractStatus" value={contract.status} />}
          >
            <Headline figure={format.quantity(liftedQty, unit)} caption={t('contract.lifted')} />
            <Lifted contract={contract} height={12} />
            <Ruled>
              <ValueRow kind="digits" label={t('contract.contracted')} value={format.quantity(qty, unit)} />
              <ValueRow
                kind="digits"
                label={t(isOverlifted ? 'contract.overlifted' : 'contract.remaining')}
                tone={isOverlifted ? 'amber' : 'ink'}
                value={format.quantity(magnitude(minus(qty, liftedQty)), unit)}
              />
              <ValueRow
                label={t('contract.counterparty')}
                value={user.companyId ? user.operatorName : contract.companyName}
              />
              <ValueRow label={t('contract.period')} value={periodOf(contract, format)} />
            </Ruled>
          </Card>
          <Card label={t('field.terms')}>
            <Text selectable tone={contract.terms ? 'ink' : 'secondary'}>
              {contract.terms || t('contract.noTerms')}
            </Text>
          </Card>
        </>
      }
      side={<CargoesCard filters={{ contractId: id }} />}
      after={
        mayDelete && (
          <DeleteButton
            label={t('contract.delete')}
            name={contract.reference}
            request={contracts.remove(id)}
          />
        )
      }
    />
  );
}

function Actions({ record: { id, version, status } }) {
  const { t } = useWording();
  const { run, isBusy } = useAction();
  const isActive = status === 'active';
  const ask = isActive && {
    title: t('contract.close'),
    message: t('contract.closeMessage'),
    action: t('common.confirm'),
  };
  return (
    <ActionBar>
      <Button
        writes
        grow
        label={t(isActive ? 'contract.close' : 'contract.reopen')}
        isBusy={isBusy}
        onPress={() => run(contracts.save(id, { status: isActive ? 'closed' : 'active', version }), { ask })}
      />
      {isActive && (
        <FormLink grow kind="primary" to="CargoForm" params={{ contractId: id }} label={t('cargo.new')} />
      )}
    </ActionBar>
  );
}

export function ContractScreen() {
  const mayWrite = useMay('writeOperations');
  return (
    <DetailScreen
      service={contracts}
      heading={(contract) => ({
        title: contract.reference,
        subtitle: contract.companyName,
        isEditable: mayWrite,
      })}
      Summary={ContractSummary}
      Body={Body}
      Actions={mayWrite && Actions}
    />
  );
}
