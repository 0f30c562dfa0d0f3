-- A script runs statements in order. This one cleans up after itself.
INSERT INTO sightings (object)
VALUES ('Unknown');

UPDATE sightings SET object = 'Comet'
WHERE object = 'Unknown';

DELETE FROM sightings
WHERE object = 'Comet';

SELECT * FROM sightings;

-- Try: remove the DELETE.
