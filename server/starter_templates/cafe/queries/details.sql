-- The first row of the table cafe holds the site's name and contact details.
SELECT name, headline, introduction, address, phone, email
FROM cafe
LIMIT 1
