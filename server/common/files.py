"""Stored images. Each has a random name and never changes."""

from collections.abc import Iterable
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import HttpResponse

from common.errors import NotFoundError
from common.jobs import enqueue_on_commit
from common.tasks import delete_files

PUBLIC_CACHE_CONTROL = "public, max-age=86400"
PRIVATE_CACHE_CONTROL = "private, max-age=86400"


def save_jpeg(*, directory: str, content: bytes) -> str:
    """Stores `content` and returns its storage name, `<directory>/<uuid>.jpg`."""
    return default_storage.save(f"{directory}/{uuid4()}.jpg", ContentFile(content))


def delete_files_on_commit(names: Iterable[str | None]) -> None:
    if stored_names := [name for name in names if name]:
        enqueue_on_commit(delete_files, names=stored_names)


def build_jpeg_response(name: str, *, cache_control: str) -> HttpResponse:
    # Under ASGI, Django reads a FileResponse into memory too, and warns about it.
    try:
        with default_storage.open(name) as file:
            content = file.read()
    except FileNotFoundError as error:
        raise NotFoundError from error
    return HttpResponse(
        content, content_type="image/jpeg", headers={"Cache-Control": cache_control}
    )
