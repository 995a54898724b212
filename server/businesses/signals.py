from django.dispatch import Signal

# A moderator hid or restored a business. Sent inside the transaction, with `business_id`.
business_visibility_changed = Signal()
