from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values
from tarhab.documents import exemptions, schemas, suggestions
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("documents", __name__)


@blueprint.get("/line-suggestions")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.LineListSchema)
def list_line_suggestions() -> Values:
    """List the lines of recent quotations and invoices, one per description."""
    return {"items": suggestions.list_line_suggestions()}


@blueprint.get("/vat-exemptions")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.ExemptionListSchema)
def list_exemptions() -> Values:
    """List the reasons for which a line in a Saudi workspace can have 0% VAT."""
    return {"items": exemptions.list_exemptions()}
