-- The lessons in the Components tab get their rows from this query.
SELECT name, kind, has_rings, colour,
  diameter_km.toLocaleString() AS diameter,
  100 * diameter_km / (
    SELECT MAX(diameter_km) FROM planets
  ) AS percent
FROM planets
