const NO_BREAK_SPACE = '\u00a0';
// A longer phrase might not fit on one line of a narrow row, and would then break inside a word.
const MAX_PHRASE_LENGTH = 12;

/** Makes a text such as "7 Jan 2027 · 2 h 48" wrap between its short phrases, not inside them. */
export function keepPhrasesTogether(text: string): string {
  return text.replace(/[^·–\s][^·–\n]*[^·–\s]/g, (phrase) =>
    phrase.length <= MAX_PHRASE_LENGTH ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase,
  );
}
