from uuid import UUID

from sqlalchemy import select, update

from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.guests.revisions import advance_guest_revision


def record_printed_badges(event_id: UUID, guest_ids: list[UUID]) -> None:
    """Accept guests who were cancelled or erased since: a phone reports offline prints late."""
    event = lock_record(Event, event_id)
    is_listed = (Guest.event_id == event.id, Guest.id.in_(guest_ids))
    if len(db.session.scalars(select(Guest.id).where(*is_listed)).all()) < len(set(guest_ids)):
        raise NotFoundError()
    db.session.execute(
        update(Guest)
        .where(*is_listed, Guest.badge_printed.is_(False))
        .values(badge_printed=True, revision=advance_guest_revision(event))
    )
