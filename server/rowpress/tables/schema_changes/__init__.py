"""Changes and deletes tables, and previews the effect of either."""
