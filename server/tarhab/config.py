"""Settings, read from environment variables of the same name in upper case."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

from flask import current_app
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

SmtpSecurity = Literal["starttls", "tls", "none"]
ZatcaEnvironment = Literal["sandbox", "simulation", "production"]


@dataclass(frozen=True, kw_only=True)
class Settings:
    database_url: str
    broker_url: str
    secret_key: str
    encryption_key: str
    public_url: str
    media_directory: Path
    mail_from: str
    privacy_email: str | None = None
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = None
    rate_limit_storage_url: str = "memory://"
    cors_origins: tuple[str, ...] = ()
    proxy_count: int = 0
    # Per IP address; the defaults allow for a whole venue behind one address.
    sign_in_codes_per_hour: int = 200
    registrations_per_minute: int = 300
    whatsapp_api_url: str = "https://graph.facebook.com/v26.0"
    zatca_environment: ZatcaEnvironment = "production"
    zatca_api_url: str | None = None
    oidc_issuer: str | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: str | None = None
    oidc_return_uris: tuple[str, ...] = ("com.tarhab.app://sso",)


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


class _CommaSeparated(fields.Field[tuple[str, ...]]):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> tuple[str, ...]:
        return tuple(item.strip() for item in value.split(","))


class _EnvironmentSchema(Schema):
    database_url = fields.String(required=True)
    redis_url = fields.String(required=True)
    secret_key = fields.String(required=True, validate=validate.Length(min=32))
    encryption_key = fields.String(required=True, validate=validate.Length(min=32))
    public_url = fields.Url(required=True, schemes={"https"})
    media_directory = fields.String(required=True)
    mail_from = fields.Email(required=True)
    privacy_email = fields.Email()
    smtp_host = fields.String(required=True)
    smtp_port = fields.Integer()
    smtp_security = fields.String(validate=validate.OneOf(["starttls", "tls", "none"]))
    smtp_username = fields.String()
    smtp_password = fields.String()
    cors_origins = _CommaSeparated()
    proxy_count = fields.Integer(validate=validate.Range(min=0))
    sign_in_codes_per_hour = fields.Integer(validate=validate.Range(min=1))
    registrations_per_minute = fields.Integer(validate=validate.Range(min=1))
    whatsapp_api_url = fields.Url(schemes={"https"})
    zatca_environment = fields.String(
        validate=validate.OneOf(["sandbox", "simulation", "production"])
    )
    oidc_issuer = fields.Url(schemes={"https"})
    oidc_client_id = fields.String()
    oidc_client_secret = fields.String()
    oidc_return_uris = _CommaSeparated()


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Build the production settings, or raise `ConfigurationError` naming each bad variable."""
    variables = {name.lower(): value for name, value in environment.items() if value}
    try:
        values = _EnvironmentSchema(unknown=EXCLUDE).load(variables)
    except ValidationError as error:
        problems = (f"{name.upper()}: {texts[0]}" for name, texts in error.messages_dict.items())
        raise ConfigurationError("\n".join(problems)) from None
    redis_url = values.pop("redis_url")
    values["media_directory"] = Path(values["media_directory"])
    values["public_url"] = values["public_url"].rstrip("/")
    return Settings(broker_url=redis_url, rate_limit_storage_url=redis_url, **values)


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
