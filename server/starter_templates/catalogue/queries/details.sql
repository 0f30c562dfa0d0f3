-- The first row of the table shop holds the site's name and contact details.
SELECT name, headline, introduction, email
FROM shop
LIMIT 1
