// CTC prefix beam search. The masses of a hypothesis include its language weight,
// and are rescaled after each frame so that the best hypothesis has mass 1.
import { BLANK_CLASS, CLASS_LABELS, FIRST_CHARACTER_CLASS } from '../alphabet';
import {
  INITIAL_LANGUAGE_STATE,
  appendCharacter,
  getFinalScore,
} from './languageModel';

const BEAM_WIDTH = 24;

/** Weight of the language score against the network's log-probabilities. */
const LANGUAGE_WEIGHT = 0.8;

/** Offsets the language cost of each character, which would favour short texts. */
const CHARACTER_BONUS = 1.5;

const MIN_CLASS_PROBABILITY = Math.exp(-8);
const MIN_RELATIVE_MASS = Math.exp(-12);

function createPrefix(text, lastClass, languageState, languageFactor) {
  return {
    text,
    lastClass,
    languageState,
    languageFactor,
    extensions: new Map(),
  };
}

/** Equal texts share one prefix object, so each is scored once. */
function extendPrefix(lexicon, prefix, classIndex) {
  if (!prefix.extensions.has(classIndex)) {
    const character = CLASS_LABELS[classIndex];
    const state = appendCharacter(lexicon, prefix.languageState, character);
    const languageFactor = Math.exp(
      LANGUAGE_WEIGHT * (state.score - prefix.languageState.score) +
        CHARACTER_BONUS,
    );
    prefix.extensions.set(
      classIndex,
      createPrefix(prefix.text + character, classIndex, state, languageFactor),
    );
  }
  return prefix.extensions.get(classIndex);
}

function listLikelyClasses(probabilities) {
  const classIndexes = [];
  for (
    let index = FIRST_CHARACTER_CLASS;
    index < probabilities.length;
    index++
  ) {
    if (probabilities[index] > MIN_CLASS_PROBABILITY) {
      classIndexes.push(index);
    }
  }
  return classIndexes;
}

/** `mass` covers all alignments of a prefix, and `blankMass` those that end in a blank. */
function expandBeam(lexicon, beam, probabilities) {
  const blankProbability = probabilities[BLANK_CLASS];
  const hypotheses = new Map();
  for (const { prefix, mass, blankMass } of beam) {
    const repeatMass = (mass - blankMass) * probabilities[prefix.lastClass];
    hypotheses.set(prefix, {
      prefix,
      mass: mass * blankProbability + repeatMass,
      blankMass: mass * blankProbability,
    });
  }
  for (const classIndex of listLikelyClasses(probabilities)) {
    for (const source of beam) {
      const isRepeat = classIndex === source.prefix.lastClass;
      const mass =
        (isRepeat ? source.blankMass : source.mass) * probabilities[classIndex];
      if (mass > MIN_RELATIVE_MASS) {
        const prefix = extendPrefix(lexicon, source.prefix, classIndex);
        const hypothesis = hypotheses.get(prefix) ?? {
          prefix,
          mass: 0,
          blankMass: 0,
        };
        hypothesis.mass += mass * prefix.languageFactor;
        hypotheses.set(prefix, hypothesis);
      }
    }
  }
  return [...hypotheses.values()];
}

function createReading(lexicon, { prefix, mass }, logScale) {
  const { text, languageState } = prefix;
  const completionScore =
    getFinalScore(lexicon, languageState) - languageState.score;
  return {
    text: text.replace(/ +/g, ' ').trim(),
    score: logScale + Math.log(mass) + LANGUAGE_WEIGHT * completionScore,
  };
}

/** Returns the likeliest { text, score } readings of `frames` after `precedingText`, best first. */
export async function searchReadings(
  lexicon,
  { frames, precedingText },
  yieldWhenDue,
) {
  const languageState = [...precedingText].reduce(
    (state, character) => appendCharacter(lexicon, state, character),
    INITIAL_LANGUAGE_STATE,
  );
  let beam = [
    {
      prefix: createPrefix('', BLANK_CLASS, languageState, 1),
      mass: 1,
      blankMass: 1,
    },
  ];
  let logScale = 0;
  for (const { probabilities } of frames) {
    const hypotheses = expandBeam(lexicon, beam, probabilities).sort(
      (a, b) => b.mass - a.mass,
    );
    const bestMass = hypotheses[0].mass;
    logScale += Math.log(bestMass);
    beam = hypotheses
      .slice(0, BEAM_WIDTH)
      .filter(({ mass }) => mass >= MIN_RELATIVE_MASS * bestMass);
    for (const hypothesis of beam) {
      hypothesis.mass /= bestMass;
      hypothesis.blankMass /= bestMass;
    }
    await yieldWhenDue();
  }
  return beam
    .map(hypothesis => createReading(lexicon, hypothesis, logScale))
    .sort((a, b) => b.score - a.score);
}
