from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import select

from tarhab.adapters.media_storage import open_media_storage
from tarhab.core.database import db
from tarhab.core.errors import ForbiddenError, NotFoundError
from tarhab.core.records import Values, get_record, insert_record
from tarhab.core.tenancy import across_workspaces
from tarhab.media.images import encode_jpeg, encode_png
from tarhab.media.models import Media, MediaPurpose
from tarhab.workspaces.models import Member, Workspace

# The encoder, its content type, and the longest side in pixels.
_ENCODINGS = {
    MediaPurpose.RECEIPT: (encode_jpeg, "image/jpeg", 2400),
    MediaPurpose.COVER: (encode_jpeg, "image/jpeg", 1600),
    MediaPurpose.LOGO: (encode_png, "image/png", 512),
}


def store_image(member: Member, upload: IO[bytes], values: Values) -> Media:
    if values["purpose"] != MediaPurpose.RECEIPT and not member.is_manager:
        raise ForbiddenError()
    encode, content_type, max_side = _ENCODINGS[values["purpose"]]
    content = encode(upload, max_side)
    media = insert_record(Media(content_type=content_type, uploaded_by_id=member.id, **values))
    open_media_storage(media.workspace_id).prepare_path(media.id).write_bytes(content)
    return media


def find_public_media(media_id: UUID) -> Media | None:
    statement = (
        select(Media)
        .join(Workspace, Workspace.id == Media.workspace_id)
        .where(Media.id == media_id, Media.purpose != MediaPurpose.RECEIPT)
        .where(Workspace.deleted_at.is_(None))
    )
    return db.session.scalar(across_workspaces(statement))


def get_visible_media(member: Member, media_id: UUID) -> Media:
    """Staff see only what they uploaded, because a receipt shows an amount."""
    media = get_record(Media, media_id)
    if not member.is_manager and media.uploaded_by_id != member.id:
        raise NotFoundError()
    return media


def get_media_path(media: Media) -> Path:
    return open_media_storage(media.workspace_id).get_path(media.id)


def read_media(media_id: UUID) -> tuple[bytes, str]:
    """Return the content and content type of an image of the active workspace."""
    media = get_record(Media, media_id)
    return get_media_path(media).read_bytes(), media.content_type
