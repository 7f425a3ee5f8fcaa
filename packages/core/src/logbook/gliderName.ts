import { normalizeSearchText } from '../text';

interface NamedWing {
  make: string;
  model: string;
  retired: boolean;
}

const SIZE_WORD = /^(x*[sl]|m|sm|ms|ml)$/;

/** "OZONE Delta4_MS" has the words ozone, delta, 4 and ms. */
function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/\d+|[^\d\s_.,/()]+/g) ?? [];
}

/** The generation is the first number after the first word, which may be the make 777. */
function findGenerationIndex(words: string[]): number {
  return words.findIndex((word, index) => index > 0 && /^\d/.test(word));
}

function isSizeOrEnd(word: string | undefined): boolean {
  return word === undefined || SIZE_WORD.test(word);
}

/** Anything may follow a model's generation. Only a size may follow a model that has none. */
function containsModel(words: string[], modelWords: string[]): boolean {
  const generationIndex = findGenerationIndex(modelWords);
  const hasGeneration = generationIndex >= 0;
  const nameWords = hasGeneration ? modelWords.slice(0, generationIndex + 1) : modelWords;
  return words.some(
    (_word, startIndex) =>
      nameWords.every((word, offset) => words[startIndex + offset] === word) &&
      (hasGeneration || isSizeOrEnd(words[startIndex + nameWords.length])),
  );
}

/** Either side may include the make: a wing added from a file has its whole name as its model. */
function isSameModel(gliderWords: string[], modelWords: string[]): boolean {
  // Without a generation, the glider's name could be a make alone.
  const hasGeneration = findGenerationIndex(gliderWords) >= 0;
  return (
    containsModel(gliderWords, modelWords) ||
    (hasGeneration && containsModel(modelWords, gliderWords))
  );
}

/** Returns the wing that an IGC file's glider type names: the closest match, then one in use. */
export function matchGliderName<Wing extends NamedWing>(
  wings: readonly Wing[],
  gliderName: string,
): Wing | undefined {
  const gliderWords = splitWords(gliderName);
  const countSharedWords = ({ make, model }: Wing): number =>
    splitWords(`${make} ${model}`).filter((word) => gliderWords.includes(word)).length;
  return wings
    .filter(
      (wing) => countSharedWords(wing) > 0 && isSameModel(gliderWords, splitWords(wing.model)),
    )
    .sort(
      (first, second) =>
        countSharedWords(second) - countSharedWords(first) ||
        Number(first.retired) - Number(second.retired),
    )
    .at(0);
}
