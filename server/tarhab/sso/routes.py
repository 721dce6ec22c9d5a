from flask_smorest import Blueprint

from tarhab.adapters.oidc import is_oidc_configured
from tarhab.config import get_settings
from tarhab.core.records import Values
from tarhab.sso import operations, schemas

blueprint = Blueprint("sso", __name__)


@blueprint.get("/auth/sso")
@blueprint.response(200, schemas.SsoOptionsSchema)
def get_sso_options() -> Values:
    """Get the URL that starts single sign-on in a browser; null when no provider is configured.

    Add the query parameters `challenge` (the base64url SHA-256 of a random verifier), `appState`
    and `returnUri`. The browser ends at `returnUri` with `state`, and `code` or `error`.
    """
    start_url = f"{get_settings().public_url}/auth/sso/start"
    return {"start_url": start_url if is_oidc_configured() else None}


@blueprint.post("/auth/sso/exchange")
@blueprint.arguments(schemas.SsoExchangeSchema)
@blueprint.response(200, schemas.SsoResultSchema)
def exchange_sso_code(values: Values) -> Values:
    """Exchange the one-time code for a session token.

    When the provider has not verified the email address, `token` is null and a 6-digit code is
    emailed. Repeat the request with that code as `emailCode`.
    """
    return operations.exchange_grant(values["code"], values["verifier"], values.get("email_code"))
