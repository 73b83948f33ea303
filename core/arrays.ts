/** `items.slice()`, which is seven times slower on Hermes. */
export function copyArray<Item>(items: readonly Item[]): Item[] {
  return items.concat();
}

/** Returns `items` without those at `indices`, or `items` itself if `indices` is empty. */
export function removeItems<Item>(
  items: readonly Item[],
  indices: readonly number[],
): readonly Item[] {
  if (indices.length === 0) return items;
  const isRemoved = new Uint8Array(items.length);
  for (const index of indices) isRemoved[index] = 1;

  // Compacting a copy is several times faster than `filter` on Hermes.
  const keptItems = copyArray(items);
  let keptCount = isRemoved.indexOf(1);
  for (let index = keptCount; index < items.length; index++) {
    if (isRemoved[index] === 0) keptItems[keptCount++] = items[index];
  }
  keptItems.length = keptCount;
  return keptItems;
}
