import fc from 'fast-check';

/** Text that misleads a parser unless the parser respects the quotes around it. */
export const sqlFragments = fc.string({
  unit: fc.constantFrom(...`'"\`[](),;\\\na`, '--', '/*', '*/', ' ON ', ' WHERE ', ' DESC'),
});
