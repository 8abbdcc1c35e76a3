import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/layout';
import { Wordmark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { colour, corner } from '../../theme';
import { HullArt } from './HullArt';

const ROOM_FOR_ART = 640;

/** The dark hero and white sheet around Sign-in and Access pending. */
export function Doorway({ label, title, text, children }) {
  const { t } = useWording();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const artWidth = isWide ? Math.min(width - 620, 900) : Math.min(width - 48, 460);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.night}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, flexDirection: isWide ? 'row' : 'column' }}
      >
        <Column
          gap={20}
          style={isWide ? styles.wideHero : { padding: 24, paddingTop: top + 24, paddingBottom: 12 }}
        >
          <Wordmark tone="paper" />
          <Text kind="hero" tone="paper" style={isWide && styles.wideLine}>
            {t('signIn.line')}
          </Text>
          {(isWide || height >= ROOM_FOR_ART) && <HullArt width={artWidth} height={artWidth * 0.31} />}
        </Column>
        <View style={[styles.sheet, isWide ? styles.beside : styles.rounded, { paddingBottom: bottom + 32 }]}>
          <Column gap={16} style={styles.form}>
            <Column gap={4}>
              <Text kind="label">{label}</Text>
              <Text kind="figure" role="heading">
                {title}
              </Text>
              <Text tone="secondary">{text}</Text>
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: colour.ink },
  wideHero: { flex: 1, padding: 56, justifyContent: 'space-between' },
  wideLine: { fontSize: 52, lineHeight: 58, letterSpacing: -1.4, maxWidth: 640 },
  sheet: { padding: 24, alignItems: 'center', backgroundColor: colour.paper },
  rounded: { flexGrow: 1, borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  beside: { width: 500, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 380 },
});
