"""Stores uploaded scans and derives each guest's check-in from them.

The number of statements depends on the number of new walk-ins, and not on that of scans.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert

from tarhab.checkin.check_ins import (
    SELECT_STORED_SCANS,
    CheckIns,
    get_check_ins,
    resolve_scans,
    update_guests,
)
from tarhab.checkin.models import CheckInScan, ScanResult, ShownResult
from tarhab.checkin.resolution import StoredScan
from tarhab.checkin.scanners import record_scanner_syncs
from tarhab.checkin.walk_ins import register_walk_ins
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.records import Values, lock_record
from tarhab.events.models import Event, EventStatus
from tarhab.guests.models import Guest, GuestStatus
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
# The raw strategy skips the per-row work of an ORM insert. Column defaults still apply.
_INSERT_SCANS = (
    insert(CheckInScan)
    .on_conflict_do_nothing()
    .returning(CheckInScan.id)
    .execution_options(dml_strategy="raw")
)
_SELECT_SCANS = SELECT_STORED_SCANS.where(
    or_(CheckInScan.id.in_(bindparam("scan_ids")), CheckInScan.guest_id.in_(bindparam("guest_ids")))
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

    register_walk_ins(event, scans)
    tickets = _load_tickets([scan["qr_token"] for scan in scans])
    now = get_now()
    rows = [_build_row(scan, event, tickets.get(scan["qr_token"]), member, now) for scan in scans]
    inserted_ids = set(db.session.scalars(_INSERT_SCANS, rows))
    record_scanner_syncs(event.id, scans, member)

    guest_ids = {ticket.id for ticket in tickets.values() if ticket.event_id == event.id}
    stored_scans = _load_scans([scan["id"] for scan in scans], list(guest_ids))
    resolved_scans = resolve_scans(event, stored_scans, guest_ids)
    check_ins = get_check_ins(resolved_scans.values())
    previous_check_ins = get_check_ins(scan for scan in stored_scans if scan.id not in inserted_ids)
    update_guests(event, previous_check_ins, check_ins)
    return [_build_result(scan["id"], resolved_scans, check_ins) for scan in scans]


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
        "is_daily": event.is_daily_check_in,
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


def _build_result(
    scan_id: UUID, scans: dict[UUID, StoredScan], check_ins: CheckIns
) -> UploadResult:
    scan = scans.get(scan_id)
    if scan is None:
        return UploadResult(scan_id, ScanResult.INVALID, error="id_in_use")
    check_in = check_ins.get(scan.guest_id)
    checked_in_at = check_in.first.scanned_at if check_in else None
    return UploadResult(scan_id, scan.result, scan.guest_id, checked_in_at)
