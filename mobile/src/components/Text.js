import { Text as NativeText, StyleSheet } from 'react-native';
import { inkOf, lettering } from '../theme';

const styles = StyleSheet.create({ ...lettering, shrinking: { flexShrink: 1 } });

export const Text = ({ kind = 'body', tone, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={1.6}
    {...props}
    style={[
      styles[kind],
      styles.shrinking,
      tone && { color: inkOf(tone) },
      align && { textAlign: align },
      style,
    ]}
  />
);
