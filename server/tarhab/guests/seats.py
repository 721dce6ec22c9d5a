"""Capacity and ticket quantities. They change only while the event's row is locked."""

from collections import Counter
from uuid import UUID

from flask_babel import gettext as _

from tarhab.core.database import db
from tarhab.core.errors import NotFoundError, RuleError
from tarhab.events.models import Event, EventStatus
from tarhab.registration.models import TicketType
from tarhab.registration.ticket_types import list_ticket_types


def get_ticket_type(event: Event, ticket_type_id: UUID | None) -> TicketType:
    """Load a ticket type of `event`. None selects the oldest one that has a free seat."""
    if ticket_type_id is None:
        return _choose_default_ticket_type(list_ticket_types(event.id))
    # The event's lock guards `sold`, but the session may hold a value from before the lock.
    ticket_type = db.session.get(TicketType, ticket_type_id, populate_existing=True)
    if ticket_type is None or ticket_type.event_id != event.id:
        raise NotFoundError()
    return ticket_type


def _choose_default_ticket_type(ticket_types: list[TicketType]) -> TicketType:
    if not ticket_types:
        raise RuleError("no_ticket_type", _("Add a ticket type before adding guests."))
    available = (candidate for candidate in ticket_types if candidate.sold < candidate.quantity)
    return next(available, ticket_types[0])


def require_seats_for_all(event: Event, guest_counts: Counter[UUID]) -> None:
    """Like the checks of `reserve_seats` for several ticket types, with the figures to act on."""
    _require_open_event(event)
    free_count = max(0, event.capacity - event.registered_count)
    if guest_counts.total() > free_count:
        message = _(
            "There aren’t enough seats: %(needed)s needed, %(free)s free. Raise the event’s"
            " capacity or add fewer guests.",
            needed=format(guest_counts.total(), ","),
            free=format(free_count, ","),
        )
        raise RuleError("event_full", message)
    for ticket_type in list_ticket_types(event.id):
        free_count = max(0, ticket_type.quantity - ticket_type.sold)
        if guest_counts[ticket_type.id] > free_count:
            message = _(
                "There aren’t enough “%(ticket)s” tickets: %(needed)s needed, %(free)s left. Raise"
                " the quantity or choose another ticket type.",
                ticket=ticket_type.name,
                needed=format(guest_counts[ticket_type.id], ","),
                free=format(free_count, ","),
            )
            raise RuleError("sold_out", message)


def reserve_seats(event: Event, ticket_type: TicketType, count: int = 1) -> None:
    """Count `count` more registered guests, or raise `RuleError` and change nothing."""
    _require_open_event(event)
    if ticket_type.sold + count > ticket_type.quantity:
        raise RuleError("sold_out", _("Sold out"), field="ticketTypeId")
    if event.registered_count + count > event.capacity:
        raise RuleError("event_full", _("Sold out. The event has reached its capacity."))
    ticket_type.sold += count
    event.registered_count += count


def force_seat(event: Event, ticket_type: TicketType) -> bool:
    """Count one more registered guest whatever the limits. Return whether one is now exceeded."""
    ticket_type.sold += 1
    event.registered_count += 1
    return ticket_type.sold > ticket_type.quantity or event.registered_count > event.capacity


def release_seat(event: Event, ticket_type: TicketType) -> None:
    ticket_type.sold -= 1
    event.registered_count -= 1


def transfer_seat(source: TicketType, target: TicketType) -> None:
    """Move one registered guest between two ticket types of the same event."""
    if target.sold >= target.quantity:
        raise RuleError("sold_out", _("Sold out"), field="ticketTypeId")
    source.sold -= 1
    target.sold += 1


def _require_open_event(event: Event) -> None:
    if event.status == EventStatus.CANCELLED:
        raise RuleError("event_cancelled", _("This event is cancelled, so it takes no guests."))
