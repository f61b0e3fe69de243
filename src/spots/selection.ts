/** A copy of `selection` with `keys` added or removed. */
export function setSelected<Key>(
  selection: ReadonlySet<Key>,
  keys: readonly Key[],
  isSelected: boolean,
): ReadonlySet<Key> {
  const updatedSelection = new Set(selection);
  for (const key of keys) {
    if (isSelected) updatedSelection.add(key);
    else updatedSelection.delete(key);
  }
  return updatedSelection;
}
