import { may } from '@outturn/domain/access';
import { MAX_UNREAD_COUNT } from '@outturn/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useUser } from '../account';
import { useRead } from '../hooks/reads';
import { useWording } from '../i18n/wording';
import { alerts } from '../services/alerts';
import { AREAS } from './areas';

/** The areas that this user may open, each with its label and, for Alerts, the unread count. */
export function useAreas() {
  const { t } = useWording();
  const user = useUser();
  const unread = useRead(alerts.unread()).data?.unread;

  return Object.entries(AREAS)
    .filter(([, area]) => may(user, area.may ?? 'readOperations'))
    .map(([name, area]) => {
      const count =
        name === 'Alerts' && unread > 0
          ? unread >= MAX_UNREAD_COUNT
            ? `${MAX_UNREAD_COUNT - 1}+`
            : String(unread)
          : null;
      const label = t(`area.${name}`);
      return {
        ...area,
        name,
        label,
        count,
        spoken: count ? t('alerts.tabName', { label, unread: count }) : label,
      };
    });
}

/** `open(area, filters)` shows an area's list with exactly those filters. */
export function useOpenArea() {
  const navigation = useNavigation();
  const { filters } = useAccount();
  return (name, chosen) => {
    filters.setState({ [name]: { ...chosen, openedAt: Date.now() } });
    navigation.navigate(name);
  };
}
