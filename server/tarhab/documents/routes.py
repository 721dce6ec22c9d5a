from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values, get_record
from tarhab.documents import exemptions, rendering, schemas, suggestions
from tarhab.invoices.models import Invoice
from tarhab.quotations.models import Quotation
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


@blueprint.get("/quotations/<uuid:quotation_id>/document")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.PrintableDocumentSchema)
def render_quotation(quotation_id: UUID) -> Values:
    """Get a quotation as a page to print."""
    return {"html": rendering.render_quotation(get_record(Quotation, quotation_id))}


@blueprint.get("/invoices/<uuid:invoice_id>/document")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.PrintableDocumentSchema)
def render_invoice(invoice_id: UUID) -> Values:
    """Get an invoice or credit note as a page to print."""
    return {"html": rendering.render_invoice(get_record(Invoice, invoice_id))}
