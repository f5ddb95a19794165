const FIRST_NAMES = [
  'Amélie',
  'Jonas',
  'Sofía',
  'Haruto',
  'Olivia',
  'Mateus',
  'Ingrid',
  'Kwame',
  'Priya',
  'Luca',
  'Nadia',
];
const LAST_NAMES = [
  'Marchand',
  'Keller',
  'Navarro',
  'Mori',
  'Hart',
  'Lima',
  'Berg',
  'Mensah',
  'Rao',
  'Conti',
  'Novak',
  'Walsh',
];
const COUNTRIES = ['France', 'Germany', 'Spain', 'Japan', 'Canada', 'Brazil', null];
const PRODUCT_NAMES = ['Kettle', 'Grinder', 'Teapot', 'Carafe', 'Scale', 'Mug'];
const FINISHES = ['Copper', 'Slate', 'Walnut', 'Ivory', 'Steel'];
const ORDER_STATUSES = ['delivered', 'shipped', 'delivered', 'paid', 'pending', 'delivered', 'refunded'];
const HOUR_MS = 3_600_000;

function getCyclicItem<Item>(items: Item[], id: number): Item {
  return items[(id - 1) % items.length] as Item;
}

function createRows<Row>(rowCount: number, createRow: (id: number) => Row): Row[] {
  return Array.from({ length: rowCount }, (_, index) => createRow(index + 1));
}

function formatTimestamp(hourOffset: number): string {
  return new Date(Date.UTC(2025, 0, 6, 9) + hourOffset * HOUR_MS).toISOString().slice(0, 19).replace('T', ' ');
}

export const CUSTOMERS = createRows(120, (id) => ({
  id,
  name: `${getCyclicItem(FIRST_NAMES, id)} ${getCyclicItem(LAST_NAMES, id)}`,
  email: `${getCyclicItem(LAST_NAMES, id).toLowerCase()}${id}@example.com`,
  country: getCyclicItem(COUNTRIES, id),
  created_at: formatTimestamp(id * -31.7),
}));

export const PRODUCTS = createRows(30, (id) => ({
  id,
  name: `${getCyclicItem(FINISHES, id)} ${getCyclicItem(PRODUCT_NAMES, id)}`,
  price: `${12 + ((id * 17) % 90)}.50`,
  attributes: JSON.stringify({ finish: getCyclicItem(FINISHES, id), weight_grams: 200 + id * 35 }),
}));

export const ORDERS = createRows(400, (id) => ({
  id,
  customer_id: getCyclicItem(CUSTOMERS, id * 7).id,
  status: getCyclicItem(ORDER_STATUSES, id),
  total: `${25 + ((id * 37) % 400)}.90`,
  placed_at: formatTimestamp(id * 19.3),
}));

export const ORDER_ITEMS = createRows(800, (id) => ({
  order_id: Math.ceil(id / 2),
  product_id: getCyclicItem(PRODUCTS, id * 7).id,
  quantity: 1 + (id % 3),
}));
