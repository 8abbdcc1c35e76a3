import { useWindowDimensions } from 'react-native';
import { ROOMY, TABLE, WIDE } from '../theme';

/** Wide enough for the sidebar and for dialogs. */
export const useIsWide = () => useWindowDimensions().width >= WIDE;

/** Wide enough for two columns, as a tablet is. */
export const useIsRoomy = () => useWindowDimensions().width >= ROOMY;

/** Wide enough for a table beside the sidebar. */
export const useFitsTable = () => useWindowDimensions().width >= TABLE;
