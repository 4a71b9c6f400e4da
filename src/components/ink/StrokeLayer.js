import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { InkSvg } from './InkSvg';
import { StrokePaths } from './StrokePaths';

/** Chunks that are outlined in one frame while a page opens: about 100 strokes. */
const CHUNKS_PER_FRAME = 2;

/** Returns the newest of `chunks` at first and more each frame, so a full page never blocks input. */
function useProgressiveChunks(chunks) {
  const [limit, setLimit] = useState(CHUNKS_PER_FRAME);
  const isComplete = limit >= chunks.length;
  if (isComplete && limit !== Infinity) {
    setLimit(Infinity);
  }

  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      setLimit(limit + CHUNKS_PER_FRAME),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, limit]);

  return chunks.slice(-limit);
}

/** The saved strokes of a page. Highlights multiply with what was drawn before this layer. */
export const StrokeLayer = memo(function StrokeLayer({
  strokeChunks,
  region,
  userInk,
}) {
  const chunks = useProgressiveChunks(strokeChunks);
  const usedTools = ['highlighter', 'pen'].filter(tool =>
    chunks.some(({ strokes }) => strokes.some(stroke => stroke.tool === tool)),
  );
  return usedTools.map(tool => (
    <InkSvg
      key={tool}
      region={region}
      style={tool === 'highlighter' && styles.highlights}
    >
      {chunks.map(({ index, strokes }) => (
        <StrokePaths
          key={index}
          strokes={strokes}
          tool={tool}
          userInk={userInk}
        />
      ))}
    </InkSvg>
  ));
});

const styles = StyleSheet.create({
  highlights: { mixBlendMode: 'multiply' },
});
