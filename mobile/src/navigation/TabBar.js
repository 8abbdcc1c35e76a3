import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useIsWide } from '../hooks/widths';
import { centred, colour, ruledAbove } from '../theme';
import { useAreas } from './useAreas';

export const UnreadCount = ({ count, style }) =>
  count && (
    <View style={[styles.count, style]}>
      <Text kind="tab" tone="paper" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );

export function TabBar({ state, navigation, insets }) {
  const tabs = useAreas().filter(({ isTab }) => isTab);
  if (useIsWide()) return null;
  return (
    <Row role="tablist" gap={0} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, label, spoken, count }) => {
        const isCurrent = state.routes[state.index].name === name;
        const tone = isCurrent ? 'ink' : 'muted';
        return (
          <Tap
            key={name}
            role="tab"
            label={spoken}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} tone={tone} />
            <Text kind="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <UnreadCount count={count} style={styles.onIcon} />
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colour.paper, ...ruledAbove },
  tab: { flex: 1, height: 58, gap: 3, ...centred },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: colour.accent,
    ...centred,
  },
  onIcon: { position: 'absolute', top: 4, left: '54%' },
});
