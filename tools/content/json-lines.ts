/** Compact JSON with one entry a line, so that a change to the content makes a small diff. */
export function stringifyList(entries: readonly unknown[]): string {
  return `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]`;
}

export function stringifyLists<T extends Record<keyof T, unknown[]>>(lists: T): string {
  const fields = Object.entries<unknown[]>(lists).map(([name, list]) => `"${name}":${stringifyList(list)}`);
  return `{${fields.join(',\n')}}`;
}
