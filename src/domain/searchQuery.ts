// Rewrites addresses as people in Spain type them into what a geocoder can match, and matches
// queries against saved places.

/** Unlike `\b`, this treats accented letters, ordinal indicators and apostrophes as letters. */
const WORD_END = "(?![a-z0-9à-ÿºª°'’])";

/** Abbreviations that have one meaning anywhere in a query. */
const ABBREVIATIONS = {
  Calle: 'cl?/\\.?',
  Avenida: `av/|avda?${WORD_END}[./]?`,
  Plaza: `(?:pza|plza|pz)${WORD_END}[./]?`,
  Paseo: `p\\.?[º°]\\.?|pso${WORD_END}\\.?`,
  Carretera: `(?:ctra|crta)${WORD_END}[./]?`,
  Glorieta: 'gta\\.',
  Ronda: 'rda\\.',
  Camino: 'cno\\.',
  Pasaje: 'pje\\.',
  Travesía: 'trav\\.',
  Urbanización: 'urb\\.',
  General: 'gral\\.',
};

/** Abbreviations that name a street type only before its name: not in "Park Pl." or "C.C. Sur". */
const LEADING_ABBREVIATIONS = {
  Calle: 'c\\.|cl[. ]',
  Avenida: 'av[. ]',
  Plaza: 'pl[. ]',
};

const EXPANSIONS = [
  ...Object.entries(ABBREVIATIONS).map(([word, pattern]) => ({
    word,
    pattern: new RegExp(`(^|[ ,(])(?:${pattern}) ?`, 'gi'),
  })),
  ...Object.entries(LEADING_ABBREVIATIONS).map(([word, pattern]) => ({
    word,
    pattern: new RegExp(`(^|, ?)(?:${pattern}) ?(?=[a-zà-ÿ0-9][^.])`, 'gi'),
  })),
];

// The parts of an address inside a building, which map data does not hold.
const ORDINAL = `\\d{1,2}(?:\\.? ?[ºª°]|\\.?(?:er|ro|do|to|[oarntè])${WORD_END})`;
const NAMED_FLOOR = `(?:bajos?|bjo?|[aá]tico|entresuelo|entlo|principal|pral|s[oó]tano)${WORD_END}`;
const SIDE = 'izq(?:uierda|da|d)?|izda|iz|dcha|drcha|der(?:echa)?|ext(?:erior)?|int(?:erior)?';
const DOOR = `(?:${SIDE}|[a-z]|\\d{1,2}[a-z]?)${WORD_END}\\.?`;
const UNIT_NOUN = 'piso|planta|puerta|pta|escalera|esc|portal|bloque|blq|local|apartamento|apto';
const UNIT_START = [
  // "3º", "bajo" and "3ª planta", but not "1º de Mayo" or "Bajo de Guía"
  `(?:${ORDINAL}|${NAMED_FLOOR})(?! del? )(?: (?:piso|planta)${WORD_END})?`,
  // "piso 2", "esc. B" and "planta baja"
  `(?:${UNIT_NOUN})(?:\\. ?| |(?=\\d))(?:${ORDINAL}|(?:\\d{3}|baja)${WORD_END}|${DOOR})`,
  // "3B" and "3 izq."
  `\\d{1,2}[ -]?(?:${SIDE}|[a-z])${WORD_END}`,
].join('|');
/** After a comma, "Centro" is a district, and "A" or "O" can start a town: "A Coruña". */
const UNIT_DOOR = `[ -]*(?:${DOOR}|centro${WORD_END})|, ?(?![ao] \\D)${DOOR}`;
const UNITS = `(?:[ ,.–-]+(?:${UNIT_START})\\.?(?:${UNIT_DOOR})*)+`;
const HOUSE_NUMBER = `(?:\\d{1,4}(?:-\\d{1,4})?(?: ?(?:bis|[a-z]))?|s/n)${WORD_END}`;
/** A number directly after "Calle" or "Avenida" is the street's name and not a house number. */
const STREET_WORD = '(?:^| )(?!calle |avenida )[^ ]+[ ,]';

const HOUSE_NUMBER_WITH_UNITS = new RegExp(`(${STREET_WORD}${HOUSE_NUMBER})${UNITS}`, 'gi');
const PARENTHESIZED_UNITS = new RegExp(`(\\d) ?\\((?:${UNIT_START})\\.?(?:${UNIT_DOOR})*\\)`, 'gi');
const NUMBER_SIGN = /([ ,])(?:n\.? ?[º°]|n[uú]m|nro)\.? ?(?=\d)/gi;
const NUMBER_WORD = /^((?:calle|avenida|plaza|paseo|carretera) .+ )n[uú]mero (?=\d)/i;
const NO_NUMBER_SIGN = new RegExp(`[ ,]+s/n[º°]?${WORD_END}\\.?`, 'gi');
/** Excludes the zero-width joiner and the variation selectors, which emoji contain. */
const FORMAT_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡¿«»ºª°·–—‘’“”]+/;
const STOP_WORDS = new Set(['de', 'del', 'el', 'la', 'las', 'los']);

/** Expands street abbreviations and drops the floor and door. Other text is kept as typed. */
export function normalizeAddress(query: string): string {
  const text = query.normalize('NFC').replace(FORMAT_MARKS, '').replace(/\s+/g, ' ').trim();
  return expandAbbreviations(text)
    .replace(NUMBER_SIGN, '$1')
    .replace(NUMBER_WORD, '$1')
    .replace(PARENTHESIZED_UNITS, '$1')
    .replace(HOUSE_NUMBER_WITH_UNITS, '$1')
    .replace(NO_NUMBER_SIGN, '')
    .replace(/[ ,]+$/, '');
}

/**
 * Returns true when every word of `query` is a prefix of a word of `label`, in any order and
 * ignoring case, accents and abbreviation. A query with no words matches nothing.
 */
export function matchesQuery(label: string, query: string): boolean {
  const labelWords = splitWords(`${label} ${normalizeAddress(label)}`);
  const isLabelPrefix = (word: string) => labelWords.some(labelWord => labelWord.startsWith(word));
  return [query, normalizeAddress(query)]
    .map(splitWords)
    .some(
      words =>
        words.some(isLabelPrefix) &&
        words.every(word => isLabelPrefix(word) || STOP_WORDS.has(word)),
    );
}

function expandAbbreviations(text: string): string {
  return EXPANSIONS.reduce(
    (expanded, { pattern, word }) => expanded.replace(pattern, `$1${word} `),
    text,
  );
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}
