import { type Db, Decimal128 } from 'mongodb';
import type { RedisAdmin } from '../admin/connectRedisAdmin';
import type { SqlAdmin } from '../admin/SqlAdmin';
import type { TestDatabase } from '../createTestDatabase';
import { CUSTOMERS, ORDER_ITEMS, ORDERS, PRODUCTS } from './shopData';

const SCHEMA_STATEMENTS = [
  `CREATE TABLE customers (id INTEGER PRIMARY KEY, name VARCHAR(80) NOT NULL, email VARCHAR(120) NOT NULL UNIQUE,
    country VARCHAR(40), created_at TIMESTAMP NOT NULL DEFAULT CURRENT_TIMESTAMP)`,
  `CREATE TABLE products (id INTEGER PRIMARY KEY, name VARCHAR(80) NOT NULL, price DECIMAL(8, 2) NOT NULL,
    attributes JSON)`,
  `CREATE TABLE orders (id INTEGER PRIMARY KEY, customer_id INTEGER NOT NULL,
    status VARCHAR(16) NOT NULL DEFAULT 'pending', total DECIMAL(10, 2) NOT NULL, placed_at TIMESTAMP NOT NULL,
    FOREIGN KEY (customer_id) REFERENCES customers (id))`,
  `CREATE TABLE order_items (order_id INTEGER, product_id INTEGER, quantity INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (order_id, product_id),
    FOREIGN KEY (order_id) REFERENCES orders (id), FOREIGN KEY (product_id) REFERENCES products (id))`,
  'CREATE INDEX orders_by_status ON orders (status, placed_at)',
  "CREATE VIEW open_orders AS SELECT id, customer_id, total FROM orders WHERE status IN ('pending', 'paid')",
];

type ShopRow = Record<string, string | number | null>;

function buildInsert(tableName: string, rows: ShopRow[]): string {
  const tuples = rows.map((row) => Object.values(row).map((value) => (value === null ? 'NULL' : `'${value}'`)));
  return `INSERT INTO ${tableName} VALUES ${tuples.map((literals) => `(${literals.join()})`).join()}`;
}

async function seedSqlShop({ runSql }: SqlAdmin): Promise<void> {
  await runSql(
    ...SCHEMA_STATEMENTS,
    buildInsert('customers', CUSTOMERS),
    buildInsert('products', PRODUCTS),
    buildInsert('orders', ORDERS),
    buildInsert('order_items', ORDER_ITEMS),
  );
}

async function seedMongodbShop(database: Db): Promise<void> {
  const documentsByCollection = {
    customers: CUSTOMERS.map((customer) => ({ ...customer, created_at: new Date(`${customer.created_at}Z`) })),
    products: PRODUCTS.map((product) => ({
      ...product,
      price: new Decimal128(product.price),
      attributes: JSON.parse(product.attributes),
    })),
    orders: ORDERS.map((order) => ({
      ...order,
      total: new Decimal128(order.total),
      placed_at: new Date(`${order.placed_at}Z`),
      items: ORDER_ITEMS.filter((item) => item.order_id === order.id).map(({ order_id, ...item }) => item),
    })),
  };
  for (const [name, documents] of Object.entries(documentsByCollection)) {
    await database.collection(name).insertMany(documents);
  }
  await database.collection('customers').createIndex({ email: 1 }, { unique: true });
}

async function seedRedisShop({ runCommand }: RedisAdmin): Promise<void> {
  for (const { id, name, email } of CUSTOMERS.slice(0, 20)) {
    await runCommand('HSET', `customer:${id}`, 'name', name, 'email', email);
    await runCommand('SET', `session:${id}`, JSON.stringify({ customer_id: id, theme: 'dark' }), 'EX', 86_400 * id);
    await runCommand('SADD', 'newsletter:subscribers', email);
  }
  for (const { name, price } of PRODUCTS) await runCommand('ZADD', 'products:by-price', price, name);
  for (const { id, status } of ORDERS.slice(0, 30)) {
    await runCommand('RPUSH', 'queue:invoices', `order:${id}`);
    await runCommand('XADD', 'events:orders', '*', 'order_id', id, 'status', status);
  }
}

/** Fills an empty database with a small invented shop: customers, products and orders. */
export function seedShop(database: TestDatabase): Promise<void> {
  switch (database.engine) {
    case 'mongodb':
      return seedMongodbShop(database.admin);
    case 'redis':
      return seedRedisShop(database);
    default:
      return seedSqlShop(database);
  }
}
