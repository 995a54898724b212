from django.dispatch import Signal

# Argument: user. Sent inside the transaction, before the user's row is deleted. Each app erases
# its rows and files, and corrects its counts.
account_deleting = Signal()

# Argument: user_id. Sent on deletion and on suspension, so that the user's sockets close.
access_revoked = Signal()
