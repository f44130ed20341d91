export function getOnlyItem<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined || items.length > 1) {
    throw new Error(`items has length ${items.length}, expected 1`);
  }
  return item;
}
