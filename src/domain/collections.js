/** Returns a Map from each key to its items, in input order. Hermes lacks `Map.groupBy`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/**
 * Returns a copy of `items` in ascending key order. `getKey` runs once per item; the sort is
 * stable.
 */
export function sortBy(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns one record per id: the last one, at the index of the first. */
export function deduplicateById(records) {
  return [...indexById(records).values()];
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

export function hasEqualFields(firstRecord, secondRecord, fieldNames) {
  return fieldNames.every((fieldName) => firstRecord[fieldName] === secondRecord[fieldName]);
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

export function replaceAtIndex(items, replacedIndex, replacement) {
  return items.map((item, index) => (index === replacedIndex ? replacement : item));
}
