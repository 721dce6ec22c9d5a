"""Whether the public can register for an event, and with which ticket types."""

from collections.abc import Sequence
from enum import StrEnum

from tarhab.core.clock import get_now
from tarhab.events.models import Event, EventStatus
from tarhab.registration.models import TicketType


class SalesStatus(StrEnum):
    ON_SALE = "on_sale"
    SCHEDULED = "scheduled"
    SOLD_OUT = "sold_out"
    ENDED = "ended"


class RegistrationStatus(StrEnum):
    OPEN = "open"
    NOT_OPEN_YET = "not_open_yet"
    INVITATION_ONLY = "invitation_only"
    SOLD_OUT = "sold_out"
    FULL = "full"
    CLOSED = "closed"
    ENDED = "ended"
    CANCELLED = "cancelled"


def count_remaining_tickets(event: Event, ticket_type: TicketType) -> int:
    return min(ticket_type.quantity - ticket_type.sold, event.capacity - event.registered_count)


def get_sales_status(event: Event, ticket_type: TicketType) -> SalesStatus:
    now = get_now()
    if count_remaining_tickets(event, ticket_type) <= 0:
        return SalesStatus.SOLD_OUT
    if now >= (ticket_type.sales_end or event.end_at):
        return SalesStatus.ENDED
    if ticket_type.sales_start and now < ticket_type.sales_start:
        return SalesStatus.SCHEDULED
    return SalesStatus.ON_SALE


def get_registration_status(
    event: Event, ticket_types: Sequence[TicketType], *, is_preview: bool = False
) -> RegistrationStatus:
    """With `is_preview`, a draft event has the status that publishing would give it."""
    if event.status == EventStatus.CANCELLED:
        return RegistrationStatus.CANCELLED
    if get_now() >= event.end_at:
        return RegistrationStatus.ENDED
    if event.status == EventStatus.CLOSED:
        return RegistrationStatus.CLOSED
    if event.is_invitation_only:
        return RegistrationStatus.INVITATION_ONLY
    if event.status == EventStatus.DRAFT and not is_preview:
        return RegistrationStatus.NOT_OPEN_YET
    if event.registered_count >= event.capacity:
        return RegistrationStatus.FULL
    sales_statuses = {get_sales_status(event, ticket_type) for ticket_type in ticket_types}
    if SalesStatus.ON_SALE in sales_statuses:
        return RegistrationStatus.OPEN
    if SalesStatus.SCHEDULED in sales_statuses:
        return RegistrationStatus.NOT_OPEN_YET
    if SalesStatus.SOLD_OUT in sales_statuses:
        return RegistrationStatus.SOLD_OUT
    return RegistrationStatus.CLOSED
