import { ROLES } from '@outturn/domain/vocabulary';
import { NOTHING } from '@outturn/domain/wording/formats';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pair } from '../../components/facts';
import { Row } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { countryName } from '../../lib/countries';
import { companies, feedKeys, users } from '../../services/people';
import { ListScreen } from '../../shells/ListScreen';
import { useFilters } from '../../stores/filters';
import { KeyRow } from '../settings/KeyRow';
import { ActiveBadge, UserBadge } from './adminParts';

const Person = ({ user }) => (
  <Row>
    <Avatar name={user.name} size={36} />
    <Pair grow title={user.name} detail={user.email} />
  </Row>
);

const UserSummary = ({ item: user }) => (
  <>
    <Person user={user} />
    <Row spread wrap style={{ rowGap: 6 }}>
      <UserBadge user={user} />
      <Text kind="small">{user.companyName}</Text>
    </Row>
  </>
);

function CompanySummary({ item: { name, country, active } }) {
  const { locale } = useWording();
  return (
    <Row spread>
      <Pair grow title={name} detail={countryName(country, locale)} />
      <ActiveBadge active={active} />
    </Row>
  );
}

function FeedKeyItem({ item }) {
  const { t } = useWording();
  const { run } = useAction();
  const ask = {
    title: item.name,
    message: t('admin.revokeMessage'),
    action: t('admin.revoke'),
    isDestructive: true,
  };
  return (
    <Card style={{ paddingVertical: 6, marginBottom: 12 }}>
      <KeyRow
        of={item}
        action={
          <Button
            writes
            kind="link"
            label={t('admin.revoke')}
            name={`${t('admin.revoke')}: ${item.name}`}
            onPress={() => run(feedKeys.remove(item.id), { ask })}
          />
        }
      />
    </Card>
  );
}

export function AdminScreen({ navigation }) {
  const { t, locale, optionsOf } = useWording();
  const [{ section = 'users' }, choose] = useFilters('Admin');
  const opening = (form, label) => ({ label, onPress: () => navigation.navigate(form) });

  const sections = {
    users: {
      request: users.list,
      searchHint: t('admin.searchUsers'),
      menus: [{ name: 'role', label: t('field.role'), options: optionsOf('role', ROLES) }],
      presets: [
        { value: 'pending', label: t('admin.pending'), filters: { pending: true, active: true } },
        { value: 'deactivated', label: t('admin.deactivated'), filters: { active: false } },
      ],
      create: opening('UserForm', t('admin.newUser')),
      Summary: UserSummary,
      columns: [
        { title: t('field.name'), width: 2, cell: (user) => <Person user={user} /> },
        {
          title: t('record.Company'),
          width: 1.5,
          cell: (user) => <Text tone="secondary">{user.companyName ?? NOTHING}</Text>,
        },
        { title: t('field.role'), width: 1.1, cell: (user) => <UserBadge user={user} /> },
      ],
      opens: 'User',
    },
    companies: {
      request: companies.list,
      searchHint: t('field.name'),
      create: opening('CompanyForm', t('company.new')),
      empty: { icon: 'business-outline', title: t('company.empty'), text: t('company.emptyHint') },
      Summary: CompanySummary,
      columns: [
        { title: t('field.name'), width: 2, cell: ({ name }) => <Text kind="strong">{name}</Text> },
        {
          title: t('field.country'),
          width: 1.5,
          cell: ({ country }) => <Text tone="secondary">{countryName(country, locale)}</Text>,
        },
        { title: t('field.status'), width: 1.1, cell: ({ active }) => <ActiveBadge active={active} /> },
      ],
      opens: 'Company',
    },
    feedKeys: {
      request: feedKeys.list,
      create: opening('FeedKeyForm', t('admin.newKey')),
      empty: { icon: 'key-outline', title: t('admin.noKeys'), text: t('admin.keyHint') },
      Item: FeedKeyItem,
    },
  };

  const switcher = (
    <Segments
      options={optionsOf('adminSection', Object.keys(sections))}
      chosen={section}
      onChoose={(value) => choose({ section: value })}
    />
  );
  return <ListScreen key={section} name={section} above={switcher} {...sections[section]} />;
}
