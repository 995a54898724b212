from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, F, OuterRef

from common.errors import NotFoundError
from posts import schemas
from posts.expressions import EqualsAny
from posts.models import Photo, PhotoView
from posts.selectors.compiled_query import POST_IDS, VIEWER_ID, CompiledQuery, format_array
from posts.selectors.context import ReadContext


class _PhotoRow(NamedTuple):
    id: UUID
    post_id: UUID
    width: int
    height: int
    alt_text: str
    is_seen: bool


def build_photo_url(base_url: str, photo_id: UUID) -> str:
    return f"{base_url}/api/v1/photos/{photo_id}"


def build_thumbnail_url(photo_url: str) -> str:
    return f"{photo_url}/thumbnail"


def build_is_seen_expression(photo_id_field: str) -> Exists:
    return Exists(PhotoView.objects.filter(user_id=VIEWER_ID, photo_id=OuterRef(photo_id_field)))


def load_photos(context: ReadContext, post_ids: list[UUID]) -> dict[UUID, list[schemas.Photo]]:
    """Return the photos of posts that passed the access check, by post id, in upload order."""
    photos: dict[UUID, list[schemas.Photo]] = defaultdict(list)
    for row in _PHOTO_QUERY.fetch_rows(
        viewer_id=context.viewer_id, post_ids=format_array(post_ids)
    ):
        url = build_photo_url(context.base_url, row.id)
        photos[row.post_id].append(
            schemas.Photo(
                id=row.id,
                url=url,
                thumbnail_url=build_thumbnail_url(url),
                width=row.width,
                height=row.height,
                alt_text=row.alt_text,
                is_seen=row.is_seen,
            )
        )
    return photos


def load_photo(context: ReadContext, photo: Photo) -> schemas.Photo:
    for candidate in load_photos(context, [photo.post_id])[photo.post_id]:
        if candidate.id == photo.id:
            return candidate
    raise NotFoundError(f"Photo {photo.id} was deleted.")


_PHOTO_QUERY = CompiledQuery(
    Photo.objects.filter(EqualsAny(F("post_id"), POST_IDS))
    .annotate(is_seen=build_is_seen_expression("id"))
    .order_by("order")
    .values_list(*_PhotoRow._fields),
    _PhotoRow,
)
