/**
 * The units of each measure, as "singular, plural, other spellings". Units
 * convert only within a measure. Months are apart from days, since their length
 * varies. A spelling may be in several measures: "c" is Celsius or a cup.
 */
const SPELLINGS_BY_MEASURE = {
  length: [
    'nanometer, nanometers, nm',
    'micrometer, micrometers, micron, microns',
    'millimeter, millimeters, mm',
    'centimeter, centimeters, cm',
    'meter, meters, m',
    'kilometer, kilometers, km, kms',
    'inch, inches, in',
    'foot, feet, ft',
    'yard, yards, yd',
    'mile, miles, mi',
    'nautical mile, nautical miles',
    'light-year, light-years, light year, light years',
  ],
  area: [
    'square meter, square meters, m2, sq m',
    'square kilometer, square kilometers, km2, sq km',
    'square inch, square inches, sq in',
    'square foot, square feet, sq ft',
    'square mile, square miles, sq mi',
    'acre, acres',
    'hectare, hectares, ha',
  ],
  mass: [
    'milligram, milligrams, mg',
    'gram, grams, g',
    'kilogram, kilograms, kg, kgs, kilo, kilos',
    'tonne, tonnes, metric ton, metric tons',
    'ounce, ounces, oz',
    'pound, pounds, lb, lbs',
    'stone, stone, stones, st',
    'US ton, US tons, ton, tons',
  ],
  temperature: [
    '°C, °C, c, celsius, celcius, centigrade',
    '°F, °F, f, fahrenheit, farenheit',
    'kelvin, kelvins, k',
  ],
  volume: [
    'milliliter, milliliters, ml, mls, cc',
    'liter, liters, l',
    'cubic meter, cubic meters, m3',
    'cubic foot, cubic feet',
    'teaspoon, teaspoons, tsp',
    'tablespoon, tablespoons, tbsp',
    'US fluid ounce, US fluid ounces, fluid ounce, fluid ounces, fl oz, ounce, ounces, oz',
    'US cup, US cups, cup, cups, c',
    'US pint, US pints, pint, pints',
    'US quart, US quarts, quart, quarts, qt',
    'US gallon, US gallons, gallon, gallons, gal',
    'imperial pint, imperial pints, uk pint, uk pints',
    'imperial gallon, imperial gallons, uk gallon, uk gallons',
  ],
  calendarTime: [
    'month, months',
    'year, years',
    'decade, decades',
    'century, centuries',
    'millennium, millennia',
  ],
  time: [
    'millisecond, milliseconds, ms',
    'second, seconds, s, sec, secs',
    'minute, minutes, min, mins',
    'hour, hours, h, hr, hrs',
    'day, days',
    'week, weeks',
    'fortnight, fortnights',
    'common year, common years, year, years',
  ],
  angle: ['degree, degrees, deg', 'radian, radians, rad'],
  data: [
    'bit, bits',
    'byte, bytes',
    'kilobyte, kilobytes, kb',
    'megabyte, megabytes, mb',
    'gigabyte, gigabytes, gb',
    'terabyte, terabytes, tb',
  ],
  energy: [
    'joule, joules, j',
    'kilojoule, kilojoules, kj',
    'kWh, kWh',
    'calorie, calories, cal',
    'kilocalorie, kilocalories, kcal',
  ],
  power: [
    'watt, watts, w',
    'kilowatt, kilowatts, kw',
    'horsepower, horsepower, hp',
  ],
  pressure: [
    'pascal, pascals, pa',
    'kilopascal, kilopascals, kpa',
    'bar, bar, bars',
    'atmosphere, atmospheres, atm',
    'psi, psi',
  ],
  speed: [
    'mph, mph, miles per hour',
    'km/h, km/h, kph, kmh, kilometers per hour',
  ],
};

/** The `convert` unit, and how many of it make one, where that is not the singular. */
const CONVERT_UNITS = new Map([
  ['US ton', ['short ton', 1]],
  ['US cup', ['cup', 1]],
  ['US pint', ['pint', 1]],
  ['US quart', ['quart', 1]],
  ['US gallon', ['gallon', 1]],
  ['common year', ['year', 1]],
  // The month of `convert` has 30 days, which would give a year 12.17 months.
  ['month', ['year', 1 / 12]],
  ['calorie', ['joule', 4.184]],
  ['kilocalorie', ['joule', 4184]],
  // Speeds per hour convert as their distances do.
  ['mph', ['mile', 1]],
  ['km/h', ['kilometer', 1]],
]);

export const UNITS = Object.entries(SPELLINGS_BY_MEASURE).flatMap(
  ([measure, spellingLists]) =>
    spellingLists.map(spellingList => {
      const [singular, plural] = spellingList.split(', ');
      const [convertUnit, scale] = CONVERT_UNITS.get(singular) ?? [singular, 1];
      const spellings = spellingList.toLowerCase().split(', ');
      return { measure, singular, plural, spellings, convertUnit, scale };
    }),
);

function findUnits(spelling) {
  const plainSpelling = spelling
    .replace(/^(?:degrees? |deg |° ?)|'s$/g, '')
    .replace(/(met|lit)re/, '$1er');
  return UNITS.filter(unit => unit.spellings.includes(plainSpelling));
}

/** Returns two different units of one measure with these spellings, or null. */
export function findUnitPair(sourceSpelling, targetSpelling) {
  const targetUnits = findUnits(targetSpelling);
  for (const sourceUnit of findUnits(sourceSpelling)) {
    const targetUnit = targetUnits.find(
      unit => unit.measure === sourceUnit.measure && unit !== sourceUnit,
    );
    if (targetUnit) {
      return { sourceUnit, targetUnit };
    }
  }
  return null;
}
