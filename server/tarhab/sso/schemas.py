import re

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.config import get_settings
from tarhab.core.fields import NumericText, Text
from tarhab.core.schemas import InputSchema, OutputSchema


class RandomToken(Text):
    """At least 96 bits of URL-safe text."""

    def __init__(self) -> None:
        super().__init__(128, required=True)

    def parse_text(self, text: str) -> str:
        if not re.fullmatch(r"[A-Za-z0-9_-]{16,}", text):
            raise ValidationError(_("This value isn’t valid."))
        return text


class ReturnUri(Text):
    def parse_text(self, text: str) -> str:
        if text not in get_settings().oidc_return_uris:
            raise ValidationError(_("This value isn’t valid."))
        return text


class SsoStartQuerySchema(InputSchema):
    challenge = RandomToken()
    app_state = RandomToken()
    return_uri = ReturnUri(required=True)


class SsoExchangeSchema(InputSchema):
    code = RandomToken()
    verifier = RandomToken()
    email_code = NumericText(6, allow_none=True)


class SsoOptionsSchema(OutputSchema):
    start_url = fields.String(allow_none=True)


class SsoResultSchema(OutputSchema):
    token = fields.String(allow_none=True)
    email = fields.String()
