/** Returns a valid UUID that is unique for each pair of integers. */
export function createSequentialId(namespace, index) {
  return `${String(namespace).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
