/** Compares the items of both arrays by identity, in order. */
export function haveSameItems<Item>(items: readonly Item[], otherItems: readonly Item[]): boolean {
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}
