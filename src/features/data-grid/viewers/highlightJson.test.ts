import fc from 'fast-check';
import { highlightJson } from './highlightJson';

test('highlighting keeps any start of any JSON text', () => {
  const property = fc.property(fc.json(), fc.nat(60), (json, length) => {
    const text = json.slice(0, length);

    expect(
      highlightJson(text)
        .map((span) => span.text)
        .join(''),
    ).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});
