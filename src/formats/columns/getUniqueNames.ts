/** Numbers the repetitions of a name (`code`, `code_2`), avoiding every other name in the list. */
export function getUniqueNames(names: readonly string[]): string[] {
  const reservedNames = new Set(names);
  const lastSuffixesByName = new Map<string, number>();
  return names.map((name) => {
    let suffix = (lastSuffixesByName.get(name) ?? 0) + 1;
    while (suffix > 1 && reservedNames.has(`${name}_${suffix}`)) {
      suffix += 1;
    }
    lastSuffixesByName.set(name, suffix);
    return suffix === 1 ? name : `${name}_${suffix}`;
  });
}
