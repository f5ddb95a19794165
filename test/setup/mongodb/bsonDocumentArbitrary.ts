import fc from 'fast-check';
import { Binary, BSONRegExp, Decimal128, Double, Int32, Long, MaxKey, ObjectId, Timestamp } from 'mongodb';

const AMBIGUOUS_NAMES = ['', '0', '7', 'a.b', '__proto__', '$oid', '$$oid', '$date', '$numberInt', '$code', '$scope'];

const fieldName = fc.oneof(fc.constantFrom(...AMBIGUOUS_NAMES), fc.string({ unit: 'grapheme', maxLength: 4 }));

const scalar = fc.oneof(
  fc.constantFrom(null, true, false, new MaxKey()),
  fc.string({ unit: 'binary' }),
  fc.integer().map((value) => new Int32(value)),
  fc.integer().map((value) => new Double(value)),
  fc.double().map((value) => new Double(value)),
  fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n).map((value) => Long.fromBigInt(value)),
  fc
    .tuple(fc.bigInt(-(10n ** 33n), 10n ** 33n), fc.integer({ min: -6176, max: 6111 }))
    .map(([digits, exponent]) => new Decimal128(`${digits}E${exponent}`)),
  fc.date({ noInvalidDate: true }),
  fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
  fc.uint8Array({ minLength: 12, maxLength: 12 }).map((bytes) => new ObjectId(bytes)),
  fc
    .tuple(fc.uint8Array({ minLength: 15, maxLength: 16 }), fc.constantFrom(0, 2, 3, 4, 128))
    .map(([bytes, subtype]) => new Binary(bytes, subtype)),
  fc.string().map((pattern) => new BSONRegExp(pattern, 'im')),
  fc.record({ t: fc.nat(), i: fc.nat() }).map((parts) => new Timestamp(parts)),
);

/** Nested documents for the official client. They are Maps, which keep the order of integer-like names. */
export const bsonDocumentArbitrary = fc.letrec<{ value: unknown; document: Map<string, unknown> }>((getArbitrary) => ({
  value: fc.oneof({ maxDepth: 3 }, scalar, fc.array(getArbitrary('value'), { maxLength: 4 }), getArbitrary('document')),
  document: fc.array(fc.tuple(fieldName, getArbitrary('value')), { maxLength: 6 }).map((fields) => new Map(fields)),
})).document;
