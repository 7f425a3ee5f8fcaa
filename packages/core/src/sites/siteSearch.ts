import { normalizeSearchText } from '../text';

// ASCII, Latin-1 and general punctuation. Letters of every script stay.
const NON_WORD_CHARACTERS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/;

export function getSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(NON_WORD_CHARACTERS).filter(Boolean);
}

export function getSiteSearchName(name: string): string {
  return getSearchWords(name).join(' ');
}

/** Returns, in alphabetical order, the sites in which each word of searchText starts a word. */
export function filterSitesByName<Site extends { name: string }>(
  sites: readonly Site[],
  searchText: string,
): Site[] {
  const prefixes = getSearchWords(searchText);
  return sites
    .map((site) => ({ site, searchName: ` ${getSiteSearchName(site.name)}` }))
    .filter(({ searchName }) => prefixes.every((prefix) => searchName.includes(` ${prefix}`)))
    .sort((first, second) => (first.searchName < second.searchName ? -1 : 1))
    .map(({ site }) => site);
}
