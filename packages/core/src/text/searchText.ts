const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Unicode defines no decomposition for these letters.
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');
const WORD_SEPARATORS = /[\s\-–'’]+/g;

/** Removes case, accents, hyphens and apostrophes, so that "st andre" matches "St-André". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => ASCII_BY_LETTER[letter])
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
