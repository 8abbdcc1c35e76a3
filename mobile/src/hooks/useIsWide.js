import { useWindowDimensions } from 'react-native';
import { WIDE } from '../theme';

export const useIsWide = () => useWindowDimensions().width >= WIDE;
