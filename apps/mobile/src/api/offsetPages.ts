/** Returns the offset of the page after the one at offset, or undefined if that was the last. */
export function getNextOffset(
  page: unknown[],
  offset: number,
  pageSize: number,
): number | undefined {
  return page.length === pageSize ? offset + pageSize : undefined;
}

/** Keeps each item once: a change between two requests shifts the pages, which can repeat one. */
export function mergePages<Item>(pages: Item[][], getId: (item: Item) => string): Item[] {
  return Array.from(new Map(pages.flat().map((item) => [getId(item), item])).values());
}
