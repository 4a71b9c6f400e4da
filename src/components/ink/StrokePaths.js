import { memo } from 'react';
import { Path } from 'react-native-svg';

import { HIGHLIGHTER_OPACITY } from '../../ink/strokeOutline';
import { mergeStrokePaths, resolveInkColor } from '../../ink/strokePaths';

/** SVG content that draws those `strokes` that were made with `tool`. */
export const StrokePaths = memo(function StrokePaths({
  strokes,
  tool,
  userInk,
}) {
  const toolStrokes = strokes.filter(stroke => stroke.tool === tool);
  return mergeStrokePaths(toolStrokes).map(({ id, color, path }) => (
    <Path
      key={id}
      testID="saved-strokes"
      d={path}
      fill={resolveInkColor(color, userInk)}
      fillOpacity={tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
    />
  ));
});
