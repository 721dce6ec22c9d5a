from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.api import allow_upload
from tarhab.core.records import Values
from tarhab.media import operations, schemas
from tarhab.media.models import Media
from tarhab.workspaces.models import ALL_ROLES

blueprint = Blueprint("media", __name__)

_MAX_IMAGE_MEGABYTES = 15
_PUBLIC_CACHE_SECONDS = 24 * 60 * 60


@blueprint.post("/media")
@allow_upload(_MAX_IMAGE_MEGABYTES)
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.MediaFormSchema, location="form")
@blueprint.arguments(schemas.MediaFileSchema, location="files")
@blueprint.response(201, schemas.MediaSchema)
def upload_media(values: Values, files: Values) -> Media:
    """Store a receipt photo, logo or cover image."""
    return operations.store_image(get_current_member(), files["file"].stream, values)


@blueprint.get("/media/<uuid:media_id>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/*")
def download_media(media_id: UUID) -> Response:
    """Get an image. Logos and covers are public; a receipt needs a session."""
    media = operations.find_public_media(media_id)
    if media is None:
        response: Response = _download_private_media(media_id)
        return response
    path = operations.get_media_path(media)
    return send_file(path, media.content_type, max_age=_PUBLIC_CACHE_SECONDS)


@require_roles(ALL_ROLES)
def _download_private_media(media_id: UUID) -> Response:
    media = operations.get_visible_media(get_current_member(), media_id)
    response = send_file(operations.get_media_path(media), media.content_type, max_age=0)
    response.cache_control.private = True
    return response
