/** Samples the habits that one writer keeps through a line. Lengths are in x-heights. */
export function sampleLineStyle(text, glyphLibrary, random) {
  const joinProbability = /[a-z]{2}/.test(text)
    ? random.sampleItem([0, 0, 0, 0.15, 0.35, 0.6, 0.8, 0.95, 1, 1])
    : 0;
  const isJoined = joinProbability > 0.5;
  const cursiveProbability = isJoined ? random.sampleItem([0.1, 0.6, 0.9]) : 0;
  const isAngular = !isJoined && random.sampleBoolean(0.12);
  const letterGap = random.sampleUniform(0.03, 0.7);
  const ascenderHeight =
    1.35 * (isJoined ? 2.7 : 2) ** random.sampleUniform(0, 1);
  return {
    writer: glyphLibrary.sampleWriter(cursiveProbability, random),
    otherWriterProbability: random.sampleItem([0.1, 0.5, 1]),
    cursiveProbability,
    joinProbability,
    /** The pen stays down between the strokes of one letter. */
    dragProbability: random.sampleItem([0, 0.05, 0.1, 0.5]),
    /** Dots and crossbars wait for the end of the word. */
    postponeProbability: isJoined
      ? random.sampleItem([0.3, 0.9, 1])
      : random.sampleItem([0, 0, 0, 0.5]),
    omitDotProbability: random.sampleItem([0, 0, 0.1, 0.7]),
    loopProbability: random.sampleItem([0, 0.5, 1]),
    /** A word starts or ends with a stroke that belongs to no letter. */
    flourishProbability: isJoined ? random.sampleItem([0, 0.3, 0.8]) : 0,
    /** How far dots and crossbars stretch and stray. */
    markSpread: random.sampleItem([0, 0.3, 0.5, isJoined ? 1.2 : 0.6]),
    irregularity: random.sampleUniform(isAngular ? 0 : 0.4, 1.4),
    isAngular,
    squareness: random.sampleItem([0, 0.6, 1, 1]),
    archPhaseShift: random.sampleBoolean(isJoined ? 0.55 : 0.15)
      ? random.sampleUniform(-0.27, -0.03)
      : 0,
    /** Narrow loops make an "e" resemble an undotted "i". */
    loopWidth: isJoined ? random.sampleItem([0.35, 0.6, 1, 1]) : 1,
    ascenderHeight,
    capitalHeight: Math.max(
      1.3,
      ascenderHeight * random.sampleUniform(0.85, 1.15),
    ),
    digitHeight: Math.max(
      1.2,
      ascenderHeight * random.sampleUniform(0.75, 1.1),
    ),
    descenderDepth: ascenderHeight * random.sampleUniform(0.3, 0.75),
    letterGap,
    wordGap: 1.3 * letterGap + ascenderHeight * random.sampleUniform(0.3, 1.2),
  };
}
