// Capitals and currencies come from countries-list, since WordNet's are outdated.
import { countries, languages } from 'countries-list';
import { getFactKey } from '../../../src/services/assistant/reference/dictionaryFormat';
import { formatList } from '../../../src/services/assistant/text/words';
import { addArticle } from './regionFacts';

/** Model-written sentences for the cases that one name would misstate or omit. */
const CAPITAL_SENTENCES = {
  Bolivia: 'The capital of Bolivia is Sucre. The government sits in La Paz.',
  England: 'The capital of England is London.',
  'Equatorial Guinea':
    'Equatorial Guinea has moved its capital from Malabo to Ciudad de la Paz.',
  Eswatini: 'Eswatini has two capitals: Mbabane and Lobamba.',
  Georgia:
    'The capital of Georgia, the country, is Tbilisi. That of the US state is Atlanta.',
  'Hong Kong': 'Hong Kong is a city, and has no capital of its own.',
  Israel: 'Israel names Jerusalem as its capital, a status that is disputed.',
  'Northern Ireland': 'The capital of Northern Ireland is Belfast.',
  Palestine:
    'Palestine names East Jerusalem as its capital, a status that is disputed. Its government sits in Ramallah.',
  Scotland: 'The capital of Scotland is Edinburgh.',
  'South Africa':
    'South Africa has three capitals: Pretoria, Cape Town and Bloemfontein.',
  'Sri Lanka':
    'Sri Lanka has two capitals: Sri Jayawardenepura Kotte and Colombo.',
  Wales: 'The capital of Wales is Cardiff.',
};

/** countries-list uses "pa" (Punjabi) for Papiamento, and lists Norwegian three times. */
const IGNORED_LANGUAGE_CODES = ['pa', 'nb', 'nn'];

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

function describeCountry(country) {
  const name = addArticle(country.name);
  const languageNames = country.languages
    .filter(code => !IGNORED_LANGUAGE_CODES.includes(code))
    .map(code => languages[code].name);
  return {
    capital:
      CAPITAL_SENTENCES[country.name] ??
      `The capital of ${name} is ${country.capital.replace(/\.$/, '')}.`,
    currency: `The currency of ${name} is the ${currencyNames.of(country.currency[0])}.`,
    language:
      languageNames.length === 1
        ? `The main language of government in ${name} is ${languageNames[0]}.`
        : `The languages of ${name} include ${formatList(languageNames)}.`,
  };
}

/** Returns [key, sentence] for the capital, currency and languages of each country. */
export function createCountryRecords() {
  const listedRecords = Object.values(countries)
    .filter(country => country.capital !== '')
    .flatMap(country =>
      Object.entries(describeCountry(country)).flatMap(([relation, sentence]) =>
        [country.name, ...(country.alias ?? [])].map(name => [
          getFactKey(relation, name),
          sentence,
        ]),
      ),
    );
  const writtenRecords = Object.entries(CAPITAL_SENTENCES).map(
    ([name, sentence]) => [getFactKey('capital', name), sentence],
  );
  return [...listedRecords, ...writtenRecords];
}
