export function splitIntoChunks<T>(elements: readonly T[], chunkSize: number): T[][] {
  const chunks: T[][] = [];
  for (let index = 0; index < elements.length; index += chunkSize) {
    chunks.push(elements.slice(index, index + chunkSize));
  }
  return chunks;
}

export function groupByKey<T, Key>(
  elements: Iterable<T>,
  getKey: (element: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function hasDuplicates(elements: readonly unknown[]): boolean {
  return new Set(elements).size !== elements.length;
}
