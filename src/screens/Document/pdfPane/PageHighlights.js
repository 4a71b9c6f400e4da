import { StyleSheet, View } from 'react-native';
import { expandBox } from '../../../ink/geometry';
import { PDF_COLORS } from '../../../theme/looks';

function Highlight({ box, color, testID }) {
  const { x: left, y: top, width, height } = expandBox(box, 1);
  return (
    <View
      testID={testID}
      style={[
        styles.highlight,
        { left, top, width, height, backgroundColor: color },
      ]}
    />
  );
}

/** Tints the search matches of a page, and the area of a lasso, which leaves no ink. */
export function PageHighlights({ pageNumber, search, mark }) {
  const pageMatches = search.matches.filter(
    match => match.pageNumber === pageNumber,
  );
  return (
    <>
      {pageMatches.flatMap((match, matchIndex) =>
        match.boxes.map((box, boxIndex) => (
          <Highlight
            key={`${matchIndex}:${boxIndex}`}
            testID="search-highlight"
            box={box}
            color={
              match === search.selectedMatch
                ? PDF_COLORS.selectedMatch
                : PDF_COLORS.match
            }
          />
        )),
      )}
      {mark?.kind === 'lasso' && (
        <Highlight box={mark.box} color={PDF_COLORS.selection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', borderRadius: 2 },
});
