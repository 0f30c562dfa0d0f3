from django.dispatch import Signal

# Sent with `site` inside the transaction that publishes a site.
site_published = Signal()
