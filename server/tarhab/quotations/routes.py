from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.invoices.models import Invoice
from tarhab.invoices.schemas import InvoiceSchema
from tarhab.quotations import operations, schemas, workflow
from tarhab.quotations.models import Quotation
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("quotations", __name__)


@blueprint.get("/quotations")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.QuotationQuerySchema, location="query")
@blueprint.response(200, schemas.QuotationPageSchema)
def list_quotations(query: Values) -> Page[Quotation]:
    """List quotations, newest first."""
    return operations.list_quotations(query)


@blueprint.post("/quotations")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.QuotationCreateSchema)
@blueprint.response(201, schemas.QuotationSchema)
def create_quotation(values: Values) -> Quotation:
    """Create a draft quotation."""
    return operations.create_quotation(get_current_member(), values)


@blueprint.get("/quotations/<uuid:quotation_id>")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def get_quotation(quotation_id: UUID) -> Quotation:
    """Get a quotation."""
    return get_record(Quotation, quotation_id)


@blueprint.patch("/quotations/<uuid:quotation_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.QuotationPatchSchema)
@blueprint.response(200, schemas.QuotationSchema)
def update_quotation(values: Values, quotation_id: UUID) -> Quotation:
    """Change a quotation, which returns it to draft."""
    return operations.update_quotation(quotation_id, values)


@blueprint.post("/quotations/<uuid:quotation_id>/duplicate")
@require_roles(MANAGERS)
@blueprint.response(201, schemas.QuotationSchema)
def duplicate_quotation(quotation_id: UUID) -> Quotation:
    """Copy a quotation into a new draft."""
    return operations.duplicate_quotation(get_current_member(), quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/submit")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def submit_quotation(quotation_id: UUID) -> Quotation:
    """Submit a draft. It is approved at once when nobody else can approve it."""
    return workflow.submit_quotation(get_current_member(), quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/withdraw")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def withdraw_quotation(quotation_id: UUID) -> Quotation:
    """Return a quotation that awaits approval to draft."""
    return workflow.withdraw_quotation(quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/approve")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def approve_quotation(quotation_id: UUID) -> Quotation:
    """Approve another member's quotation."""
    return workflow.approve_quotation(get_current_member(), quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/reject")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.QuotationRejectSchema)
@blueprint.response(200, schemas.QuotationSchema)
def reject_quotation(values: Values, quotation_id: UUID) -> Quotation:
    """Return another member's quotation to draft, with a reason."""
    return workflow.reject_quotation(get_current_member(), quotation_id, values["reason"])


@blueprint.post("/quotations/<uuid:quotation_id>/send")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def send_quotation(quotation_id: UUID) -> Quotation:
    """Mark an approved quotation as sent to the client."""
    return workflow.send_quotation(quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/accept")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.QuotationSchema)
def accept_quotation(quotation_id: UUID) -> Quotation:
    """Record that the client accepted a sent quotation."""
    return workflow.accept_quotation(quotation_id)


@blueprint.post("/quotations/<uuid:quotation_id>/decline")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.QuotationDeclineSchema)
@blueprint.response(200, schemas.QuotationSchema)
def decline_quotation(values: Values, quotation_id: UUID) -> Quotation:
    """Record that the client rejected a sent quotation."""
    return workflow.decline_quotation(quotation_id, values.get("reason"))


@blueprint.post("/quotations/<uuid:quotation_id>/convert")
@require_roles(MANAGERS)
@blueprint.response(201, InvoiceSchema)
def convert_quotation(quotation_id: UUID) -> Invoice:
    """Issue the one invoice of an accepted quotation."""
    return workflow.convert_quotation(quotation_id)
