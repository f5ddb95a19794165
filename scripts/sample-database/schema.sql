-- An invented outdoor equipment shop.

CREATE TABLE categories (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  parent_id INTEGER REFERENCES categories (id)
);

CREATE TABLE suppliers (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  country TEXT NOT NULL,
  lead_time_days INTEGER NOT NULL DEFAULT 14,
  website TEXT
);

CREATE TABLE products (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  price DECIMAL(10,2) NOT NULL CHECK (price >= 0),
  sku TEXT NOT NULL UNIQUE,
  category_id INTEGER NOT NULL REFERENCES categories (id),
  supplier_id INTEGER REFERENCES suppliers (id) ON DELETE SET NULL,
  is_active BOOLEAN NOT NULL DEFAULT 1,
  attributes JSON,
  swatch BLOB
);

CREATE TABLE warehouses (
  id INTEGER PRIMARY KEY,
  city TEXT NOT NULL,
  country TEXT NOT NULL,
  opened_on DATE NOT NULL
);

CREATE TABLE stock_levels (
  warehouse_id INTEGER NOT NULL REFERENCES warehouses (id),
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  quantity INTEGER NOT NULL DEFAULT 0 CHECK (quantity >= 0),
  counted_on DATE,
  PRIMARY KEY (warehouse_id, product_id)
);

CREATE TABLE customers (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  country TEXT,
  email TEXT NOT NULL,
  phone TEXT,
  signed_up_on DATE NOT NULL DEFAULT CURRENT_DATE,
  preferences JSON
);

CREATE TABLE addresses (
  id INTEGER PRIMARY KEY,
  street TEXT NOT NULL,
  city TEXT NOT NULL,
  postal_code TEXT,
  is_default BOOLEAN NOT NULL DEFAULT 0,
  customer_id INTEGER NOT NULL REFERENCES customers (id) ON DELETE CASCADE
);

CREATE TABLE orders (
  id INTEGER PRIMARY KEY,
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'shipped', 'refunded')),
  total DECIMAL(10,2) NOT NULL DEFAULT 0,
  coupon TEXT,
  customer_id INTEGER NOT NULL REFERENCES customers (id) ON DELETE RESTRICT,
  created_at DATETIME NOT NULL DEFAULT CURRENT_TIMESTAMP,
  shipping JSON
);

CREATE TABLE order_items (
  order_id INTEGER NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
  line_number INTEGER NOT NULL,
  product_id INTEGER NOT NULL REFERENCES products (id),
  quantity INTEGER NOT NULL DEFAULT 1 CHECK (quantity > 0),
  unit_price DECIMAL(10,2) NOT NULL,
  PRIMARY KEY (order_id, line_number)
) WITHOUT ROWID;

CREATE TABLE payments (
  id INTEGER PRIMARY KEY,
  method TEXT NOT NULL,
  amount DECIMAL(10,2) NOT NULL,
  order_id INTEGER NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
  paid_at DATETIME NOT NULL
);

CREATE TABLE reviews (
  id INTEGER PRIMARY KEY,
  rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
  comment TEXT,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  customer_id INTEGER REFERENCES customers (id) ON DELETE SET NULL,
  written_on DATE NOT NULL DEFAULT CURRENT_DATE
);

CREATE UNIQUE INDEX customers_email ON customers (lower(email));
CREATE INDEX addresses_customer ON addresses (customer_id);
CREATE INDEX products_category ON products (category_id);
CREATE INDEX orders_customer ON orders (customer_id, created_at DESC);
CREATE INDEX orders_pending ON orders (created_at) WHERE status = 'pending';
CREATE INDEX order_items_product ON order_items (product_id);
CREATE INDEX payments_order ON payments (order_id);
CREATE INDEX reviews_product ON reviews (product_id);

CREATE TRIGGER mark_order_paid AFTER INSERT ON payments
BEGIN
  UPDATE orders SET status = 'paid' WHERE id = new.order_id AND status = 'pending';
END;

CREATE VIEW monthly_revenue AS
SELECT strftime('%Y-%m', created_at) AS month, count(*) AS order_count, round(sum(total), 2) AS revenue
FROM orders
WHERE status IN ('paid', 'shipped')
GROUP BY month;

CREATE VIEW open_orders AS
SELECT orders.id, orders.status, orders.total, customers.name AS customer, orders.created_at
FROM orders
JOIN customers ON customers.id = orders.customer_id
WHERE orders.status IN ('pending', 'paid');
