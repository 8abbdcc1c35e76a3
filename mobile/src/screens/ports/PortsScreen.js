import { useMay } from '../../account';
import { Pair } from '../../components/facts';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { countryName } from '../../lib/countries';
import { dotted } from '../../lib/dotted';
import { ports } from '../../services/ports';
import { ListScreen } from '../../shells/ListScreen';
import { SummaryHead } from '../../shells/SummaryHead';

export function PortSummary({ item: { name, locode, country, berths, maxDraftM } }) {
  const { t, locale, format } = useWording();
  const facts = dotted(
    berths !== null && t('port.berths', { count: berths }),
    maxDraftM && `${t('field.maxDraftM')} ${format.quantity(maxDraftM, 'm')}`,
  );
  return (
    <>
      <SummaryHead
        reference={locode}
        status={<Text kind="small">{countryName(country, locale)}</Text>}
        title={name}
      />
      {facts !== '' && <Text kind="small">{facts}</Text>}
    </>
  );
}

export function PortsScreen({ navigation }) {
  const { t, format, locale } = useWording();
  return (
    <ListScreen
      name="Ports"
      request={ports.list}
      searchHint={t('port.search')}
      create={
        useMay('writeOperations') && { label: t('port.new'), onPress: () => navigation.navigate('PortForm') }
      }
      empty={{ icon: 'location-outline', title: t('port.empty'), text: t('port.emptyHint') }}
      Summary={PortSummary}
      columns={[
        {
          title: t('record.Port'),
          width: 2,
          cell: ({ name, country }) => <Pair title={name} detail={countryName(country, locale)} />,
        },
        { title: t('field.locode'), cell: ({ locode }) => <Text kind="digits">{locode}</Text> },
        {
          title: t('field.timeZone'),
          width: 1.5,
          cell: ({ timeZone }) => <Text tone="secondary">{timeZone.replaceAll('_', ' ')}</Text>,
        },
        {
          title: t('field.berths'),
          align: 'right',
          cell: ({ berths }) => (
            <Text kind="digits" align="right">
              {format.number(berths)}
            </Text>
          ),
        },
        {
          title: t('field.maxDraftM'),
          align: 'right',
          cell: ({ maxDraftM }) => (
            <Text kind="digits" align="right">
              {format.quantity(maxDraftM, 'm')}
            </Text>
          ),
        },
      ]}
      opens="Port"
    />
  );
}
