-- Values have JavaScript's methods. toYears is a custom function: find it under Functions in Queries.
SELECT name.toUpperCase() AS planet,
  toYears(orbit_days) AS orbit_years
FROM planets

-- Try: Math.round(diameter_km * Math.PI)
