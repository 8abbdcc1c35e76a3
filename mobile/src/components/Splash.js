import { View } from 'react-native';
import { centred, colour } from '../theme';
import { Mark } from './Mark';

export const Splash = () => (
  <View style={{ flex: 1, backgroundColor: colour.ink, ...centred }}>
    <Mark size={120} tone="paper" />
  </View>
);
