import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useInkStore, useStores } from '../../../context/StoresContext';
import { useToast } from '../../../context/ToastContext';
import { useStyles } from '../../../hooks/useStyles';
import { getCenter } from '../../../ink/geometry';
import { getAnswerBox } from '../../../ink/handwriting';
import { selectInkPage } from '../../../stores/inkStore';
import { findAnswerPageIndex } from '../../../stores/questions/savedAnswers';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';

/** Returns the style, in page units, of a round touch target at the viewport's `scale`. */
function getTargetStyle(marker, scale) {
  const { x, y } = getCenter(getAnswerBox(marker));
  const size = Math.max(TOUCH_TARGET_SIZE / scale, marker.height);
  return {
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
  };
}

/** A button over each numbered marker of a PDF page, which shows its answer on the tablet page. */
export function MarkerLinks({ pageRef, scale }) {
  const stores = useStores();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const styles = useStyles(createStyles);
  const answers = useInkStore(state => selectInkPage(state, pageRef).answers);

  async function showAnswer(marker) {
    const { documentId, page, noteId } = marker;
    const tabletPageIndex = await findAnswerPageIndex(stores, marker);
    if (tabletPageIndex === null) {
      showToast({ title: 'That answer is no longer on a tablet page' });
      return;
    }
    stores.notebooks.getState().showPage({ documentId, page }, tabletPageIndex);
    navigation.setParams({
      focusedNote: { id: noteId, page, tabletPageIndex },
    });
  }

  return answers
    .filter(({ role }) => role === 'marker')
    .map(marker => (
      <Touchable
        key={marker.id}
        aria-label={`Show answer ${marker.text}`}
        onPress={() => showAnswer(marker)}
        style={[styles.link, getTargetStyle(marker, scale)]}
        pressedStyle={styles.pressed}
      />
    ));
}

function createStyles(colors) {
  return StyleSheet.create({
    link: { position: 'absolute' },
    pressed: { backgroundColor: colors.accent, opacity: 0.2 },
  });
}
