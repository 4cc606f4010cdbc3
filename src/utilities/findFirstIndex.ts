/**
 * Returns the index of the first of `items` that `isMatch` accepts, or their count, by binary search.
 * Every item after a match must match too.
 */
export function findFirstIndex<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && isMatch(item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
