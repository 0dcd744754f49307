import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from './tokens';

/** Whether the window is laid out for a desk. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
