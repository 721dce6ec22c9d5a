from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.fields import Choice, Email, Phone, Text
from tarhab.core.i18n import Language
from tarhab.core.schemas import InputSchema, OutputSchema, PatchSchema
from tarhab.guests.models import MAX_NAME_LENGTH
from tarhab.media.schemas import MediaUrl
from tarhab.microsites.models import SLUG_PATTERN
from tarhab.microsites.operations import build_microsite_url
from tarhab.registration.schemas import LocalizedTextSchema

_MAX_DESCRIPTION_LENGTH = 5000


class Slug(Text):
    def parse_text(self, text: str) -> str:
        if not SLUG_PATTERN.fullmatch(text):
            raise ValidationError(_("Use 3 to 40 characters from a–z, 0–9 and -."))
        return text


class MicrositeDescriptionSchema(InputSchema):
    ar = Text(_MAX_DESCRIPTION_LENGTH, multiline=True, allow_none=True)
    en = Text(_MAX_DESCRIPTION_LENGTH, multiline=True, allow_none=True)


class MicrositeInputSchema(InputSchema):
    """An omitted optional field keeps its value."""

    slug = Slug(required=True)
    description = fields.Nested(MicrositeDescriptionSchema)
    published = fields.Boolean()
    language = Choice(Language)
    logo_id = fields.UUID(allow_none=True)
    cover_id = fields.UUID(allow_none=True)


class MicrositePatchSchema(PatchSchema, MicrositeInputSchema):
    pass


class MicrositeSchema(OutputSchema):
    id = fields.UUID(allow_none=True, metadata={"description": "Null until the first save."})
    event_id = fields.UUID()
    slug = fields.String()
    url = fields.Function(lambda site: build_microsite_url(site.slug), metadata={"type": "string"})
    description = fields.Nested(LocalizedTextSchema)
    language = Choice(Language)
    published = fields.Boolean()
    logo_id = fields.UUID(allow_none=True)
    logo_url = MediaUrl("logo_id")
    cover_id = fields.UUID(allow_none=True)
    cover_url = MediaUrl("cover_id")


class SlugQuerySchema(InputSchema):
    slug = Slug(required=True)


class SlugAvailabilitySchema(OutputSchema):
    available = fields.Boolean()


class PreviewLinkSchema(OutputSchema):
    url = fields.String()


class RegistrationFormSchema(InputSchema):
    """The inputs that every public registration form has."""

    name = Text(MAX_NAME_LENGTH, required=True)
    email = Email(required=True)
    phone = Phone(allow_none=True)
    ticket_type_id = Text(allow_none=True)
    # Random for each rendering of the form, so a repeated value is a retry of one submission.
    submission_id = Text(allow_none=True)
