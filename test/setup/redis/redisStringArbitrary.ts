import fc from 'fast-check';
import { createRedisString } from '../../../src/engines/redis/redisStrings';

/** Text made of the characters that quoting and escaping treat specially. */
export const syntaxTextArbitrary = fc.string({ unit: fc.constantFrom(...'"\'\\ \n\r\t\0xfn0é😀\u00a0\ufeff') });

export const redisStringArbitrary = fc.oneof(
  syntaxTextArbitrary,
  fc.string({ unit: 'binary' }),
  fc.uint8Array().map(createRedisString),
);
