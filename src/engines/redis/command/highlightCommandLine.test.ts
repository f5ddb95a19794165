import fc from 'fast-check';
import { syntaxTextArbitrary } from '../../../../test/setup/redis/redisStringArbitrary';
import { highlightCommandLine } from './highlightCommandLine';

test('highlighting keeps any text', () => {
  const property = fc.property(syntaxTextArbitrary, (text) => {
    const spanTexts = highlightCommandLine(text).map((span) => span.text);
    expect(spanTexts.join('')).toBe(text);
  });

  fc.assert(property, { seed: 8, numRuns: 1000 });
});
