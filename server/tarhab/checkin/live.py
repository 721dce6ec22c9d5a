"""The command center's figures."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from tarhab.checkin.history import list_cancelled_admissions, list_recent_scans
from tarhab.checkin.models import CheckInScan, ScanResult
from tarhab.checkin.scanners import list_scanners
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.tasks.counts import count_tasks
from tarhab.workspaces.models import Member

# Every UTC offset is a multiple of this, so an interval starts on a quarter hour in any time zone.
_INTERVAL = timedelta(minutes=15)

_interval_start = func.date_bin(
    _INTERVAL, CheckInScan.scanned_at, datetime(2000, 1, 1, tzinfo=UTC)
).label("start_at")
_SELECT_ARRIVALS = (
    select(_interval_start, func.count().label("arrived_count"))
    .where(CheckInScan.event_id == bindparam("event_id"), CheckInScan.result == ScanResult.OK)
    .group_by(_interval_start)
    .order_by(_interval_start)
)


def get_live_figures(event_id: UUID, member: Member) -> Values:
    event = get_record(Event, event_id)
    task_counts = count_tasks(event_id)
    return {
        "server_time": get_now(),
        "capacity": event.capacity,
        "registered_count": event.registered_count,
        "arrived_count": event.arrived_count,
        "arrivals": _count_arrivals(event_id),
        "open_task_count": task_counts.open_count,
        "overdue_task_count": task_counts.overdue_count,
        "recent_scans": list_recent_scans(event_id),
        "cancelled_admissions": list_cancelled_admissions(event_id) if member.is_manager else [],
        "scanners": list_scanners(event_id),
    }


def _count_arrivals(event_id: UUID) -> Sequence[Any]:
    return db.session.execute(_SELECT_ARRIVALS, {"event_id": event_id}).all()
