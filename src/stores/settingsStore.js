import { createStore } from 'zustand/vanilla';
import { QUESTION_DELAYS_MS } from '../constants/timing';
import { assertFieldTypes } from '../services/storage/recordFields';
import { UNREADABLE } from '../services/storage/valueReader';
import { DEFAULT_TOOL_OPTIONS } from '../theme/inkPalette';
import { LOOKS } from '../theme/looks';

const SETTINGS_KEY = 'settings';

/** The range of the handwriting speed. */
export const MIN_CHARS_PER_SECOND = 10;
export const MAX_CHARS_PER_SECOND = 60;

/** The first of `values` is the default. */
function defineChoice(values) {
  return { defaultValue: values[0], isValid: value => values.includes(value) };
}

function isToolOption(option) {
  return typeof option?.color === 'string' && option.width > 0;
}

const SETTING_DEFINITIONS = {
  look: defineChoice(LOOKS.map(({ id }) => id)),
  charsPerSecond: {
    defaultValue: 25,
    isValid: value =>
      Number.isInteger(value) &&
      value >= MIN_CHARS_PER_SECOND &&
      value <= MAX_CHARS_PER_SECOND,
  },
  haptics: defineChoice([true, false]),
  tableMode: defineChoice([false, true]),
  questionDelayMs: defineChoice(QUESTION_DELAYS_MS),
  inputMode: defineChoice(['finger', 'stylus']),
  hasDetectedStylus: defineChoice([false, true]),
  assistantEnabled: defineChoice([true, false]),
  modelFile: {
    defaultValue: null,
    isValid: value => typeof value === 'object',
  },
  toolOptions: {
    defaultValue: DEFAULT_TOOL_OPTIONS,
    isValid: value =>
      isToolOption(value?.pen) && isToolOption(value.highlighter),
  },
};

const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTING_DEFINITIONS).map(([name, { defaultValue }]) => [
    name,
    defaultValue,
  ]),
);

/** Returns each setting from `patch` if it is valid there, and otherwise from `settings`. */
function mergeSettings(settings, patch) {
  return Object.fromEntries(
    Object.entries(SETTING_DEFINITIONS).map(([name, { isValid }]) => [
      name,
      isValid(patch[name]) ? patch[name] : settings[name],
    ]),
  );
}

function decodeSettings(settings) {
  assertFieldTypes(settings, { look: 'string' });
  return mergeSettings(DEFAULT_SETTINGS, settings);
}

export function createSettingsStore(database) {
  return createStore((set, get) => ({
    ...DEFAULT_SETTINGS,

    async loadSettings() {
      const settings = await database.readValue(SETTINGS_KEY, decodeSettings);
      if (settings !== null && settings !== UNREADABLE) {
        set(settings);
      }
    },

    /** Invalid values in `patch` are ignored. */
    updateSettings(patch) {
      const settings = mergeSettings(get(), patch);
      database.writeValue(SETTINGS_KEY, settings);
      set(settings);
    },
  }));
}
