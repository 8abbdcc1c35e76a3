import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsWide } from '../hooks/widths';
import { GUTTER, lifted, outlined } from '../theme';
import { IconTile } from './Icon';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

const show = (text1, props, more) => Toast.show({ type: 'note', text1, props, ...more });

export const toast = {
  done: (message) => show(message, { tone: 'green', icon: 'checkmark' }, { visibilityTime: 2200 }),
  refused: (message, { isInForm } = {}) =>
    show(message, { tone: 'red', icon: 'alert-circle-outline', isInForm }, { visibilityTime: 5000 }),
  alert: ({ title, body, ...props }) => show(title, props, { text2: body, visibilityTime: 6000 }),
  hide: () => Toast.hide(),
};

function Note({ isWide, isVisible, text1, text2, hide, props: { tone, icon, onOpen, isInForm } }) {
  useEffect(() => void (isVisible && AccessibilityInfo.announceForAccessibility(text1)), [isVisible, text1]);
  if (!isVisible) return null;

  function onPress() {
    hide();
    onOpen?.();
  }
  return (
    <View
      role="alert"
      style={{
        maxWidth: isWide ? 340 : 460,
        paddingHorizontal: GUTTER,
        minWidth: 276,
        flexShrink: 1,
        flexGrow: isInForm ? 1 : 0,
      }}
    >
      <Tap onPress={onPress} style={{ ...outlined, ...lifted, padding: 10, paddingRight: 16 }}>
        <Row>
          <IconTile name={icon} tone={tone} />
          <Column gap={0} style={{ flexShrink: 1 }}>
            <Text kind="strong">{text1}</Text>
            {Boolean(text2) && (
              <Text kind="small" numberOfLines={2}>
                {text2}
              </Text>
            )}
          </Column>
        </Row>
      </Tap>
    </View>
  );
}

/**
 * On a wide screen toasts stand beside any dialog. On a phone they never cover Back or Close: they drop in below
 * the header, and a form's refusal, which must leave its field in view, over the title.
 */
export function Toasts() {
  const isWide = useIsWide();
  const note = (params) => (
    <Row
      style={[
        styles.lane,
        isWide ? styles.aside : params.props.isInForm ? styles.overTitle : styles.belowHeader,
      ]}
    >
      <Note {...params} isWide={isWide} />
    </Row>
  );
  return <Toast config={{ note }} topOffset={useSafeAreaInsets().top + (isWide ? 84 : 6)} />;
}

const styles = StyleSheet.create({
  lane: { width: '100%', justifyContent: 'center', pointerEvents: 'box-none' },
  aside: { justifyContent: 'flex-end' },
  overTitle: { justifyContent: 'flex-start', paddingRight: 36 },
  belowHeader: { paddingTop: 62 },
});
