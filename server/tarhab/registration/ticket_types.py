"""An event's ticket types. Every change takes the event's row lock, as registration does."""

from decimal import Decimal
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, exists, select

from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.money import Totals, calculate_line
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.registration.models import MAX_TICKET_TYPE_COUNT, TicketType
from tarhab.workspaces.models import get_active_workspace

_SELECT_TICKET_TYPES = (
    select(TicketType)
    .where(TicketType.event_id == bindparam("event_id"))
    .order_by(TicketType.created_at, TicketType.id)
    .execution_options(populate_existing=True)
)


def list_ticket_types(event_id: UUID) -> list[TicketType]:
    """Return the event's ticket types, oldest first, with current `sold` values."""
    return list(db.session.scalars(_SELECT_TICKET_TYPES, {"event_id": event_id}))


def list_public_ticket_types(event_id: UUID) -> list[TicketType]:
    return [ticket_type for ticket_type in list_ticket_types(event_id) if ticket_type.is_public]


def calculate_ticket_price(ticket_type: TicketType) -> Totals:
    workspace = get_active_workspace()
    return calculate_line(
        Decimal(1), ticket_type.price, workspace.default_vat_rate, workspace.currency
    )


def create_ticket_type(event_id: UUID, values: Values) -> TicketType:
    event = lock_record(Event, event_id)
    if len(list_ticket_types(event_id)) >= MAX_TICKET_TYPE_COUNT:
        message = _("An event can have up to %(limit)d ticket types.", limit=MAX_TICKET_TYPE_COUNT)
        raise RuleError("too_many_ticket_types", message)
    ticket_type = TicketType(event_id=event_id, sold=0, **values)
    _require_valid_sales_window(event, ticket_type)
    return insert_record(ticket_type)


def update_ticket_type(ticket_type_id: UUID, values: Values) -> TicketType:
    event, ticket_type = _lock_ticket_type(ticket_type_id)
    if "quantity" in values and values["quantity"] < ticket_type.sold:
        message = _("Quantity can’t be below the %(count)d sold.", count=ticket_type.sold)
        raise RuleError("quantity_below_sold", message, field="quantity")
    # A guest owes their ticket type's price, so a change would alter what they agreed to.
    if ticket_type.sold and values.get("price", ticket_type.price) != ticket_type.price:
        message = _("Guests already hold this ticket. Add a ticket type for the new price.")
        raise RuleError("price_locked", message, field="price")
    assign_values(ticket_type, values)
    if values.keys() & {"sales_start", "sales_end"}:
        _require_valid_sales_window(event, ticket_type)
    return ticket_type


def delete_ticket_type(ticket_type_id: UUID) -> None:
    event, ticket_type = _lock_ticket_type(ticket_type_id)
    has_guests = exists().where(Guest.event_id == event.id, Guest.ticket_type_id == ticket_type.id)
    if db.session.scalar(select(has_guests)):
        message = _("Guests have registered with this ticket. End its sales instead.")
        raise RuleError("ticket_type_in_use", message)
    if len(list_ticket_types(event.id)) == 1:
        raise RuleError("last_ticket_type", _("An event needs at least one ticket type."))
    db.session.delete(ticket_type)


def _lock_ticket_type(ticket_type_id: UUID) -> tuple[Event, TicketType]:
    event = lock_record(Event, get_record(TicketType, ticket_type_id).event_id)
    return event, lock_record(TicketType, ticket_type_id)


def _require_valid_sales_window(event: Event, ticket_type: TicketType) -> None:
    start, end = ticket_type.sales_start, ticket_type.sales_end
    if start and end and end <= start:
        raise InvalidInputError({"salesEnd": _("Sales must end after they start.")})
    if start and start >= event.end_at:
        raise InvalidInputError({"salesStart": _("Sales must start before the event ends.")})
