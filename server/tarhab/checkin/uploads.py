"""Stores uploaded scans and derives each guest's check-in from them.

The number of statements does not depend on the number of scans.
"""

from collections import defaultdict
from collections.abc import Container, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from tarhab.checkin.models import CheckInScan, ScanResult, ShownResult
from tarhab.checkin.resolution import StoredScan, resolve_results
from tarhab.checkin.scanners import record_scanner_syncs
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.records import Values, lock_record
from tarhab.events.models import Event, EventStatus
from tarhab.guests.models import Guest, GuestStatus
from tarhab.guests.revisions import advance_guest_revision
from tarhab.workspaces.models import Member

# A reported time outside this range comes from a phone whose clock is not set.
MIN_REPORTED_AT = datetime(2000, 1, 2, tzinfo=UTC)
MAX_REPORTED_AT = datetime(2100, 1, 1, tzinfo=UTC)


class _Ticket(NamedTuple):
    """The columns of `Guest` that a scan is checked against."""

    id: UUID
    event_id: UUID
    qr_token: str
    status: GuestStatus
    checked_in_at: datetime | None


@dataclass(frozen=True)
class UploadResult:
    id: UUID
    result: ScanResult
    guest_id: UUID | None = None
    # The time of the guest's first scan.
    checked_in_at: datetime | None = None
    # Why the scan was not stored: `not_found` for its event, or `id_in_use`.
    error: str | None = None


_SELECT_TICKETS = select(*(getattr(Guest, name) for name in _Ticket._fields)).where(
    Guest.qr_token.in_(bindparam("qr_tokens")), Guest.erased_at.is_(None)
)
_INSERT_SCANS = (
    insert(CheckInScan)
    .on_conflict_do_nothing()
    .returning(CheckInScan.id)
    .execution_options(render_nulls=True)
)
_SELECT_SCANS = select(*(getattr(CheckInScan, name) for name in StoredScan._fields)).where(
    or_(CheckInScan.id.in_(bindparam("scan_ids")), CheckInScan.guest_id.in_(bindparam("guest_ids")))
)
_UPDATE_RESULTS = (
    update(CheckInScan)
    .where(CheckInScan.id.in_(bindparam("scan_ids")))
    .values(result=bindparam("new_result"))
    .execution_options(synchronize_session=False)
)

# A table with one row per guest, built from one array parameter per column.
_CHECK_IN_COLUMNS = (
    Guest.id,
    Guest.checked_in_at,
    Guest.checked_in_by,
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
    .values(
        checked_in_at=_check_ins.c.checked_in_at,
        checked_in_by=_check_ins.c.checked_in_by,
        checked_in_device_name=_check_ins.c.checked_in_device_name,
        revision=bindparam("new_revision"),
    )
    .execution_options(synchronize_session=False)
)


def upload_scans(scans: list[Values], member: Member) -> list[UploadResult]:
    """Store the `scans` that are new, and return the result of each in the same order."""
    scans_by_event = defaultdict(list)
    for scan in scans:
        scans_by_event[scan["event_id"]].append(scan)
    results = {}
    # A fixed lock order prevents a deadlock between uploads that span the same events.
    for event_id, event_scans in sorted(scans_by_event.items()):
        for result in _upload_event_scans(event_id, event_scans, member):
            results[event_id, result.id] = result
    return [results[scan["event_id"], scan["id"]] for scan in scans]


def _upload_event_scans(event_id: UUID, scans: list[Values], member: Member) -> list[UploadResult]:
    try:
        event = lock_record(Event, event_id)
    except NotFoundError:
        return [UploadResult(scan["id"], ScanResult.INVALID, error="not_found") for scan in scans]

    tickets = _load_tickets([scan["qr_token"] for scan in scans])
    now = get_now()
    rows = [_build_row(scan, event, tickets.get(scan["qr_token"]), member, now) for scan in scans]
    inserted_ids = set(db.session.scalars(_INSERT_SCANS, rows))
    record_scanner_syncs(event.id, scans, member)

    event_tickets = {
        ticket.id: ticket for ticket in tickets.values() if ticket.event_id == event.id
    }
    stored_scans = _load_scans([scan["id"] for scan in scans], list(event_tickets))
    resolved_scans = _resolve_scans(stored_scans, event_tickets)
    first_scans = _get_first_scans(resolved_scans.values())
    previous_first_scans = _get_first_scans(
        scan for scan in stored_scans if scan.id not in inserted_ids
    )
    changed_tickets = [
        ticket
        for guest_id, ticket in event_tickets.items()
        if first_scans.get(guest_id) != previous_first_scans.get(guest_id)
    ]
    if changed_tickets:
        _update_guests(event, changed_tickets, first_scans)
    return [_build_result(scan["id"], resolved_scans, first_scans) for scan in scans]


def _load_tickets(qr_tokens: list[str]) -> dict[str, _Ticket]:
    rows = db.session.execute(_SELECT_TICKETS, {"qr_tokens": qr_tokens})
    return {row.qr_token: _Ticket(*row) for row in rows}


def _load_scans(scan_ids: list[UUID], guest_ids: list[UUID]) -> list[StoredScan]:
    rows = db.session.execute(_SELECT_SCANS, {"scan_ids": scan_ids, "guest_ids": guest_ids})
    return [StoredScan(*row) for row in rows]


def _build_row(
    scan: Values, event: Event, ticket: _Ticket | None, member: Member, now: datetime
) -> Values:
    event_ticket = ticket if ticket and ticket.event_id == event.id else None
    is_wrong_event = ticket is not event_ticket
    reported_at = scan["scanned_at"]
    return {
        "id": scan["id"],
        "event_id": event.id,
        "guest_id": event_ticket.id if event_ticket else None,
        "qr_token": None if is_wrong_event else scan["qr_token"],
        "shown_result": scan["result"],
        "result": _get_initial_result(scan["result"], event, event_ticket),
        "is_wrong_event": is_wrong_event,
        "member_id": member.id,
        "is_by_manager": member.is_manager,
        "device_id": scan["device_id"],
        "device_name": scan.get("device_name"),
        "scanned_at": reported_at if MIN_REPORTED_AT < reported_at < now else now,
        "reported_at": reported_at,
    }


def _get_initial_result(shown: ShownResult, event: Event, ticket: _Ticket | None) -> ScanResult:
    """`invalid` and `cancelled` are final; `resolve_results` decides among the others."""
    if ticket is None:
        return ScanResult.INVALID
    is_cancelled = ticket.status == GuestStatus.CANCELLED or event.status == EventStatus.CANCELLED
    if is_cancelled and shown in (ShownResult.OK, ShownResult.DUPLICATE):
        return ScanResult.CANCELLED
    return ScanResult(shown)


def _resolve_scans(
    scans: list[StoredScan], guest_ids: Container[UUID | None]
) -> dict[UUID, StoredScan]:
    """Store the resolved results of the scans of `guest_ids`, and return all `scans` by id."""
    scans_by_id = {scan.id: scan for scan in scans}
    scans_by_guest = defaultdict(list)
    for scan in scans:
        if scan.guest_id in guest_ids:
            scans_by_guest[scan.guest_id].append(scan)

    changed_ids_by_result = defaultdict(list)
    for guest_scans in scans_by_guest.values():
        for scan_id, result in resolve_results(guest_scans).items():
            if result != scans_by_id[scan_id].result:
                scans_by_id[scan_id] = scans_by_id[scan_id]._replace(result=result)
                changed_ids_by_result[result].append(scan_id)
    for result, scan_ids in changed_ids_by_result.items():
        db.session.execute(_UPDATE_RESULTS, {"scan_ids": scan_ids, "new_result": result})
    return scans_by_id


def _get_first_scans(scans: Iterable[StoredScan]) -> dict[UUID | None, StoredScan]:
    return {scan.guest_id: scan for scan in scans if scan.result == ScanResult.OK}


def _update_guests(
    event: Event, tickets: list[_Ticket], first_scans: dict[UUID | None, StoredScan]
) -> None:
    scans = [first_scans.get(ticket.id) for ticket in tickets]
    parameters = {
        "new_id": [ticket.id for ticket in tickets],
        "new_checked_in_at": [scan and scan.scanned_at for scan in scans],
        "new_checked_in_by": [scan and scan.member_id for scan in scans],
        "new_checked_in_device_name": [scan and scan.device_name for scan in scans],
        "new_revision": advance_guest_revision(event),
    }
    event.arrived_count += sum(
        (ticket.id in first_scans) - (ticket.checked_in_at is not None) for ticket in tickets
    )
    db.session.execute(_UPDATE_GUESTS, parameters)


def _build_result(
    scan_id: UUID, scans: dict[UUID, StoredScan], first_scans: dict[UUID | None, StoredScan]
) -> UploadResult:
    scan = scans.get(scan_id)
    if scan is None:
        return UploadResult(scan_id, ScanResult.INVALID, error="id_in_use")
    first_scan = first_scans.get(scan.guest_id)
    checked_in_at = first_scan.scanned_at if first_scan else None
    return UploadResult(scan_id, scan.result, scan.guest_id, checked_in_at)
