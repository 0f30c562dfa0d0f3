<meta name="color-scheme" content="dark">
