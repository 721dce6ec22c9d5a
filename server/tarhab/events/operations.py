from decimal import Decimal
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_now
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import build_search_filter, build_search_text
from tarhab.events.models import Event, EventStatus
from tarhab.registration.models import TicketType
from tarhab.workspaces.models import get_active_workspace


def list_events(query: Values) -> Page[Event]:
    statement = select(Event).options(joinedload(Event.client))
    if "status" in query:
        statement = statement.where(Event.status == query["status"])
    if query.get("search"):
        statement = statement.where(build_search_filter(Event.search_text, query["search"]))
    return fetch_page(statement, [Event.start_at, Event.id], query)


def create_event(values: Values) -> Event:
    workspace = get_active_workspace()
    event = Event(timezone=workspace.timezone, registered_count=0)
    _apply_values(event, values)
    insert_record(event)
    with force_locale(workspace.locale):
        ticket_name = _("General admission")
    insert_record(
        TicketType(event_id=event.id, name=ticket_name, price=Decimal(0), quantity=event.capacity)
    )
    return event


def update_event(event_id: UUID, values: Values) -> Event:
    event = lock_record(Event, event_id)
    if "status" in values:
        set_event_status(event, values.pop("status"))
    _apply_values(event, values)
    return event


def set_event_status(event: Event, status: EventStatus) -> None:
    event.status = status
    event.status_changed_at = get_now()


def publish_event(event: Event) -> None:
    """Publish the locked `event` if it is a draft; any other status stays."""
    if event.status == EventStatus.DRAFT:
        set_event_status(event, EventStatus.PUBLISHED)


def _apply_values(event: Event, values: Values) -> None:
    if "client_id" in values:
        event.client = values["client_id"] and get_record(Contact, values["client_id"])
    assign_values(event, values)
    if event.end_at <= event.start_at:
        raise InvalidInputError({"endAt": _("The end must be after the start.")})
    if "capacity" in values and event.capacity < event.registered_count:
        message = _(
            "Capacity can’t be below the %(count)d registered.", count=event.registered_count
        )
        raise RuleError("capacity_below_registered", message, field="capacity")
    event.search_text = build_search_text(event.name, event.venue)
