import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../assets/theme.js';

const TWO_COLUMN_WIDTH = 700;

/**
 * Returns `scaledWidth`, the window width at the user's font scale; `isWide`, whether two columns
 * fit; and `contentStyle` for a screen's scroll container.
 */
export const useLayout = () => {
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scaledWidth = width / fontScale;
  return {
    scaledWidth,
    fontScale,
    isWide: scaledWidth >= TWO_COLUMN_WIDTH,
    contentStyle: {
      flexGrow: 1,
      padding: SPACING.medium,
      paddingBottom: SPACING.huge + insets.bottom,
    },
  };
};
