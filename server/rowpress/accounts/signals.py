from django.dispatch import Signal

# Sent with `user` inside the deleting transaction, before the user's row is deleted.
account_deleting = Signal()
