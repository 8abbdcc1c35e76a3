import { StyleSheet, View } from 'react-native';
import { corner, GUTTER, outlined } from '../theme';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** `aside` stands opposite the label: a badge, or a link whose tall target must not push the card open. */
export function Card({ label, aside, onPress, name, style, children }) {
  const Frame = onPress ? Tap : View;
  return (
    <Frame {...(onPress && { onPress, label: name })} style={[styles.card, style]}>
      {label && (
        <Row spread gap={8} style={styles.heading}>
          <Text kind="label" {...(!onPress && { role: 'heading', 'aria-level': 2 })}>
            {label}
          </Text>
          {aside && (
            <Row gap={16} style={styles.aside}>
              {aside}
            </Row>
          )}
        </Row>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, borderRadius: corner.card, padding: GUTTER, gap: 12 },
  heading: { minHeight: 20 },
  aside: { marginVertical: -12, maxWidth: '70%' },
});
