import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../account';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/layout';
import { Wordmark } from '../components/Mark';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { colour, corner, fill, ruledAbove, SIDEBAR, TARGET } from '../theme';
import { UnreadCount } from './TabBar';
import { useAreas } from './useAreas';

/** `isCovered` while a dialog is open, whose scrim then extends over it. */
export function Sidebar({ current, isCovered, onOpen }) {
  const { t } = useWording();
  const user = useUser();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      inert={isCovered}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {useAreas().map(({ name, icon, label, spoken, count }) => {
          const isCurrent = name === current;
          const tone = isCurrent ? 'ink' : 'secondary';
          return (
            <Tap
              key={name}
              label={spoken}
              aria-current={isCurrent ? 'page' : undefined}
              onPress={() => onOpen(name)}
              style={[styles.link, isCurrent && styles.current]}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} />
              <Text kind={isCurrent ? 'strong' : 'body'} tone={tone} style={fill}>
                {label}
              </Text>
              <UnreadCount count={count} />
            </Tap>
          );
        })}
      </ScrollView>
      <Tap onPress={() => onOpen('Settings')} style={styles.user}>
        <Row>
          <Avatar name={user.name} size={36} />
          <Column grow gap={0}>
            <Text kind="strong" numberOfLines={1}>
              {user.name}
            </Text>
            <Text kind="small" numberOfLines={1}>
              {user.companyName ?? t(`role.${user.role}`)}
            </Text>
          </Column>
        </Row>
      </Tap>
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: SIDEBAR,
    backgroundColor: colour.paper,
    borderRightWidth: 1,
    borderRightColor: colour.rule,
  },
  brand: { paddingHorizontal: 22, paddingTop: 30, paddingBottom: 22 },
  links: { paddingHorizontal: 12, paddingVertical: 2 },
  link: {
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: corner.control,
  },
  current: { backgroundColor: colour.well },
  user: { padding: 16, ...ruledAbove },
  scrim: { right: -1, backgroundColor: colour.scrim },
});
