"""Derives the scans' results and the guests' check-ins from stored scans, in bulk statements."""

from collections import defaultdict
from collections.abc import Container, Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from tarhab.checkin.models import CheckInScan, ScanResult
from tarhab.checkin.resolution import StoredScan, resolve_results
from tarhab.core.database import db
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.guests.revisions import advance_guest_revision


class CheckIn(NamedTuple):
    """A guest's earliest and latest `ok` scans. They differ only with daily check-in."""

    first: StoredScan
    last: StoredScan


CheckIns = dict[UUID | None, CheckIn]

SELECT_STORED_SCANS = select(*(getattr(CheckInScan, name) for name in StoredScan._fields))
_UPDATE_RESULTS = (
    update(CheckInScan)
    .where(CheckInScan.id == any_(bindparam("scan_ids", type_=ARRAY(Uuid))))
    .values(result=bindparam("new_result"))
    .execution_options(synchronize_session=False)
)

# A table with one row per guest, built from one array parameter per column.
_CHECK_IN_COLUMNS = (
    Guest.id,
    Guest.checked_in_at,
    Guest.checked_in_by,
    Guest.last_checked_in_at,
    Guest.last_checked_in_by,
    Guest.checked_in_device_name,
)
_check_ins = (
    func.unnest(
        *(bindparam(f"new_{column.key}", type_=ARRAY(column.type)) for column in _CHECK_IN_COLUMNS)
    )
    .table_valued(*(column.key for column in _CHECK_IN_COLUMNS))
    .render_derived()
)
_UPDATE_GUESTS = (
    update(Guest)
    .where(Guest.id == _check_ins.c.id)
    .values({column.key: _check_ins.c[column.key] for column in _CHECK_IN_COLUMNS[1:]})
    .values(revision=bindparam("new_revision"))
    .execution_options(synchronize_session=False)
)


def resolve_event_scans(event: Event) -> None:
    """Resolve every scan of the locked `event` again, after a change to how its days are split."""
    statement = SELECT_STORED_SCANS.where(
        CheckInScan.event_id == event.id, CheckInScan.guest_id.is_not(None)
    )
    scans = [StoredScan(*row) for row in db.session.execute(statement)]
    resolved_scans = resolve_scans(event, scans, {scan.guest_id for scan in scans})
    update_guests(event, get_check_ins(scans), get_check_ins(resolved_scans.values()))


def resolve_scans(
    event: Event, scans: list[StoredScan], guest_ids: Container[UUID | None]
) -> dict[UUID, StoredScan]:
    """Store the resolved results of the scans of `guest_ids`, and return all `scans` by id."""
    scans_by_id = {scan.id: scan for scan in scans}
    scans_by_guest = defaultdict(list)
    for scan in scans:
        if scan.guest_id in guest_ids:
            scans_by_guest[scan.guest_id].append(scan)

    changed_ids_by_result = defaultdict(list)
    for guest_scans in scans_by_guest.values():
        for scan_id, result in resolve_results(guest_scans, event).items():
            if result != scans_by_id[scan_id].result:
                scans_by_id[scan_id] = scans_by_id[scan_id]._replace(result=result)
                changed_ids_by_result[result].append(scan_id)
    for result, scan_ids in changed_ids_by_result.items():
        db.session.execute(_UPDATE_RESULTS, {"scan_ids": scan_ids, "new_result": result})
    return scans_by_id


def get_check_ins(scans: Iterable[StoredScan]) -> CheckIns:
    """Return the check-in of each guest who has an `ok` scan among `scans`."""
    check_ins: CheckIns = {}
    for scan in sorted(scans, key=lambda scan: scan.scanned_at):
        if scan.result == ScanResult.OK:
            earlier = check_ins.get(scan.guest_id)
            check_ins[scan.guest_id] = CheckIn(earlier.first if earlier else scan, scan)
    return check_ins


def update_guests(event: Event, previous: CheckIns, current: CheckIns) -> None:
    """Store the check-ins that differ between `previous` and `current`, and `arrived_count`."""
    guest_ids = [key for key in previous.keys() | current if previous.get(key) != current.get(key)]
    if not guest_ids:
        return
    check_ins = [current.get(guest_id) for guest_id in guest_ids]
    first_scans = [check_in.first if check_in else None for check_in in check_ins]
    last_scans = [check_in.last if check_in else None for check_in in check_ins]
    parameters = {
        "new_id": guest_ids,
        "new_checked_in_at": [scan and scan.scanned_at for scan in first_scans],
        "new_checked_in_by": [scan and scan.member_id for scan in first_scans],
        "new_last_checked_in_at": [scan and scan.scanned_at for scan in last_scans],
        "new_last_checked_in_by": [scan and scan.member_id for scan in last_scans],
        "new_checked_in_device_name": [scan and scan.device_name for scan in last_scans],
        "new_revision": advance_guest_revision(event),
    }
    event.arrived_count += len(current) - len(previous)
    db.session.execute(_UPDATE_GUESTS, parameters)
