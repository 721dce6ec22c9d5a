"""Scans as people read them: with the names of the guest and the member."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.orm import Bundle

from tarhab.checkin.models import CheckInScan, ScanResult, ShownResult
from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.guests.models import Guest
from tarhab.workspaces.models import Member

_RECENT_SCAN_COUNT = 20
_MAX_CANCELLED_ADMISSION_COUNT = 50
_SORT_KEYS = [CheckInScan.scanned_at, CheckInScan.id]

_is_cancelled_admission = and_(
    CheckInScan.result == ScanResult.CANCELLED, CheckInScan.shown_result == ShownResult.OK
)
_SELECT_SCANS: Select[Any] = (
    select(
        Bundle(
            "scan",
            CheckInScan.id,
            CheckInScan.guest_id,
            CheckInScan.result,
            CheckInScan.is_wrong_event,
            CheckInScan.device_id,
            CheckInScan.device_name,
            CheckInScan.scanned_at,
            _is_cancelled_admission.label("is_cancelled_admission"),
            Guest.name.label("guest_name"),
            Member.display_name.label("member_name"),
        )
    )
    .select_from(CheckInScan)
    .join(Member, Member.id == CheckInScan.member_id)
    .outerjoin(Guest, Guest.id == CheckInScan.guest_id)
)
_SELECT_NEWEST_SCANS = _SELECT_SCANS.order_by(*(key.desc() for key in _SORT_KEYS))


def list_guest_scans(guest_id: UUID, query: Values) -> Page[Any]:
    get_record(Guest, guest_id)
    statement = _SELECT_SCANS.where(CheckInScan.guest_id == guest_id)
    return fetch_page(statement, _SORT_KEYS, query, descending=True)


def list_recent_scans(event_id: UUID) -> list[Any]:
    statement = _SELECT_NEWEST_SCANS.where(CheckInScan.event_id == event_id)
    return list(db.session.scalars(statement.limit(_RECENT_SCAN_COUNT)))


def list_cancelled_admissions(event_id: UUID) -> list[Any]:
    """List the scans that a phone showed green although the ticket had been cancelled."""
    statement = _SELECT_NEWEST_SCANS.where(
        CheckInScan.event_id == event_id, _is_cancelled_admission
    )
    return list(db.session.scalars(statement.limit(_MAX_CANCELLED_ADMISSION_COUNT)))
