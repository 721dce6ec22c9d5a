from datetime import timedelta

from sqlalchemy import and_, or_, select

from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces
from tarhab.events.models import Event, EventStatus
from tarhab.events.operations import get_scheduled_status, set_event_status


@schedule_job(timedelta(seconds=30))
def advance_event_statuses() -> None:
    """Make published events live at their start, and close them after their end.

    A status that was set after the start or the end is a manager's choice, and stays.
    """
    now = get_now()
    has_started = and_(
        Event.status == EventStatus.PUBLISHED,
        Event.start_at <= now,
        Event.status_changed_at < Event.start_at,
    )
    has_ended = and_(
        Event.status.in_([EventStatus.PUBLISHED, EventStatus.LIVE]),
        Event.end_at <= now,
        Event.status_changed_at < Event.end_at,
    )
    statement = (
        select(Event)
        .where(or_(has_started, has_ended))
        .with_for_update(key_share=True, skip_locked=True)
    )
    for event in db.session.scalars(across_workspaces(statement)).all():
        set_event_status(event, get_scheduled_status(event))
