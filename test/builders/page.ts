export function buildPage<Item>(results: Item[] = [], nextCursor: string | null = null) {
  return { results, nextCursor };
}
