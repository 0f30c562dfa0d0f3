SELECT days, hours
FROM opening_hours
