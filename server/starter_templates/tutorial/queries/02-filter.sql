-- WHERE keeps the rows that match. Text goes in single quotes.
SELECT name, diameter_km
FROM planets
WHERE kind = 'rocky'
  AND diameter_km > 10000

-- Try: WHERE name LIKE 'M%'
