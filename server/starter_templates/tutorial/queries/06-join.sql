-- JOIN pairs rows of two tables. Each moon has the id of its planet.
SELECT m.name AS moon, p.name AS planet
FROM planets p
JOIN moons m ON m.planet_id = p.id

-- Try: LEFT JOIN also keeps the planets that have no moon.
