import { getCategory } from './categories';
import { getNames } from './readSynsets';

const TITLE_PATTERN =
  /^(?:President|General|Madame|Dr\.|Sir|Lord|St\.|First|Baron|Count) /;

/** Returns the fullest ordinary name of a person: "Alexander Graham Bell" for "Bell". */
function getFullName(synset) {
  const [shortName, ...otherNames] = getNames(synset);
  const fullNames = otherNames.filter(
    name =>
      name.includes(shortName) &&
      !TITLE_PATTERN.test(name) &&
      name.split(' ').length <= 4,
  );
  const givenName = fullNames[0]?.split(' ')[0];
  return (
    fullNames.findLast(name => name.startsWith(`${givenName} `)) ?? shortName
  );
}

/** Returns the name in `synset` that `name` abbreviates, or undefined. */
export function findExpansion(synset, name) {
  if (!/^[A-Z]{2,}$/.test(name)) {
    return undefined;
  }
  const initialsPattern = new RegExp(`^${[...name].join('.*\\b')}`, 'i');
  const lettersPattern = new RegExp(`^${[...name].join('.*')}`, 'i');
  const longNames = getNames(synset).filter(
    otherName =>
      /[a-z]{3}/.test(otherName) && !otherName.toUpperCase().startsWith(name),
  );
  return (
    longNames.find(longName => initialsPattern.test(longName)) ??
    longNames.find(longName => lettersPattern.test(longName))
  );
}

/** Returns the words with which the entry of `synset` opens when `name` is asked. */
export function getLabel(synset, name) {
  const category = getCategory(synset);
  if (category === 'person' || category === 'place') {
    const mainName =
      category === 'person' ? getFullName(synset) : getNames(synset)[0];
    const isAlias =
      !mainName.includes(name.split(' ').at(-1)) && !name.includes(mainName);
    if (isAlias) {
      return `${mainName} (${name})`;
    }
    return name.includes(' ') ? name : mainName;
  }
  const expansion = findExpansion(synset, name);
  return expansion ? `${name} (${expansion})` : name;
}
