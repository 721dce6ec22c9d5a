"""Copies an event's set-up to another date. Guests, messages and finance are not copied."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tarhab.core.database import db
from tarhab.core.records import Values, get_record, insert_record
from tarhab.events.models import Event
from tarhab.events.operations import insert_event
from tarhab.microsites.models import Microsite
from tarhab.microsites.operations import save_microsite
from tarhab.registration.models import FormField, TicketType
from tarhab.tasks.models import Task
from tarhab.workspaces.models import Member

_EVENT_ATTRIBUTES = (
    "type", "venue", "timezone", "capacity", "client_id", "is_invitation_only", "is_daily_check_in",
)  # fmt: skip


def duplicate_event(event_id: UUID, values: Values, member: Member) -> Event:
    """Return a new draft whose first day is `values["start_date"]`."""
    source = get_record(Event, event_id)
    offset = values["start_date"] - source.start_at.astimezone(ZoneInfo(source.timezone)).date()
    duplicate = insert_event(
        {
            **_read_attributes(source, *_EVENT_ATTRIBUTES),
            "name": values["name"],
            "start_at": _shift_time(source.start_at, offset, source.timezone),
            "end_at": _shift_time(source.end_at, offset, source.timezone),
        }
    )
    _copy_ticket_types(source, duplicate, offset)
    _copy_form_fields(source, duplicate)
    _copy_microsite(source, duplicate)
    _copy_tasks(source, duplicate, offset, member)
    return duplicate


def _copy_ticket_types(source: Event, duplicate: Event, offset: timedelta) -> None:
    statement = select(TicketType).filter_by(event_id=source.id).order_by(TicketType.created_at)
    for ticket_type in db.session.scalars(statement).all():
        insert_record(
            TicketType(
                **_read_attributes(ticket_type, "name", "price", "quantity", "is_public"),
                event_id=duplicate.id,
                sales_start=_shift_time(ticket_type.sales_start, offset, source.timezone),
                sales_end=_shift_time(ticket_type.sales_end, offset, source.timezone),
            )
        )


def _copy_form_fields(source: Event, duplicate: Event) -> None:
    statement = select(FormField).filter_by(event_id=source.id, removed_at=None)
    for field in db.session.scalars(statement).all():
        values = _read_attributes(field, "label", "kind", "options", "required", "order")
        db.session.add(FormField(**values, event_id=duplicate.id))


def _copy_microsite(source: Event, duplicate: Event) -> None:
    """The copy is unpublished, and gets a slug from its own name."""
    if microsite := db.session.scalar(select(Microsite).filter_by(event_id=source.id)):
        values = _read_attributes(microsite, "description", "language", "logo_id", "cover_id")
        save_microsite(duplicate.id, values)


def _copy_tasks(source: Event, duplicate: Event, offset: timedelta, member: Member) -> None:
    """Every copy starts in Todo. A former member's task is assigned to `member`."""
    statement = select(Task).filter_by(event_id=source.id).options(joinedload(Task.assignee))
    for task in db.session.scalars(statement.order_by(Task.created_at)).all():
        db.session.add(
            Task(
                **_read_attributes(task, "title", "requires_approval"),
                event_id=duplicate.id,
                assignee_id=task.assignee_id if task.assignee.user_id else member.id,
                due_at=_shift_time(task.due_at, offset, source.timezone),
            )
        )


def _shift_time(instant: datetime | None, offset: timedelta, timezone: str) -> datetime | None:
    """Add `offset` to the local time in `timezone`, so daylight saving keeps the time of day."""
    return instant and (instant.astimezone(ZoneInfo(timezone)) + offset).astimezone(UTC)


def _read_attributes(record: object, *names: str) -> Values:
    return {name: getattr(record, name) for name in names}
