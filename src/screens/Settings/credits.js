import tracedFonts from '../../assets/recognizer/tracedFonts.json';

/** The makers of the fonts and data that the app uses, by section. */
export const CREDIT_SECTIONS = [
  {
    title: 'Handwriting fonts',
    credits: [
      {
        name: 'EMS Tech, Osmotron and Allure',
        makers:
          'Sheldon B. Michaels, after Kimberly Geswein, Matt McInerney and Rob Leuschke',
        license: 'SIL Open Font License',
      },
      {
        name: 'Hershey Fonts',
        makers:
          'Dr. A. V. Hershey (U.S. National Bureau of Standards), in a format by James Hurt (Cognition, Inc.), converted by Windell H. Oskay',
        license: 'Free for any use',
      },
    ],
  },
  {
    title: 'Handwriting recognition',
    credits: [
      {
        name: 'UJI Pen Characters',
        makers: 'Prat, Castro, Llorens, Marzal and Vilar',
        license: 'CC BY 4.0',
      },
      {
        name: 'Omniglot',
        makers: 'Lake, Salakhutdinov and Tenenbaum',
        license: 'MIT',
      },
      { name: 'letterpaths', makers: 'Robin Linacre', license: 'MIT' },
      { name: 'armrest', makers: 'Ben Kirwin', license: 'Apache 2.0' },
      {
        name: 'EMS single-line fonts',
        makers:
          'Sheldon B. Michaels, after Rob Leuschke, Crystal Kluge, Fontstage, Paul D. Hunt and Kimberly Geswein',
        license: 'SIL Open Font License',
      },
      {
        name: 'Handwriting fonts from Google Fonts',
        makers: `The authors of ${[...tracedFonts.cursive, ...tracedFonts.print].sort().join(', ')}`,
        license: 'SIL Open Font License or Apache 2.0',
      },
      {
        name: 'SymSpell word frequencies',
        makers: 'Wolf Garbe',
        license: 'MIT',
      },
    ],
  },
  {
    title: 'Words and answers',
    credits: [
      {
        name: 'WordNet 3.1',
        makers: '© Princeton University',
        license: 'WordNet License',
      },
      { name: 'wink-lexicon', makers: 'GRAYPE Systems', license: 'MIT' },
      {
        name: 'SUBTLEX-US word frequencies',
        makers: 'Brysbaert and New',
        license: 'ISC',
      },
      { name: 'countries-list', makers: 'Annexare Studio', license: 'MIT' },
      { name: 'llama.cpp', makers: 'The ggml authors', license: 'MIT' },
    ],
  },
  {
    title: 'Understanding questions',
    credits: [
      { name: 'CLINC150', makers: 'Larson and others', license: 'CC BY 3.0' },
      {
        name: 'SLURP',
        makers: 'Bastianelli, Vanzo, Swietojanski and Rieser',
        license: 'CC BY 4.0',
      },
      {
        name: 'Natural Questions',
        makers: 'Kwiatkowski and others; Lee, Chang and Toutanova',
        license: 'CC BY-SA 3.0',
      },
      { name: 'TREC QA', makers: 'NIST', license: 'Public domain' },
    ],
  },
];
