"""The command center's figures."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from tarhab.checkin.days import get_today_start
from tarhab.checkin.history import list_cancelled_admissions, list_recent_scans
from tarhab.checkin.models import CheckInScan, ScanResult
from tarhab.checkin.scanners import list_scanners
from tarhab.checkin.walk_ins import list_over_capacity_walk_ins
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
    today_start = get_today_start(event)
    arrivals = _count_arrivals(event_id, today_start)
    return {
        "server_time": get_now(),
        "capacity": event.capacity,
        "registered_count": event.registered_count,
        "arrived_count": _sum_arrivals(arrivals) if today_start else event.arrived_count,
        "is_today_only": today_start is not None,
        "arrivals": arrivals,
        "open_task_count": task_counts.open_count,
        "overdue_task_count": task_counts.overdue_count,
        "recent_scans": list_recent_scans(event_id),
        "cancelled_admissions": list_cancelled_admissions(event_id) if member.is_manager else [],
        "over_capacity_walk_ins": list_over_capacity_walk_ins(event_id)
        if member.is_manager
        else [],
        "scanners": list_scanners(event_id),
    }


def count_today_arrivals(event: Event) -> int | None:
    """Return None when the count covers the whole `event`; see `get_today_start`."""
    today_start = get_today_start(event)
    return _sum_arrivals(_count_arrivals(event.id, today_start)) if today_start else None


def _count_arrivals(event_id: UUID, start_at: datetime | None) -> Sequence[Any]:
    statement = _SELECT_ARRIVALS
    if start_at:
        statement = statement.where(CheckInScan.scanned_at >= start_at)
    return db.session.execute(statement, {"event_id": event_id}).all()


def _sum_arrivals(intervals: Sequence[Any]) -> int:
    return sum(interval.arrived_count for interval in intervals)
