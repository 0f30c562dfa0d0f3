-- GROUP BY makes one row per kind. COUNT, SUM, AVG, MIN and MAX sum up each group. AS names the result.
SELECT kind, COUNT(*) AS planet_count
FROM planets
GROUP BY kind

-- Try: show the result as a chart.
