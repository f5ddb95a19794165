import { Decimal128, Long, ObjectId } from 'mongodb';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';

export const FIRST_CHECKOUT_ID = '677e4a1c9f1b2c0012ab0000';

const CHECKOUT_COUNT = 250;
const STEPS = ['paid', 'paid', 'shipping', 'cart', 'paid'];

/** Has the collections `checkouts` and `refunds`, which is empty, and the view `paid_checkouts`. */
export async function createCheckoutDatabase(): Promise<TestDatabase<'mongodb'>> {
  const database = await createTestDatabase('mongodb');
  const checkouts = database.admin.collection('checkouts');
  await checkouts.insertMany(
    Array.from({ length: CHECKOUT_COUNT }, (_, index) => ({
      _id: new ObjectId(FIRST_CHECKOUT_ID.slice(0, -4) + index.toString(16).padStart(4, '0')),
      step: STEPS[index % STEPS.length],
      amount: new Decimal128(`${129 + index * 7}.${index % 10}0`),
      at: new Date(Date.UTC(2027, 0, 8, 9, 40, 17) - index * 119_000),
      visitor: Long.fromBigInt(9007199254740993n + BigInt(index)),
      device: { os: index % 2 === 0 ? 'android' : 'ios', build: index % 8 === 7 ? 'beta' : 4120 },
      items: Array.from({ length: 3 - (index % 3) }, (_item, itemIndex) => ({ sku: `A-${itemIndex}`, quantity: 1 })),
      ...(index % 4 === 1 && { coupon: 'WINTER10' }),
    })),
  );
  await checkouts.createIndex({ step: 1, at: -1 });
  await database.admin.createCollection('refunds');
  await database.admin.createCollection('paid_checkouts', {
    viewOn: 'checkouts',
    pipeline: [{ $match: { step: 'paid' } }],
  });
  return database;
}
