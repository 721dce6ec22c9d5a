from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values
from tarhab.messaging import whatsapp_account
from tarhab.messaging import whatsapp_schemas as schemas
from tarhab.workspaces.models import MANAGERS, OWNERS

blueprint = Blueprint("whatsapp", __name__)


@blueprint.get("/whatsapp/status")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.WhatsAppStatusSchema)
def get_status() -> Values:
    """Get the number that the workspace sends from, which is null until it is connected."""
    return {"sender": whatsapp_account.find_account()}


@blueprint.get("/whatsapp/settings")
@require_roles(OWNERS)
@blueprint.response(200, schemas.WhatsAppSettingsSchema)
def get_settings() -> Values:
    """Get the connection and its webhook. The access token and app secret are never returned."""
    return {"account": whatsapp_account.find_account()}


@blueprint.put("/whatsapp/settings")
@require_roles(OWNERS, store_response=False)
@blueprint.arguments(schemas.WhatsAppCredentialsSchema)
@blueprint.response(200, schemas.WhatsAppSettingsSchema)
def connect_account(values: Values) -> Values:
    """Check and store the Cloud API credentials, and list the account's templates."""
    return {"account": whatsapp_account.connect_account(values)}


@blueprint.delete("/whatsapp/settings")
@require_roles(OWNERS)
@blueprint.response(204)
def disconnect_account() -> None:
    """Delete the credentials and the copies of the templates. Message logs stay."""
    whatsapp_account.disconnect_account()


@blueprint.post("/whatsapp/templates/refresh")
@require_roles(MANAGERS, store_response=False)
@blueprint.response(204)
def refresh_templates() -> None:
    """List the templates and their approval from WhatsApp again."""
    whatsapp_account.refresh_templates()
