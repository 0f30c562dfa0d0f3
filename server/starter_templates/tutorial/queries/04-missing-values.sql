-- NULL means "no value". It equals nothing, so test it with IS NULL.
SELECT name, discovered
FROM moons
WHERE discovered IS NULL

-- Try: = NULL finds no row at all.
