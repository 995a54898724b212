from django.dispatch import Signal

# Arguments: circle_id, user_id. Sent inside the transaction, after the membership row is created.
member_joined = Signal()

# Arguments: circle_id, user_id. Sent inside the transaction, after the membership row is deleted
# because the user left or the admin removed them.
member_removed = Signal()

# Argument: circle. Sent inside the transaction, while the circle and its memberships still exist.
circle_deleting = Signal()
