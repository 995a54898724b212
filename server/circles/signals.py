from django.dispatch import Signal

# Argument: circle. Sent inside the transaction, while the circle and its memberships still exist.
circle_deleting = Signal()
