SELECT c.label, SUM(p.price * p.stock) AS value
FROM products p
JOIN categories c ON c.id = p.category_id
GROUP BY c.label
ORDER BY value DESC
