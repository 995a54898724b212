from typing import IO
from uuid import UUID

from django.db import transaction

from businesses.models import Business
from common.files import delete_files_on_commit, save_jpeg
from common.images import decode_image, encode_jpeg

LOGO_EDGE_PX = 512


def get_logo_directory(business_id: UUID) -> str:
    return f"businesses/{business_id}/logos"


def set_logo(*, business: Business, file: IO[bytes]) -> None:
    content = encode_jpeg(decode_image(file, max_edge_px=LOGO_EDGE_PX))
    replace_logo(business, save_jpeg(directory=get_logo_directory(business.id), content=content))


def remove_logo(*, business: Business) -> None:
    replace_logo(business, "")


@transaction.atomic
def replace_logo(business: Business, logo: str) -> None:
    # The lock makes concurrent uploads delete each other's file instead of orphaning one.
    business.refresh_from_db(from_queryset=Business.objects.select_for_update(no_key=True))
    delete_files_on_commit([business.logo])
    business.logo = logo
    business.save(update_fields=["logo"])
