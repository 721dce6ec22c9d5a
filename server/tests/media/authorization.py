from tests.media.factories import build_upload, create_media
from tests.support.matrix import ALL_ROLES, Operation

RECORDS = {
    "media_id": lambda owner, ids: create_media(owner)["id"],
    "logo_id": lambda owner, ids: create_media(owner, purpose="logo")["id"],
    "cover_id": lambda owner, ids: create_media(owner, purpose="cover")["id"],
}

OPERATIONS = {
    "POST /media": Operation(ALL_ROLES, form=lambda ids: build_upload()),
    "GET /media/{media_id}": Operation(ALL_ROLES),
}
