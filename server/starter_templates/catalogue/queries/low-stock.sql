SELECT name, stock
FROM products
WHERE stock < 10
ORDER BY stock
