import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '../theme/metrics';

/**
 * Returns the contentContainerStyle of a screen's scroll view or list: a centred
 * column with gutters, clear of the side and bottom safe-area insets.
 */
export function useContentStyle() {
  const { left, right, bottom } = useSafeAreaInsets();

  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * GUTTER + left + right,
    alignSelf: 'center',
    gap: GAP,
    paddingTop: GUTTER,
    paddingBottom: GUTTER + bottom,
    paddingLeft: GUTTER + left,
    paddingRight: GUTTER + right,
  };
}
