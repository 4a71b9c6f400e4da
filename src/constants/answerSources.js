/** What answered, by the `source` of a note or a caption. */
export const ANSWER_SOURCE_LABELS = {
  calculator: 'the calculator',
  modelFile: 'your model file',
  systemModel: 'the system model',
  reference: 'the built-in reference',
  page: 'the built-in reference, from this page',
  weather: 'live weather',
  calendar: 'your calendar',
  app: 'Quillback',
};
