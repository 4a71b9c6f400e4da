import { getRevealedCount } from '../../ink/handwriting';

function getEndOffset(segment) {
  return segment.textOffset + segment.text.length;
}

/** Returns the time at which `reveal` reaches `characterCount`. */
function getRevealTime(reveal, characterCount) {
  const remainingCount = Math.max(0, characterCount - reveal.characterCount);
  return reveal.timestamp + (1000 * remainingCount) / reveal.charsPerSecond;
}

function getSegmentReveal(reveal, { textOffset }) {
  return {
    characterCount: Math.max(0, reveal.characterCount - textOffset),
    timestamp: getRevealTime(reveal, textOffset),
    charsPerSecond: reveal.charsPerSecond,
  };
}

/**
 * The clock of one answer's handwriting. It runs whether or not the page is on
 * screen. `onProgress` receives the `reveals` by segment id, and the `segment`
 * that the pen is in.
 */
export function createPlayback({ startTime, charsPerSecond, onProgress }) {
  let reveal = { characterCount: 0, timestamp: startTime, charsPerSecond };
  let segments = [];
  let timer = null;
  let onWritten = null;

  function getTextLength() {
    return segments.length === 0 ? 0 : getEndOffset(segments.at(-1));
  }

  function getWrittenCount() {
    return getRevealedCount(reveal, getTextLength(), Date.now());
  }

  function reportProgress() {
    clearTimeout(timer);
    const writtenCount = getWrittenCount();
    const currentSegment = segments.find(
      segment => writtenCount < getEndOffset(segment),
    );
    const reveals = reveal
      ? segments.map(segment => [segment.id, getSegmentReveal(reveal, segment)])
      : [];
    onProgress({
      reveals: Object.fromEntries(reveals),
      segment: currentSegment ?? segments.at(-1),
    });
    if (currentSegment) {
      const endTime = getRevealTime(reveal, getEndOffset(currentSegment));
      timer = setTimeout(reportProgress, Math.floor(endTime - Date.now()) + 1);
    } else {
      onWritten?.();
    }
  }

  function setSegments(nextSegments) {
    // A pen that waited for more text resumes from where it stopped.
    if (reveal && getWrittenCount() === getTextLength()) {
      reveal = {
        ...reveal,
        characterCount: getTextLength(),
        timestamp: Math.max(Date.now(), startTime),
      };
    }
    segments = nextSegments;
    reportProgress();
  }

  /** Shows the text so far at once, and later text as it arrives. */
  function skipAnimation() {
    reveal = null;
    reportProgress();
  }

  function waitUntilWritten() {
    return new Promise(resolve => {
      onWritten = resolve;
      reportProgress();
    });
  }

  return { setSegments, skipAnimation, waitUntilWritten, getWrittenCount };
}
