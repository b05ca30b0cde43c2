import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether the window has room to lay a screen out side by side. */
export const useWide = (): boolean => useWindowDimensions().width >= sizes.wideWindow;
