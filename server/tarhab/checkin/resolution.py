"""The first-scan-wins rule, as a function of a guest's scans that ignores their upload order."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from tarhab.checkin.models import ScanResult, ShownResult

_REFUSED_RESULTS = (ScanResult.INVALID, ScanResult.CANCELLED)


class StoredScan(NamedTuple):
    """The columns of `CheckInScan` that decide a guest's check-in."""

    id: UUID
    guest_id: UUID | None
    shown_result: ShownResult
    result: ScanResult
    member_id: UUID
    is_by_manager: bool
    device_name: str | None
    scanned_at: datetime
    reported_at: datetime


def resolve_results(scans: Iterable[StoredScan]) -> dict[UUID, ScanResult]:
    """Return the result of each of one guest's `scans`, by id. At most one is `ok`."""
    results = {}
    admissions: list[StoredScan] = []
    for scan in sorted(scans, key=lambda scan: (scan.scanned_at, scan.reported_at, scan.id)):
        if scan.result in _REFUSED_RESULTS:
            results[scan.id] = scan.result
        elif scan.shown_result != ShownResult.UNDO:
            results[scan.id] = ScanResult.DUPLICATE if admissions else ScanResult.OK
            admissions.append(scan)
        elif _is_undo_allowed(scan, admissions):
            results[scan.id] = ScanResult.UNDO
            results.update({admission.id: ScanResult.VOIDED for admission in admissions})
            admissions = []
        else:
            results[scan.id] = ScanResult.UNDO_REFUSED
    return results


def _is_undo_allowed(undo: StoredScan, admissions: list[StoredScan]) -> bool:
    """A staff member made the check-in if theirs is the first scan, or was shown as the first."""
    return undo.is_by_manager or any(
        admission.member_id == undo.member_id
        and (index == 0 or admission.shown_result == ShownResult.OK)
        for index, admission in enumerate(admissions)
    )
