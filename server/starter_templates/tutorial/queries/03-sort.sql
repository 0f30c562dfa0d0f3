-- ORDER BY sorts, DESC reverses, and LIMIT keeps the first rows.
SELECT name, diameter_km
FROM moons
ORDER BY diameter_km DESC
LIMIT 3

-- Try: find the two smallest moons.
