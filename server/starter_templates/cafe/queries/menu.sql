SELECT d.name, d.description, d.price, d.photo, d.tags,
  (SELECT currency_symbol FROM cafe) AS symbol,
  -- Only the first dish of a category gets a heading.
  CASE WHEN d.id = (
    SELECT MIN(id) FROM dishes
    WHERE category_id = c.id AND is_available
  ) THEN c.label END AS heading
FROM dishes d
JOIN categories c ON c.id = d.category_id
WHERE d.is_available
ORDER BY c.id, d.id
