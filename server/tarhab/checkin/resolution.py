"""The first-scan-wins rule, as a function of a guest's scans that ignores their upload order."""

from collections.abc import Iterable
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from tarhab.checkin.days import get_check_in_day
from tarhab.checkin.models import ScanResult, ShownResult
from tarhab.events.models import Event

_REFUSED_RESULTS = (ScanResult.INVALID, ScanResult.CANCELLED)


class StoredScan(NamedTuple):
    """The columns of `CheckInScan` that decide a guest's check-in."""

    id: UUID
    guest_id: UUID | None
    shown_result: ShownResult
    result: ScanResult
    member_id: UUID
    is_by_manager: bool
    is_daily: bool
    device_name: str | None
    scanned_at: datetime
    reported_at: datetime


def resolve_results(scans: Iterable[StoredScan], event: Event) -> dict[UUID, ScanResult]:
    """Return the result of each of one guest's `scans`, by id.

    At most one is `ok`, or one per day if `event` has daily check-in.
    """
    results, admissions = _apply_undos(scans, event.timezone)
    admitted_days: set[date | None] = set()
    for scan in admissions:
        day = get_check_in_day(scan.scanned_at, event.timezone) if event.is_daily_check_in else None
        results[scan.id] = ScanResult.DUPLICATE if day in admitted_days else ScanResult.OK
        admitted_days.add(day)
    return results


def _apply_undos(
    scans: Iterable[StoredScan], timezone: str
) -> tuple[dict[UUID, ScanResult], list[StoredScan]]:
    """Return the admissions that no undo voids, oldest first, after the other scans' results."""
    results = {}
    admissions: list[StoredScan] = []
    latest_admission = None
    for scan in sorted(scans, key=lambda scan: (scan.scanned_at, scan.reported_at, scan.id)):
        if scan.result in _REFUSED_RESULTS:
            results[scan.id] = scan.result
        elif scan.shown_result != ShownResult.UNDO:
            admissions.append(scan)
            latest_admission = scan
        else:
            targets = admissions
            if scan.is_daily and latest_admission:
                targets = _select_same_day(admissions, latest_admission, timezone)
            if _is_undo_allowed(scan, targets):
                results[scan.id] = ScanResult.UNDO
                results.update({target.id: ScanResult.VOIDED for target in targets})
                admissions = [admission for admission in admissions if admission.id not in results]
            else:
                results[scan.id] = ScanResult.UNDO_REFUSED
    return results, admissions


def _select_same_day(scans: list[StoredScan], other: StoredScan, timezone: str) -> list[StoredScan]:
    day = get_check_in_day(other.scanned_at, timezone)
    return [scan for scan in scans if get_check_in_day(scan.scanned_at, timezone) == day]


def _is_undo_allowed(undo: StoredScan, admissions: list[StoredScan]) -> bool:
    """A staff member made the check-in if theirs is the first scan, or was shown as the first."""
    return undo.is_by_manager or any(
        admission.member_id == undo.member_id
        and (index == 0 or admission.shown_result == ShownResult.OK)
        for index, admission in enumerate(admissions)
    )
