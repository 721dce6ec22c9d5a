"""The OpenID Connect client: authorization code flow with PKCE, through Authlib."""

from dataclasses import dataclass
from typing import Any

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import OAuth
from flask import current_app
from joserfc.errors import JoseError
from requests import RequestException
from werkzeug import Response

from tarhab.config import get_settings

_TIMEOUT_SECONDS = 10
_PROVIDER_ERRORS = (AuthlibBaseError, JoseError, RequestException)


class OidcError(Exception):
    """The provider is unreachable, refused the sign-in, or gave an invalid answer."""


@dataclass(frozen=True)
class OidcClaims:
    issuer: str
    subject: str
    email: str | None
    is_email_verified: bool
    name: str | None


def is_oidc_configured() -> bool:
    settings = get_settings()
    return bool(settings.oidc_issuer and settings.oidc_client_id and settings.oidc_client_secret)


def redirect_to_provider(callback_url: str, state: str) -> Response:
    try:
        response: Response = _create_client().authorize_redirect(callback_url, state=state)
    except _PROVIDER_ERRORS as error:
        raise OidcError(type(error).__name__) from error
    return response


def fetch_claims() -> OidcClaims:
    """Exchange the code in the current callback request, and validate the ID token."""
    settings = get_settings()
    # Passing any option replaces Authlib's own issuer check, so both are listed.
    claims_options = {
        "iss": {"essential": True, "values": [settings.oidc_issuer]},
        "aud": {"essential": True, "values": [settings.oidc_client_id]},
    }
    try:
        token = _create_client().authorize_access_token(claims_options=claims_options)
    except _PROVIDER_ERRORS as error:
        raise OidcError(type(error).__name__) from error
    if "id_token" not in token or "userinfo" not in token:
        raise OidcError("The token response has no id_token.")
    claims = token["userinfo"]
    return OidcClaims(
        issuer=claims["iss"],
        subject=str(claims["sub"]),
        email=claims.get("email"),
        is_email_verified=claims.get("email_verified") is True,
        name=claims.get("name"),
    )


def _create_client() -> Any:
    """Build a client per request, so that it always reads the provider's current keys."""
    settings = get_settings()
    issuer = str(settings.oidc_issuer)
    return OAuth(current_app).register(
        "provider",
        client_id=settings.oidc_client_id,
        client_secret=settings.oidc_client_secret,
        issuer=issuer,
        server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "default_timeout": _TIMEOUT_SECONDS,
        },
    )
