import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../../hooks/useToastClearance';
import { GAP, GUTTER } from '../../theme/metrics';

export const CONTROL_ROW_GAP = 8;
const CONTROL_ROW_HEIGHT = 46;
const MAIN_TOOLBAR_HEIGHT = 62;

/** From this width the main toolbar fits between the keyboard button and Finish and Stop. */
const MIN_SINGLE_ROW_WIDTH = 746;

/** Returns where the floating bars stand, and the `pageInsets` that they cover. */
export function useTabletLayout() {
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const left = Math.max(safeArea.left, GUTTER);
  const right = Math.max(safeArea.right, GUTTER);
  const top = safeArea.top + CONTROL_ROW_GAP;
  const bottom = Math.max(safeArea.bottom, GAP);
  const isWide = width - left - right >= MIN_SINGLE_ROW_WIDTH;
  const bottomBarHeight =
    MAIN_TOOLBAR_HEIGHT + (isWide ? 0 : CONTROL_ROW_GAP + CONTROL_ROW_HEIGHT);
  useToastClearance(bottom - safeArea.bottom + bottomBarHeight);

  return {
    isWide,
    topBarStyle: { top, left, right },
    bottomBarStyle: { bottom, left, right },
    pageInsets: {
      ...safeArea,
      top: top + CONTROL_ROW_HEIGHT,
      bottom: bottom + bottomBarHeight,
    },
  };
}
