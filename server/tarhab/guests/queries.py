from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.core.search import build_search_filter
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus


class GuestFilter(StrEnum):
    REGISTERED = "registered"
    CHECKED_IN = "checked_in"
    NOT_CHECKED_IN = "not_checked_in"
    CANCELLED = "cancelled"


_IS_REGISTERED = Guest.status == GuestStatus.REGISTERED
_STATUS_CONDITIONS = {
    GuestFilter.REGISTERED: _IS_REGISTERED,
    GuestFilter.CHECKED_IN: and_(_IS_REGISTERED, Guest.checked_in_at.is_not(None)),
    GuestFilter.NOT_CHECKED_IN: and_(_IS_REGISTERED, Guest.checked_in_at.is_(None)),
    GuestFilter.CANCELLED: Guest.status == GuestStatus.CANCELLED,
}


def build_event_guest_filter(event_id: UUID) -> ColumnElement[bool]:
    """Match the guests of `event_id`, without the tombstones of erased ones."""
    return and_(Guest.event_id == event_id, Guest.erased_at.is_(None))


def build_rsvp_filter(status: RsvpStatus) -> ColumnElement[bool]:
    """Match the guests with this answer, except those whose ticket was cancelled for them."""
    has_status = Guest.rsvp_status == status
    return has_status if status == RsvpStatus.DECLINED else and_(has_status, _IS_REGISTERED)


def list_companions(host: Guest, *, include_cancelled: bool = False) -> list[Guest]:
    """Return the companions that `host` named, registered ones first and then oldest first."""
    if not host.is_invitee:
        return []
    statement = (
        select(Guest)
        .where(Guest.host_guest_id == host.id)
        .order_by(_IS_REGISTERED.desc(), Guest.created_at, Guest.search_text, Guest.id)
        .execution_options(populate_existing=True)
    )
    if not include_cancelled:
        statement = statement.where(_IS_REGISTERED)
    return list(db.session.scalars(statement))


def list_guests(event_id: UUID, query: Values) -> Page[Guest]:
    statement = select(Guest).where(build_event_guest_filter(event_id))
    if "status" in query:
        statement = statement.where(_STATUS_CONDITIONS[query["status"]])
    if "rsvp_status" in query:
        statement = statement.where(build_rsvp_filter(query["rsvp_status"]))
    if query.get("search"):
        statement = statement.where(build_search_filter(Guest.search_text, query["search"]))
    page = fetch_page(statement, [Guest.search_text, Guest.id], query)
    # Only an empty page can belong to a missing or foreign event.
    if not page.items:
        get_record(Event, event_id)
    return page
