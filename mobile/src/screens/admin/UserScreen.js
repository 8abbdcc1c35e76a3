import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { HistoryCard } from '../../history/HistoryCard';
import { useWording } from '../../i18n/wording';
import { users } from '../../services/people';
import { DetailScreen } from '../../shells/DetailScreen';
import { TwoColumns } from '../../shells/page';
import { Profile } from '../settings/Profile';
import { Removal, UserBadge } from './adminParts';

function Body({ record: user }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <TwoColumns
      main={
        <Card>
          <Profile user={user} badge={<UserBadge user={user} />} />
          {user.pending && (
            <Notice tone="amber" text={t(user.role ? 'admin.needsCompany' : 'admin.needsRole')} />
          )}
          {user.role && (
            <Ruled isOpened>
              <LinkRow
                icon="shield-checkmark-outline"
                title={t(`role.${user.role}`)}
                detail={t(`roleHint.${user.role}`)}
              />
              {user.companyId && (
                <LinkRow
                  icon="business-outline"
                  title={user.companyName}
                  detail={t('record.Company')}
                  onPress={() => navigation.push('Company', { id: user.companyId })}
                />
              )}
            </Ruled>
          )}
        </Card>
      }
      side={<HistoryCard service={users} record={user} />}
      after={<Removal service={users} record={user} warning={t('admin.deactivateUser')} />}
    />
  );
}

export const UserScreen = () => (
  <DetailScreen service={users} heading={(user) => ({ title: user.name, isEditable: true })} Body={Body} />
);
