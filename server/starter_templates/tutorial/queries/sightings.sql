-- Lesson 6 in the Components tab prints this number.
SELECT COUNT(*) AS total
FROM sightings
