<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ title }}</title>
    <style>
      body {
        max-width: 32rem;
        margin: 20vh auto 0;
        padding: 0 1.5rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <h1>{{ title }}</h1>
    {% for message in messages %}
    <p>{{ message }}</p>
    {% endfor %}
  </body>
</html>
