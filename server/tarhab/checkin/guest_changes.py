"""The feed from which phones build their guest cache.

Rows are formatted by PostgreSQL and returned as JSON-ready dictionaries, because marshmallow
would take longer than the query. `SyncedGuestSchema` documents their shape.
"""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import Text, Uuid, bindparam, cast, delete, func, select, tuple_

from tarhab.checkin.models import SyncEpoch
from tarhab.core.clock import get_now
from tarhab.core.database import JsonObject, db
from tarhab.core.errors import InvalidInputError, NotFoundError
from tarhab.core.records import get_record, insert_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.workspaces.models import Member

PAGE_SIZE = 1000
_MAX_ID = UUID(int=2**128 - 1)
_INITIAL_EPOCH = UUID(int=0)
_ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


class _Cursor(NamedTuple):
    """The last `(revision, guest_id)` that a phone has received."""

    epoch: UUID
    event_id: UUID
    revision: int
    guest_id: UUID

    def encode(self) -> str:
        return f"{self.epoch.hex}.{self.event_id.hex}.{self.revision}.{self.guest_id.hex}"


_GUEST_COLUMNS: dict[str, Any] = {
    "id": cast(Guest.id, Text),
    "qrToken": Guest.qr_token,
    "name": Guest.name,
    "company": Guest.company,
    "email": Guest.email,
    "phone": Guest.phone,
    "ticketTypeId": cast(Guest.ticket_type_id, Text),
    "status": cast(Guest.status, Text),
    "paymentDue": Guest.payment_due,
    "badgePrinted": Guest.badge_printed,
    "isVip": Guest.is_vip,
    "note": Guest.note,
    "rsvpStatus": cast(Guest.rsvp_status, Text),
    "hostGuestId": cast(Guest.host_guest_id, Text),
    "companionAllowance": Guest.companion_allowance,
    "isWalkIn": Guest.is_walk_in,
    "isOverCapacity": Guest.is_over_capacity,
    "erased": Guest.erased_at.is_not(None),
    "checkedInBy": cast(Guest.last_checked_in_by, Text),
    "checkedInByName": Member.display_name,
    "checkedInDeviceName": Guest.checked_in_device_name,
    "checkedInAt": func.to_char(Guest.last_checked_in_at, _ISO_8601_FORMAT),
}
_SELECT_GUESTS = (
    select(*(column.label(name) for name, column in _GUEST_COLUMNS.items()))
    .select_from(Guest)
    .outerjoin(Member, Member.id == Guest.last_checked_in_by)
    .where(Guest.event_id == bindparam("event_id"))
)
_SELECT_CHANGES = (
    _SELECT_GUESTS.add_columns(Guest.revision)
    .where(
        tuple_(Guest.revision, Guest.id)
        > tuple_(bindparam("revision"), bindparam("guest_id", type_=Uuid))
    )
    .order_by(Guest.revision, Guest.id)
    .limit(PAGE_SIZE + 1)
)
_SELECT_GUEST_BY_TOKEN = _SELECT_GUESTS.where(
    Guest.qr_token == bindparam("qr_token"), Guest.erased_at.is_(None)
)
_SELECT_SYNC_STATE = select(
    Event.guest_revision,
    Event.is_daily_check_in,
    Event.timezone,
    Event.end_at,
    select(SyncEpoch.id).limit(1).scalar_subquery(),
).where(Event.id == bindparam("event_id"))


def list_guest_changes(event_id: UUID, encoded_cursor: str | None) -> JsonObject:
    """Return the guests changed after `encoded_cursor`, or the first page if it is obsolete."""
    state = db.session.execute(_SELECT_SYNC_STATE, {"event_id": event_id}).one_or_none()
    if state is None:
        raise NotFoundError()
    revision, is_daily_check_in, timezone, end_at, epoch = state
    latest = _Cursor(epoch or _INITIAL_EPOCH, event_id, revision, _MAX_ID)

    cursor = _decode_cursor(encoded_cursor) if encoded_cursor else None
    is_reset = False
    if cursor is None or not _is_cursor_valid(cursor, latest):
        cursor, is_reset = latest._replace(revision=-1), True

    rows = [] if cursor == latest else db.session.execute(_SELECT_CHANGES, cursor._asdict()).all()
    has_more = len(rows) > PAGE_SIZE
    rows = rows[:PAGE_SIZE]
    if has_more:
        cursor = latest._replace(revision=rows[-1].revision, guest_id=UUID(rows[-1].id))
    else:
        # A guest may have changed between the two statements.
        cursor = latest._replace(revision=max(revision, rows[-1].revision if rows else 0))
    schedule = {"timezone": timezone, "endAt": end_at.isoformat()}
    return {
        "items": [_build_guest(row) for row in rows],
        "nextCursor": cursor.encode(),
        "hasMore": has_more,
        "isReset": is_reset,
        "dailyCheckIn": schedule if is_daily_check_in else None,
        "serverTime": get_now().isoformat(timespec="milliseconds"),
    }


def look_up_ticket(event_id: UUID, qr_token: str) -> JsonObject:
    """Find `qr_token` in the event, or else name the workspace's event that it belongs to."""
    get_record(Event, event_id)
    parameters = {"event_id": event_id, "qr_token": qr_token}
    if row := db.session.execute(_SELECT_GUEST_BY_TOKEN, parameters).one_or_none():
        return {"guest": _build_guest(row), "otherEventName": None}
    other_event_name = db.session.scalar(
        select(Event.name)
        .join(Guest, Guest.event_id == Event.id)
        .where(Guest.qr_token == qr_token, Guest.erased_at.is_(None))
    )
    return {"guest": None, "otherEventName": other_event_name}


def rotate_sync_epoch() -> None:
    """Make every phone download its guest lists again."""
    db.session.execute(delete(SyncEpoch))
    insert_record(SyncEpoch())


def _build_guest(row: Iterable[Any]) -> JsonObject:
    return dict(zip(_GUEST_COLUMNS, row, strict=False))


def _decode_cursor(encoded_cursor: str) -> _Cursor:
    try:
        epoch, event_id, revision, guest_id = encoded_cursor.split(".")
        return _Cursor(UUID(epoch), UUID(event_id), int(revision), UUID(guest_id))
    except ValueError:
        raise InvalidInputError({"cursor": _("This value isn’t valid.")}) from None


def _is_cursor_valid(cursor: _Cursor, latest: _Cursor) -> bool:
    """A revision above the latest means that the database was restored from a backup."""
    is_same_feed = (cursor.epoch, cursor.event_id) == (latest.epoch, latest.event_id)
    return is_same_feed and 0 <= cursor.revision <= latest.revision
