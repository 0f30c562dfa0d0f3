SELECT arrival, name, guests, status, email, note
FROM bookings
WHERE arrival >= CURRENT_TIMESTAMP
  AND status <> 'declined'
ORDER BY arrival
