"""The phones that scan at an event, and when each last reached the server."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert

from tarhab.checkin.models import Scanner
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.records import Values, lock_record
from tarhab.events.models import Event
from tarhab.workspaces.models import Member

_MAX_LISTED_SCANNERS = 100

_insert = insert(Scanner)
_UPSERT_SCANNERS = _insert.on_conflict_do_update(
    index_elements=[Scanner.event_id, Scanner.device_id],
    set_={name: _insert.excluded[name] for name in ("device_name", "member_id", "last_synced_at")},
).execution_options(dml_strategy="raw")


def report_scanner(event_id: UUID, device: Values, member: Member) -> None:
    event = lock_record(Event, event_id)
    record_scanner_syncs(event.id, [device], member)


def record_scanner_syncs(event_id: UUID, devices: list[Values], member: Member) -> None:
    """The event must be locked. A `device_id` that is repeated keeps its last `device_name`."""
    names = {device["device_id"]: device.get("device_name") for device in devices}
    shared_values = {"event_id": event_id, "member_id": member.id, "last_synced_at": get_now()}
    rows = [
        {"device_id": device_id, "device_name": name, **shared_values}
        for device_id, name in names.items()
    ]
    db.session.execute(_UPSERT_SCANNERS, rows)


def list_scanners(event_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    statement = (
        select(
            Scanner.device_id,
            Scanner.device_name,
            Scanner.last_synced_at,
            Member.display_name.label("member_name"),
        )
        .join(Member, Member.id == Scanner.member_id)
        .where(Scanner.event_id == event_id)
        .order_by(Scanner.last_synced_at.desc())
        .limit(_MAX_LISTED_SCANNERS)
    )
    return db.session.execute(statement).all()
