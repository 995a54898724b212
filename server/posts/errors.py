from common.errors import ConflictError, ValidationFailedError
from posts.constants import MAX_PHOTOS_PER_POST, MAX_RENEWED_ALERT_LIFETIME_DAYS


class InvalidFieldError(ValidationFailedError):
    def __init__(self, field_path: str, error_code: str, reason: str) -> None:
        super().__init__(f"{field_path} {reason}.", fields={field_path: [error_code]})


class PostNotEditableError(ConflictError):
    code = "post_not_editable"
    message = "Only a scheduled or active post can be changed."


class PostNotActiveError(ConflictError):
    code = "post_not_active"
    message = "The operation requires an active post."


class WrongPostKindError(ValidationFailedError):
    code = "wrong_post_kind"

    def __init__(self, expected_kind: str) -> None:
        super().__init__(f"The operation requires a post of kind {expected_kind}.")


class PhotoLimitError(ValidationFailedError):
    code = "photo_limit_reached"
    message = f"A post holds at most {MAX_PHOTOS_PER_POST} photos."


class AlertResolvedError(ConflictError):
    code = "alert_resolved"
    message = "A resolved alert takes no more votes."


class AlertNotRenewableError(ConflictError):
    code = "alert_not_renewable"
    message = (
        "Only an unresolved lost_pet or lost_item alert can be renewed, "
        f"for up to {MAX_RENEWED_ALERT_LIFETIME_DAYS} days."
    )
