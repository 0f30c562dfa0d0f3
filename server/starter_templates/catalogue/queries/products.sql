SELECT p.name, p.sku, p.description, p.price, p.photo,
  c.label AS category,
  p.stock <= 0 AS is_sold_out,
  (SELECT currency_symbol FROM shop) AS symbol
FROM products p
JOIN categories c ON c.id = p.category_id
ORDER BY c.id, p.sku
