from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.approvals import inbox, schemas
from tarhab.core.records import Values
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("approvals", __name__)


@blueprint.get("/approvals")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ApprovalQuerySchema, location="query")
@blueprint.response(200, schemas.ApprovalPageSchema)
def list_approvals(query: Values) -> inbox.ApprovalPage:
    """List the quotations, expenses and tasks that await approval, oldest first."""
    return inbox.list_pending_items(query, get_current_member())
