from typing import IO, Any

from django.db import transaction
from PIL import ImageOps

from accounts.models import User
from common.files import delete_files_on_commit, save_jpeg
from common.images import decode_image, encode_jpeg

AVATAR_DIRECTORY = "avatars"
AVATAR_EDGE_PX = 320
# Leaves the short edge at least AVATAR_EDGE_PX long, up to an aspect ratio of 3:1.
AVATAR_DECODE_EDGE_PX = 3 * AVATAR_EDGE_PX


def update_profile(*, user: User, changes: dict[str, Any]) -> None:
    """Writes only the fields in `changes`, so concurrent updates of other fields survive."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())


def set_avatar(*, user: User, file: IO[bytes]) -> None:
    image = decode_image(file, max_edge_px=AVATAR_DECODE_EDGE_PX)
    content = encode_jpeg(ImageOps.fit(image, (AVATAR_EDGE_PX, AVATAR_EDGE_PX)))
    replace_avatar(user=user, avatar=save_jpeg(directory=AVATAR_DIRECTORY, content=content))


@transaction.atomic
def replace_avatar(*, user: User, avatar: str) -> None:
    # Read under a lock, so that concurrent uploads leave no unreferenced file.
    locked_users = User.objects.select_for_update(no_key=True).filter(id=user.id)
    delete_files_on_commit(locked_users.values_list("avatar", flat=True))
    update_profile(user=user, changes={"avatar": avatar})
