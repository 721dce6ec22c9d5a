from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.encryption import decrypt_secret
from tarhab.core.fields import NumericText, Text
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.messaging.whatsapp_account import build_webhook_url


class _MetaId(NumericText):
    def parse_text(self, text: str) -> str:
        digits = super().parse_text(text)
        if not (digits.isascii() and digits.isdecimal()):
            raise ValidationError(_("This ID has only digits."))
        return digits


class _MetaSecret(Text):
    def parse_text(self, text: str) -> str:
        if not text.isascii() or " " in text:
            raise ValidationError(_("Paste this value exactly as Meta shows it."))
        return text


class WhatsAppCredentialsSchema(InputSchema):
    phone_number_id = _MetaId(32, required=True)
    business_account_id = _MetaId(32, required=True)
    access_token = _MetaSecret(1000, required=True)
    app_secret = _MetaSecret(200, required=True)


class WhatsAppSenderSchema(OutputSchema):
    display_phone_number = fields.String()
    verified_name = fields.String()
    daily_limit = fields.Integer(allow_none=True)


class WhatsAppStatusSchema(OutputSchema):
    sender = fields.Nested(WhatsAppSenderSchema, allow_none=True)


class WhatsAppAccountSchema(WhatsAppSenderSchema):
    phone_number_id = fields.String()
    business_account_id = fields.String()
    webhook_url = fields.String()
    verify_token = fields.String()
    webhook_verified_at = fields.AwareDateTime(allow_none=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "webhook_url":
            return build_webhook_url(obj)
        if attr == "verify_token":
            return decrypt_secret(obj.encrypted_verify_token)
        return super().get_attribute(obj, attr, default)


class WhatsAppSettingsSchema(OutputSchema):
    account = fields.Nested(WhatsAppAccountSchema, allow_none=True)
