-- Every name is invented. The pseudorandom numbers are seeded, so each build has the same rows.
PRAGMA foreign_keys = ON;
BEGIN;

CREATE TEMP TABLE random_numbers (id INTEGER PRIMARY KEY, a INTEGER, b INTEGER, c INTEGER);
WITH RECURSIVE generator (id, a, b, c) AS (
  VALUES (1, 20270108, 8675309, 31415926)
  UNION ALL
  SELECT id + 1, a * 48271 % 2147483647, b * 16807 % 2147483647, c * 69621 % 2147483647
  FROM generator WHERE id < 24000
)
INSERT INTO random_numbers SELECT * FROM generator;

CREATE TEMP TABLE colors (id INTEGER PRIMARY KEY, name TEXT, png BLOB);
INSERT INTO colors VALUES
  (0, 'moss', x'89504e470d0a1a0a0000000d494844520000004000000040010300000090a7e39d00000003504c54455b7f4f8957c5b30000000f4944415478da63601805a3807c000002400001e04d1d440000000049454e44ae426082'),
  (1, 'ember', x'89504e470d0a1a0a0000000d494844520000004000000040010300000090a7e39d00000003504c5445d9622bde55c3000000000f4944415478da63601805a3807c000002400001e04d1d440000000049454e44ae426082'),
  (2, 'glacier', x'89504e470d0a1a0a0000000d494844520000004000000040010300000090a7e39d00000003504c54455fa8d3b99ee1d80000000f4944415478da63601805a3807c000002400001e04d1d440000000049454e44ae426082'),
  (3, 'slate', x'89504e470d0a1a0a0000000d494844520000004000000040010300000090a7e39d00000003504c54454a55685ed275b70000000f4944415478da63601805a3807c000002400001e04d1d440000000049454e44ae426082');

CREATE TEMP TABLE regions (id INTEGER PRIMARY KEY, country TEXT, cities JSON, first_names JSON, last_names JSON);
INSERT INTO regions VALUES
  (0, 'United States', '["Denver","Portland","Austin"]', '["Avery","Miles","Harper","Eli","June"]', '["Brooks","Calloway","Reyes","O''Neil","Whitaker"]'),
  (1, 'Germany', '["Köln","München","Leipzig"]', '["Lena","Jonas","Greta","Jörg","Mia"]', '["Keller","Brandt","Weiß","Vogel","Krüger"]'),
  (2, 'Japan', '["京都","札幌","福岡"]', '["Aoi","Haruto","Mei","Ren","Yui"]', '["Mori","Ishida","Kondo","Hara","Ueno"]'),
  (3, 'France', '["Lyon","Nantes","Annecy"]', '["Zoé","Léo","Inès","Hugo","Maëlle"]', '["Marchand","Lefèvre","Roux","Perrin","Noël"]'),
  (4, 'Brazil', '["São Paulo","Curitiba","Recife"]', '["Luísa","João","Bia","Caio","Lara"]', '["Araújo","Moraes","Teixeira","Lima","Rocha"]'),
  (5, 'Spain', '["Málaga","Bilbao","Girona"]', '["Lucía","Iñigo","Nuria","Mateo","Alba"]', '["Muñoz","Vidal","Serrano","Ortega","Peña"]'),
  (6, 'Canada', '["Montréal","Calgary","Halifax"]', '["Nora","Félix","Quinn","Owen","Élise"]', '["Fraser","Gagnon","Sutton","Leduc","Marsh"]'),
  (7, 'India', '["Pune","Kochi","Jaipur"]', '["Anika","Rohan","Meera","Kabir","Tara"]', '["Nair","Joshi","Bose","Menon","Sethi"]');

INSERT INTO categories VALUES
  (1, 'Camping', NULL), (2, 'Clothing', NULL), (3, 'Hiking', NULL), (4, 'Shelter', 1), (5, 'Sleeping', 1),
  (6, 'Cooking', 1), (7, 'Jackets', 2), (8, 'Base layers', 2), (9, 'Footwear', 2), (10, 'Packs', 3),
  (11, 'Navigation', 3), (12, 'Lighting', 3);

INSERT INTO suppliers VALUES
  (1, 'Alder Ridge Works', 'Canada', 12, 'https://alder-ridge.example'),
  (2, 'Nordlys Tekstil', 'Norway', 21, 'https://nordlys.example'),
  (3, 'Kestrel Forge', 'United States', 7, NULL),
  (4, 'Atelier Cime', 'France', 14, 'https://cime.example'),
  (5, 'Yamabiko Gear', 'Japan', 28, 'https://yamabiko.example'),
  (6, 'Talweg Manufaktur', 'Germany', 10, NULL);

WITH
  product_types (name, category_id, base_price, weight_grams) AS (VALUES
    ('Tent', 4, 240, 1800), ('Tarp', 4, 70, 480), ('Sleeping Bag', 5, 160, 950), ('Hammock', 5, 55, 420),
    ('Stove', 6, 45, 110), ('Kettle', 6, 24, 160), ('Mug', 6, 9, 70), ('Rain Shell', 7, 130, 310),
    ('Down Jacket', 7, 190, 390), ('Merino Shirt', 8, 48, 170), ('Socks', 8, 12, 60), ('Boots', 9, 140, 1100),
    ('Daypack', 10, 60, 560), ('Dry Bag', 10, 16, 90), ('Compass', 11, 22, 40), ('Headlamp', 12, 32, 85)
  ),
  product_lines (name) AS (VALUES ('Summit'), ('Fjord'), ('Canyon'), ('Tundra'), ('Meadow'), ('Drift'), ('Cairn'), ('Aspen')),
  combinations AS (
    SELECT row_number() OVER (ORDER BY product_lines.name, category_id, product_types.name) AS id,
      product_lines.name || ' ' || product_types.name AS name, category_id, base_price, weight_grams
    FROM product_lines, product_types
  )
INSERT INTO products
SELECT combinations.id, combinations.name, round(base_price + a % (base_price / 2) + 0.95, 2),
  printf('%s-%04d', upper(substr(combinations.name, 1, 3)), combinations.id), category_id, nullif(b % 7, 0), c % 12 > 0,
  json_object('color', colors.name, 'weight_grams', weight_grams + b % 40, 'seasons', json(iif(c % 3, '["spring","summer"]', '["autumn","winter"]'))),
  colors.png
FROM combinations JOIN random_numbers USING (id) JOIN colors ON colors.id = a % 4;

INSERT INTO warehouses VALUES
  (1, 'Rotterdam', 'Netherlands', '2021-03-15'), (2, 'Reno', 'United States', '2022-09-01'), (3, 'Osaka', 'Japan', '2024-04-08');

INSERT INTO stock_levels
SELECT warehouses.id, products.id, max(0, a % 260 - 20), iif(b % 6, date('2026-10-01', (c % 90) || ' days'), NULL)
FROM warehouses, products JOIN random_numbers ON random_numbers.id = warehouses.id * 1000 + products.id
ORDER BY warehouses.id, products.id;

-- The smaller of two draws makes the first regions the largest markets.
INSERT INTO customers
SELECT random_numbers.id, (first_names ->> (a % 5)) || ' ' || (last_names ->> (c % 5)), country,
  printf('customer%d@example.com', random_numbers.id), iif(b % 3, printf('555-01%02d', c % 100), NULL),
  date('2023-01-01', (random_numbers.id * 9 / 10) || ' days'),
  iif(c % 4, json_object('newsletter', json(iif(a % 3, 'true', 'false')), 'units', iif(regions.id, 'metric', 'imperial')), NULL)
FROM random_numbers JOIN regions ON regions.id = min(a % 8, b % 9)
WHERE random_numbers.id <= 800;

INSERT INTO addresses
SELECT random_numbers.id, (1 + a % 180) || ' ' || ('["Larch Lane","Harbor Road","Mill Street","Orchard Way","Station Square"]' ->> (b % 5)),
  cities ->> (c % 3), iif(a % 15, printf('%05d', b % 60000), NULL), random_numbers.id <= 800, customers.id
FROM random_numbers
JOIN customers ON customers.id = iif(random_numbers.id <= 800, random_numbers.id, 1 + c % 800)
JOIN regions USING (country)
WHERE random_numbers.id <= 960;

INSERT INTO orders (id, status, coupon, customer_id, created_at, shipping)
SELECT id, '["shipped","paid","shipped","pending","shipped","paid","shipped","refunded","shipped","paid"]' ->> (a % 10),
  '["WELCOME","WINTER10","VIP"]' ->> (b % 10), 1 + c % 800,
  datetime('2025-01-01', (CAST(pow(id, 0.8) * 71400 AS INTEGER) + a % 9000) || ' seconds'),
  iif(a % 10 = 3, NULL, json_object('carrier', '["post","courier","freight"]' ->> (c % 3), 'days', 1 + b % 7))
FROM random_numbers WHERE id <= 4800;

INSERT INTO order_items
SELECT orders.id, line_numbers.value, products.id, 1 + (b % 5 = 0) + (b % 7 = 0), products.price
FROM orders, json_each('[1,2,3,4]') AS line_numbers
JOIN random_numbers ON random_numbers.id = orders.id * 4 + line_numbers.value
JOIN products ON products.id = 1 + a % 128
WHERE line_numbers.value <= 1 + (orders.id + orders.customer_id) % 4;

UPDATE orders SET total = (SELECT round(sum(quantity * unit_price), 2) FROM order_items WHERE order_id = orders.id);

INSERT INTO payments (method, amount, order_id, paid_at)
SELECT '["card","card","wallet","transfer"]' ->> (b % 4), total, id, datetime(created_at, (30 + c % 900) || ' seconds')
FROM orders JOIN random_numbers USING (id) WHERE status <> 'pending' ORDER BY id;

WITH opinions (id, rating, comment) AS (VALUES
  (0, 5, 'Survived a week of rain.'), (1, 4, 'Light, and packs down small.'), (2, 5, '軽くて丈夫です。'),
  (3, 3, 'Good, but the color is darker than pictured.'), (4, 4, NULL), (5, 5, 'Très bonne qualité, je recommande.'),
  (6, 2, 'Arrived late.' || char(10) || 'Support was helpful, though.'), (7, 5, NULL), (8, 4, 'Hält, was es verspricht.')
)
INSERT INTO reviews
SELECT random_numbers.id, rating, comment, 1 + b % 128, iif(c % 11, 1 + c % 800, NULL), date('2025-02-01', random_numbers.id || ' days')
FROM random_numbers JOIN opinions ON opinions.id = a % 9 WHERE random_numbers.id <= 640;

COMMIT;
ANALYZE main;
VACUUM;
