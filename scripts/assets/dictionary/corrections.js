/**
 * Model-written glosses, by synset id, for entries that events since WordNet 3.1
 * (2011) have made false or whose wording is now hurtful.
 */
export const GLOSS_CORRECTIONS = new Map(
  Object.entries({
    // autism
    n05905605:
      'a developmental condition that affects communication and social interaction, often with focused interests and repetitive behavior',
    // Yangon, Bujumbura, Kolonia, Dar es Salaam
    n08733610: 'the largest city of Myanmar, and its former capital',
    n08734350: 'the largest city of Burundi, and its former capital',
    n08856449: 'a town in Micronesia, and its former capital',
    n09057442: 'the largest city of Tanzania, and its former capital',
    // Serbia and Montenegro, Kosovo, Serbia, Montenegro
    n08834088: 'a former union in southeastern Europe, dissolved in 2006',
    n08834659:
      'a partially recognized state in southeastern Europe; declared independence from Serbia in 2008',
    n08834821:
      'a landlocked republic in southeastern Europe; formerly part of Yugoslavia',
    n08835087:
      'a republic in southeastern Europe on the Adriatic Sea; independent since 2006',
    // Belgrade
    n08835270: 'the capital and largest city of Serbia; situated on the Danube',
    // Down syndrome
    n14183105:
      'a genetic condition caused by an extra copy of chromosome 21; affects growth, facial features and learning',
    // Sahara
    n09195180:
      "the world's largest hot desert (3,500,000 square miles), in northern Africa",
    // planet, Pluto
    n09416900:
      '(astronomy) any of the eight large celestial bodies that revolve around the sun: Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus and Neptune',
    n09418792:
      'a dwarf planet beyond Neptune, discovered by Clyde Tombaugh in 1930; counted as the ninth planet until 2006',
    // Romani
    n10173755:
      'a member of a people who originated in northern India and now live mostly in Europe',
    // Charles III, Elizabeth II
    n10912168:
      'the eldest son of Elizabeth II, who succeeded her in 2022 as King Charles III (born in 1948)',
    n10977740:
      'daughter of George VI; Queen of the United Kingdom from 1952 to 2022 (1926-2022)',
  }),
);
