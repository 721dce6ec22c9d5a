from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values
from tarhab.tickets import payments, schemas
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/guests/<uuid:guest_id>/payment")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.TicketPaymentSchema)
def get_ticket_payment(guest_id: UUID) -> payments.TicketPayment:
    """Get the price of a guest's ticket with VAT, what is due, and its invoice."""
    return payments.get_ticket_payment(guest_id)


@blueprint.post("/guests/<uuid:guest_id>/payment")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.TicketPaymentInputSchema)
@blueprint.response(201, schemas.TicketPaymentSchema)
def record_ticket_payment(values: Values, guest_id: UUID) -> payments.TicketPayment:
    """Record that a ticket was paid in full, which issues its invoice."""
    return payments.record_ticket_payment(guest_id, values)
