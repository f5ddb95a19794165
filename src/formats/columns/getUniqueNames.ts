/** Numbers the repetitions of a name (`code`, `code_2`), avoiding every other name in the list. */
export function getUniqueNames(names: readonly string[]): string[] {
  const reservedNames = new Set(names);
  return names.map((name, index) => {
    if (names.indexOf(name) === index) {
      return name;
    }
    let suffix = 2;
    while (reservedNames.has(`${name}_${suffix}`)) {
      suffix += 1;
    }
    reservedNames.add(`${name}_${suffix}`);
    return `${name}_${suffix}`;
  });
}
