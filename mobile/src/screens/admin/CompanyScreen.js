import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Pair } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { ShortList } from '../../components/ShortList';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { countryName } from '../../lib/countries';
import { companies, users } from '../../services/people';
import { DetailScreen } from '../../shells/DetailScreen';
import { TwoColumns } from '../../shells/page';
import { ActiveBadge, Removal, UserBadge } from './adminParts';

function Body({ record: company }) {
  const { t, locale } = useWording();
  const navigation = useNavigation();
  const companyId = company.id;
  const row = (user) => (
    <LinkRow
      key={user.id}
      title={user.name}
      detail={user.email}
      onPress={() => navigation.push('User', { id: user.id })}
    >
      <UserBadge user={user} />
    </LinkRow>
  );

  return (
    <TwoColumns
      main={
        <Card label={t('record.Company')} aside={<ActiveBadge active={company.active} />}>
          <Pair kind="title" title={company.name} detail={countryName(company.country, locale)} />
        </Card>
      }
      side={
        <Card
          label={t('adminSection.users')}
          aside={
            <FormLink may="administer" to="UserForm" params={{ companyId }} label={t('admin.newUser')} />
          }
        >
          <ShortList query={usePages(users.list({ companyId }))} emptyText={t('company.noUsers')}>
            {(items) => <Ruled>{items.map(row)}</Ruled>}
          </ShortList>
        </Card>
      }
      after={<Removal service={companies} record={company} warning={t('company.deactivateMessage')} />}
    />
  );
}

export const CompanyScreen = () => (
  <DetailScreen
    service={companies}
    heading={(company) => ({ title: company.name, isEditable: true })}
    Body={Body}
  />
);
