import { CONTRACT_STATUSES } from '@outturn/domain/vocabulary';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { Pair } from '../../components/facts';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { contracts } from '../../services/contracts';
import { presetsOf } from '../../shells/FilterBar';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';
import { Lifted, periodOf } from './contractParts';

export function ContractSummary({ item: contract }) {
  const { t, format } = useWording();
  return (
    <>
      <SummaryHead
        reference={contract.reference}
        status={<Status of="contractStatus" value={contract.status} />}
        title={t(`product.${contract.product}`)}
        company={contract.companyName}
      />
      <Lifted contract={contract} />
      <Text kind="small">{periodOf(contract, format)}</Text>
    </>
  );
}

export function ContractsScreen({ navigation }) {
  const { t, format, optionsOf } = useWording();
  return (
    <ListScreen
      name="Contracts"
      request={contracts.list}
      searchHint={t('contract.search')}
      presets={presetsOf('status', optionsOf('contractStatus', CONTRACT_STATUSES))}
      create={
        useMay('writeOperations') && {
          label: t('contract.new'),
          onPress: () => navigation.navigate('ContractForm'),
        }
      }
      empty={{ icon: 'document-text-outline', title: t('contract.empty'), text: t('contract.emptyHint') }}
      Summary={ContractSummary}
      columns={[
        {
          title: t('field.contractId'),
          width: 1.7,
          cell: (contract) => (
            <Pair
              title={dotted(contract.reference, t(`product.${contract.product}`))}
              detail={contract.companyName}
            />
          ),
        },
        {
          title: t('contract.period'),
          width: 1.5,
          cell: (contract) => <Text tone="secondary">{periodOf(contract, format)}</Text>,
        },
        { title: t('contract.lifted'), width: 2, cell: (contract) => <Lifted contract={contract} /> },
        {
          title: t('field.status'),
          width: 0.8,
          cell: ({ status }) => <Status of="contractStatus" value={status} />,
        },
      ]}
      opens="Contract"
    />
  );
}
