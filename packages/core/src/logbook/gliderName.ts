import { normalizeSearchText } from '../text';

interface NamedWing {
  make: string;
  model: string;
  retired: boolean;
}

/** "OZONE Delta4_MS" has the words ozone, delta, 4 and ms. */
function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/\d+|[^\d\s_.,/()]+/g) ?? [];
}

function isNumber(word: string | undefined): boolean {
  return /^\d/.test(word ?? '');
}

/**
 * A model's name ends at its generation: the first number after the first word, which may be the
 * make 777. What follows the generation, such as a size, may differ.
 */
function containsModel(gliderWords: string[], model: string): boolean {
  const modelWords = splitWords(model);
  const generationIndex = modelWords.findIndex((word, index) => index > 0 && isNumber(word));
  const hasGeneration = generationIndex >= 0;
  const nameWords = hasGeneration ? modelWords.slice(0, generationIndex + 1) : modelWords;
  return gliderWords.some(
    (_word, startIndex) =>
      nameWords.every((word, offset) => gliderWords[startIndex + offset] === word) &&
      (hasGeneration || !isNumber(gliderWords[startIndex + nameWords.length])),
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
    .filter((wing) => countSharedWords(wing) > 0 && containsModel(gliderWords, wing.model))
    .sort(
      (first, second) =>
        countSharedWords(second) - countSharedWords(first) ||
        Number(first.retired) - Number(second.retired),
    )
    .at(0);
}
