/**
 * Splits `items`, in order, into groups whose sizes sum to at most `maxSize`. A larger item gets a
 * group of its own. There is always at least one group.
 */
export function splitBySize<Item>(
  items: readonly Item[],
  getSize: (item: Item) => number,
  maxSize: number,
): Item[][] {
  let group: Item[] = [];
  let groupSize = 0;
  const groups = [group];
  for (const item of items) {
    const size = getSize(item);
    if (group.length > 0 && groupSize + size > maxSize) {
      group = [];
      groupSize = 0;
      groups.push(group);
    }
    group.push(item);
    groupSize += size;
  }
  return groups;
}
