from decimal import Decimal
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import exists, select

from tarhab.checkin.check_ins import resolve_event_scans
from tarhab.contacts.models import Contact
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import build_search_text
from tarhab.events.models import Event, EventStatus
from tarhab.guests.invitations import invite_existing_guests
from tarhab.invoices.models import Invoice
from tarhab.registration.models import TicketType
from tarhab.workspaces.models import get_active_workspace


def create_event(values: Values) -> Event:
    event = insert_event(values)
    with force_locale(get_active_workspace().locale):
        ticket_name = _("General admission")
    insert_record(
        TicketType(event_id=event.id, name=ticket_name, price=Decimal(0), quantity=event.capacity)
    )
    return event


def insert_event(values: Values) -> Event:
    """Insert a draft with no ticket type."""
    event = Event(timezone=get_active_workspace().timezone, registered_count=0)
    _apply_values(event, values)
    return insert_record(event)


def update_event(event_id: UUID, values: Values) -> Event:
    event = lock_record(Event, event_id)
    requested_status = values.pop("status", None)
    previous_capacity = event.capacity
    previous_day_rule = (event.is_daily_check_in, event.timezone)
    was_invitation_only = event.is_invitation_only
    was_on_schedule = event.status == get_scheduled_status(event)
    _apply_values(event, values)
    if event.is_invitation_only and not was_invitation_only:
        invite_existing_guests(event)
    if event.capacity != previous_capacity:
        _resize_default_ticket_type(event, previous_capacity)
    if (event.is_daily_check_in, event.timezone) != previous_day_rule:
        resolve_event_scans(event)

    if requested_status == EventStatus.PUBLISHED and event.status == EventStatus.DRAFT:
        publish_event(event)
    elif requested_status:
        set_event_status(event, requested_status)
    elif was_on_schedule and values.keys() & {"start_at", "end_at"}:
        set_event_status(event, get_scheduled_status(event))
    return event


def delete_event(event_id: UUID) -> None:
    """Delete the event; the database cascades to its guests, tasks, quotations and expenses."""
    event = get_record(Event, event_id)
    # Unlike `lock_record`, FOR UPDATE also waits for an uncommitted invoice of this event.
    db.session.refresh(event, with_for_update=True)
    has_invoices = db.session.scalar(select(exists().where(Invoice.event_id == event.id)))
    if has_invoices or event.arrived_count:
        message = _("An event with invoices or arrivals can’t be deleted. Cancel it instead.")
        raise RuleError("event_has_history", message)
    db.session.delete(event)


def set_event_status(event: Event, status: EventStatus) -> None:
    event.status = status
    event.status_changed_at = get_now()


def publish_event(event: Event) -> None:
    """Publish the locked `event` if it is a draft; any other status stays."""
    if event.status == EventStatus.DRAFT:
        set_event_status(event, get_scheduled_status(event))


def get_scheduled_status(event: Event) -> EventStatus:
    """Return the status that the dates of a published `event` imply at this moment."""
    now = get_now()
    if now < event.start_at:
        return EventStatus.PUBLISHED
    return EventStatus.LIVE if now < event.end_at else EventStatus.CLOSED


def _apply_values(event: Event, values: Values) -> None:
    if "client_id" in values:
        event.client = values["client_id"] and get_record(Contact, values["client_id"])
    # Walk-ins can exceed the capacity, which must not block a change to another field.
    is_capacity_changed = values.get("capacity", event.capacity) != event.capacity
    assign_values(event, values)
    if event.end_at <= event.start_at:
        raise InvalidInputError({"endAt": _("The end must be after the start.")})
    if is_capacity_changed and event.capacity < event.registered_count:
        message = _(
            "Capacity can’t be below the %(count)d registered.", count=event.registered_count
        )
        raise RuleError("capacity_below_registered", message, field="capacity")
    event.search_text = build_search_text(event.name, event.venue)


def _resize_default_ticket_type(event: Event, previous_capacity: int) -> None:
    """Keep an event's only ticket type at full capacity, unless its quantity was set by hand."""
    ticket_types = db.session.scalars(select(TicketType).filter_by(event_id=event.id)).all()
    if len(ticket_types) == 1 and ticket_types[0].quantity == previous_capacity:
        ticket_types[0].quantity = event.capacity
