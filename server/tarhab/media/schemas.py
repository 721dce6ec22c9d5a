from typing import Any
from uuid import UUID

from flask_smorest.fields import Upload
from marshmallow import fields

from tarhab.config import get_settings
from tarhab.core.fields import Choice
from tarhab.core.schemas import CreateSchema, InputSchema, OutputSchema
from tarhab.media.models import MediaPurpose


def build_media_url(media_id: UUID) -> str:
    return f"{get_settings().public_url}/media/{media_id}"


class MediaUrl(fields.String):
    """Serializes the media id in `attribute` as its URL."""

    def __init__(self, attribute: str, *, allow_none: bool = True) -> None:
        super().__init__(attribute=attribute, allow_none=allow_none, dump_only=True)

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else build_media_url(value)


class MediaFormSchema(CreateSchema):
    # Private unless the client says otherwise.
    purpose = Choice(MediaPurpose, load_default=MediaPurpose.RECEIPT)


class MediaFileSchema(InputSchema):
    file = Upload(required=True)


class MediaSchema(OutputSchema):
    id = fields.UUID()
    url = MediaUrl(attribute="id", allow_none=False)
