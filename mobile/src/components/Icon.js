import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { centred, colour, corner, inkOf, tones } from '../theme';

export const Icon = ({ name, size = 18, tone = 'ink' }) => (
  <View aria-hidden style={{ width: size, height: size, ...centred }}>
    <Ionicons name={name} size={size} color={inkOf(tone)} />
  </View>
);

export const IconTile = ({ name, tone, isInverted }) => (
  <View
    style={{
      width: 36,
      height: 36,
      borderRadius: corner.control,
      backgroundColor: isInverted ? colour.ink : (tones[tone]?.fill ?? colour.well),
      ...centred,
    }}
  >
    <Icon name={name} tone={isInverted ? 'paper' : tone} />
  </View>
);
