"""Capacity and ticket quantities. Every function takes an event whose row is locked."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from tarhab.core.database import db
from tarhab.core.errors import NotFoundError, RuleError
from tarhab.core.records import lock_record
from tarhab.events.models import Event, EventStatus
from tarhab.registration.models import TicketType


def list_ticket_types(event: Event) -> list[TicketType]:
    """Return the ticket types of `event`, oldest first, with current `sold` values."""
    statement = (
        select(TicketType)
        .where(TicketType.event_id == event.id)
        .order_by(TicketType.created_at, TicketType.id)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def lock_ticket_type(event: Event, ticket_type_id: UUID | None) -> TicketType:
    """Load a ticket type of `event`. None selects the oldest one that has a free seat."""
    if ticket_type_id is None:
        return choose_default_ticket_type(list_ticket_types(event))
    ticket_type = lock_record(TicketType, ticket_type_id)
    if ticket_type.event_id != event.id:
        raise NotFoundError()
    return ticket_type


def choose_default_ticket_type(ticket_types: list[TicketType]) -> TicketType:
    if not ticket_types:
        raise RuleError("no_ticket_type", _("Add a ticket type before adding guests."))
    available = (candidate for candidate in ticket_types if candidate.sold < candidate.quantity)
    return next(available, ticket_types[0])


def reserve_seats(event: Event, ticket_type: TicketType, count: int = 1) -> None:
    """Count `count` more registered guests, or raise `RuleError` and change nothing."""
    require_open_event(event)
    if ticket_type.sold + count > ticket_type.quantity:
        raise RuleError("sold_out", _("Sold out"), field="ticketTypeId")
    if event.registered_count + count > event.capacity:
        raise RuleError("event_full", _("Sold out. The event has reached its capacity."))
    ticket_type.sold += count
    event.registered_count += count


def release_seat(event: Event, ticket_type: TicketType) -> None:
    ticket_type.sold -= 1
    event.registered_count -= 1


def transfer_seat(source: TicketType, target: TicketType) -> None:
    """Move one registered guest between two ticket types of the same event."""
    if target.sold >= target.quantity:
        raise RuleError("sold_out", _("Sold out"), field="ticketTypeId")
    source.sold -= 1
    target.sold += 1


def require_open_event(event: Event) -> None:
    if event.status == EventStatus.CANCELLED:
        raise RuleError("event_cancelled", _("This event is cancelled, so it takes no guests."))
