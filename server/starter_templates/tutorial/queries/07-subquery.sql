-- A query in brackets gives a value to the query around it.
SELECT name, diameter_km
FROM moons
WHERE diameter_km > (
  SELECT MIN(diameter_km) FROM planets
)

-- Try: moons larger than our Moon.
