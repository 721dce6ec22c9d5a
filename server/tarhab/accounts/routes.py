from flask_smorest import Blueprint

from tarhab.accounts import operations, schemas
from tarhab.accounts.access import get_principal, require_user
from tarhab.accounts.email_codes import send_sign_in_code
from tarhab.accounts.sessions import end_session
from tarhab.core.rate_limits import limit_codes_per_address
from tarhab.core.records import Values

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/email-code")
@limit_codes_per_address
@blueprint.arguments(schemas.EmailCodeRequestSchema)
@blueprint.response(204)
def request_email_code(values: Values) -> None:
    """Email a 6-digit sign-in code."""
    send_sign_in_code(values["email"])


@blueprint.post("/auth/verify")
@blueprint.arguments(schemas.EmailCodeVerificationSchema)
@blueprint.response(200, schemas.TokenSchema)
def verify_email_code(values: Values) -> Values:
    """Exchange a sign-in code for a session token."""
    return {"token": operations.sign_in_with_code(values["email"], values["code"])}


@blueprint.post("/auth/switch-workspace")
@require_user
@blueprint.arguments(schemas.WorkspaceSwitchSchema)
@blueprint.response(200, schemas.TokenSchema)
def switch_workspace(values: Values) -> Values:
    """Get a token for another workspace of the signed-in user."""
    return {"token": operations.switch_workspace(get_principal(), values["workspace_id"])}


@blueprint.post("/auth/sign-out")
@require_user
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session and all of its tokens."""
    end_session(get_principal().session)


@blueprint.get("/me")
@require_user
@blueprint.response(200, schemas.ProfileSchema)
def get_profile() -> Values:
    """Get the signed-in user and their workspaces."""
    return operations.get_profile(get_principal())


@blueprint.patch("/me")
@require_user
@blueprint.arguments(schemas.ProfilePatchSchema)
@blueprint.response(200, schemas.ProfileSchema)
def update_profile(values: Values) -> Values:
    """Change the user's name, language or push token."""
    return operations.update_profile(get_principal(), values)
