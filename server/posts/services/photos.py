from datetime import timedelta
from typing import IO, NamedTuple
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from accounts.models import User
from common.errors import NotFoundError
from common.files import delete_files_on_commit, save_jpeg
from common.images import decode_image, encode_jpeg, resize_image
from posts.constants import (
    INITIAL_UPLOAD_PERIOD_MINUTES,
    MAX_PHOTOS_PER_POST,
    PHOTO_LONG_EDGE_PIXELS,
    THUMBNAIL_LONG_EDGE_PIXELS,
)
from posts.errors import PhotoLimitError
from posts.models import Photo, PhotoView, Post
from posts.selectors.access import get_visible_photo, get_visible_post
from posts.services.announcements import announce_change
from posts.services.editing import save_edit
from posts.services.locking import lock_editable_post, lock_visible_post, require_owner

PHOTO_DIRECTORY = "photos"
THUMBNAIL_DIRECTORY = "thumbnails"


class EncodedPhoto(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    image = decode_image(file, max_edge_px=PHOTO_LONG_EDGE_PIXELS)
    thumbnail = resize_image(image, max_edge_px=THUMBNAIL_LONG_EDGE_PIXELS)
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def add_photo(
    *,
    author: User,
    post_id: UUID,
    file: IO[bytes],
    is_cover: bool = False,
    alt_text: str = "",
    idempotency_key: str = "",
) -> Photo:
    """Store a resized copy of `file` without its metadata. The original is not kept."""
    # Decoding is slow, so it comes after a first access check but before the row lock.
    require_owner(author, get_visible_post(author, post_id))
    encoded = encode_photo(file)

    with transaction.atomic():
        post = lock_editable_post(author, post_id)
        photos = list(post.photos.all())
        for photo in photos:
            if idempotency_key and photo.idempotency_key == idempotency_key:
                return photo
        if len(photos) >= MAX_PHOTOS_PER_POST:
            raise PhotoLimitError
        photo = post.photos.create(
            file=save_jpeg(directory=PHOTO_DIRECTORY, content=encoded.content),
            thumbnail=save_jpeg(directory=THUMBNAIL_DIRECTORY, content=encoded.thumbnail_content),
            width=encoded.width,
            height=encoded.height,
            alt_text=alt_text,
            order=len(photos),
            idempotency_key=idempotency_key,
        )
        if is_cover or not photos:
            post.cover_photo_id = photo.id
        _save_upload(post)
    return photo


@transaction.atomic
def update_photo(
    *,
    author: User,
    post_id: UUID,
    photo_id: UUID,
    is_cover: bool = False,
    alt_text: str | None = None,
) -> Photo:
    post = lock_editable_post(author, post_id)
    photo = _get_post_photo(post, photo_id)
    previous_values = (post.cover_photo_id, photo.alt_text)
    if is_cover:
        post.cover_photo_id = photo.id
    if alt_text is not None:
        photo.alt_text = alt_text
    if (post.cover_photo_id, photo.alt_text) != previous_values:
        photo.save(update_fields=["alt_text"])
        save_edit(post)
    return photo


@transaction.atomic
def remove_photo(*, author: User, post_id: UUID, photo_id: UUID) -> None:
    post = lock_editable_post(author, post_id)
    photo = _get_post_photo(post, photo_id)
    erase_photos(post.photos.filter(id=photo.id))
    post.photos.filter(order__gt=photo.order).update(order=F("order") - 1)
    if post.cover_photo_id == photo.id:
        post.cover_photo_id = post.photos.order_by("order").values_list("id", flat=True).first()
    save_edit(post)


def erase_photos(photos: QuerySet[Photo]) -> None:
    names = photos.values_list("file", "thumbnail")
    delete_files_on_commit(name for photo_names in names for name in photo_names)
    photos.delete()


def copy_photos(*, source: Post, target: Post) -> None:
    """Give `target` its own files, so that deleting either post leaves the other intact."""
    # A lost file must not stop a weekly series.
    photos = [photo for photo in source.photos.order_by("order") if _has_files(photo)]
    for order, photo in enumerate(photos):
        copy = target.photos.create(
            file=_copy_file(photo.file, PHOTO_DIRECTORY),
            thumbnail=_copy_file(photo.thumbnail, THUMBNAIL_DIRECTORY),
            width=photo.width,
            height=photo.height,
            alt_text=photo.alt_text,
            order=order,
        )
        if order == 0 or photo.id == source.cover_photo_id:
            target.cover_photo_id = copy.id
    target.save(update_fields=["cover_photo_id"])


@transaction.atomic
def mark_photo_seen(*, viewer: User, photo_id: UUID) -> None:
    post = lock_visible_post(viewer, get_visible_photo(viewer, photo_id).post_id)
    PhotoView.objects.get_or_create(user=viewer, photo=_get_post_photo(post, photo_id))


def _save_upload(post: Post) -> None:
    if timezone.now() - post.publish_at > timedelta(minutes=INITIAL_UPLOAD_PERIOD_MINUTES):
        save_edit(post)
    else:
        post.save(update_fields=["cover_photo_id"])
        announce_change(post)


def _get_post_photo(post: Post, photo_id: UUID) -> Photo:
    try:
        return post.photos.get(id=photo_id)
    except Photo.DoesNotExist:
        raise NotFoundError(f"Post {post.id} has no photo {photo_id}.") from None


def _has_files(photo: Photo) -> bool:
    return default_storage.exists(photo.file) and default_storage.exists(photo.thumbnail)


def _copy_file(name: str, directory: str) -> str:
    with default_storage.open(name) as file:
        return save_jpeg(directory=directory, content=file.read())
