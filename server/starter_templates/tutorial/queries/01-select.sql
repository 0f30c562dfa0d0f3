-- SELECT reads columns from a table. Tap Run to see the result.
SELECT name, diameter_km
FROM planets

-- Try: write * instead of the names to get every column.
