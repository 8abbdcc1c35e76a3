import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { createSignal } from '../lib/signal';
import { colour, corner, GUTTER, lifted } from '../theme';
import { Button } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { Toasts } from './Toasts';

const [closeSheets, useClosing] = createSignal();
export { closeSheets };

/** Rises from the bottom of a phone, and is a small dialog on a wide screen. */
export function Sheet({ title, onClose, isTall, children }) {
  const { t } = useWording();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  useClosing(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { paddingTop: insets.top + 24, justifyContent: isWide ? 'center' : 'flex-end' },
        ]}
      >
        <View
          style={[
            styles.sheet,
            isWide ? styles.dialog : styles.rising,
            isTall && styles.tall,
            { paddingBottom: GUTTER + (isWide ? 0 : insets.bottom) },
          ]}
        >
          <Row spread>
            <Text kind="heading" role="heading">
              {title}
            </Text>
            <Button kind="bare" iconOnly icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
      {/* On a phone a modal covers the app's own toasts. */}
      {Platform.OS !== 'web' && <Toasts />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colour.scrim },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    gap: 12,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colour.paper,
    ...lifted,
  },
  rising: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  dialog: { borderRadius: corner.card, marginBottom: 24 },
  tall: { height: 600 },
});
