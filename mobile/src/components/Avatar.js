import { View } from 'react-native';
import { centred, colour } from '../theme';
import { Text } from './Text';

export function Avatar({ name, size = 44 }) {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  const initials = words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(([letter]) => letter.toUpperCase());
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colour.ink, ...centred }}
    >
      <Text
        kind="heading"
        tone="paper"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
}
