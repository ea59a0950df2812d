/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Works a value out once for each object, and forgets it with the object. */
export function weakMemo<Key extends object, Value>(derive: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!values.has(key)) values.set(key, derive(key));
    return values.get(key) as Value;
  };
}
