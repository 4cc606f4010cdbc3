/** `Object.keys` for an object literal that has no keys beyond those of its type. */
export function getKeys<Key extends string>(object: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(object) as Key[];
}
