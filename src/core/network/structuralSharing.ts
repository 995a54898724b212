const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

const getItemKey = (item: unknown, index: number): unknown =>
  isPlainObject(item) && 'id' in item ? item.id : index;

/**
 * Returns `next`, with each unchanged part replaced by the same object of `previous`.
 *
 * TanStack Query's default pairs array items by index. One item inserted at the start of a list
 * then gives all the others a new identity, and every memoized row re-renders.
 */
export function shareUnchangedData(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next);
  if (isPlainObject(previous) && isPlainObject(next)) return shareObject(previous, next);
  return next;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const previousItems = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    shareUnchangedData(previousItems.get(getItemKey(item, index)), item),
  );
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

function shareObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const entries = Object.entries(next).map(
    ([key, value]) => [key, shareUnchangedData(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  return isUnchanged ? previous : Object.fromEntries(entries);
}
