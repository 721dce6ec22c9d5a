import re
from datetime import datetime
from typing import Any

from marshmallow import fields

from tarhab.checkin.models import ScanResult, ShownResult
from tarhab.checkin.uploads import MAX_REPORTED_AT, MIN_REPORTED_AT
from tarhab.core.fields import BoundedList, Choice, Text
from tarhab.core.schemas import InputSchema, OutputSchema, PageSchema
from tarhab.guests.models import GuestStatus

_MAX_UPLOAD_SIZE = 500
_UNSTORABLE_CHARACTERS = re.compile("[\x00-\x1f\ud800-\udfff]")


class _DeviceText(fields.String):
    """Text that is cleaned and truncated instead of refused, so that it cannot fail a batch."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_length = max_length

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        return _UNSTORABLE_CHARACTERS.sub("\ufffd", text[: self.max_length])


class _DeviceTime(fields.AwareDateTime):
    """A time that is clamped instead of refused, so that a wrong clock cannot fail a batch."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        return min(max(instant, MIN_REPORTED_AT), MAX_REPORTED_AT)


class ScannerReportSchema(InputSchema):
    device_id = Text(100, required=True)
    device_name = _DeviceText(60, allow_none=True)


class TicketLookupSchema(InputSchema):
    qr_token = _DeviceText(200, required=True)


class UploadedScanSchema(ScannerReportSchema, TicketLookupSchema):
    id = fields.UUID(required=True)
    event_id = fields.UUID(required=True)
    scanned_at = _DeviceTime(required=True)
    result = Choice(ShownResult, load_default=ShownResult.OK)


class ScanUploadSchema(InputSchema):
    scans = BoundedList(fields.Nested(UploadedScanSchema), _MAX_UPLOAD_SIZE, required=True)


class UploadedScanResultSchema(OutputSchema):
    id = fields.UUID()
    result = Choice(ScanResult)
    guest_id = fields.UUID(allow_none=True)
    checked_in_at = fields.AwareDateTime(allow_none=True)
    error = fields.String(
        allow_none=True,
        metadata={"description": "`not_found` or `id_in_use` when the scan was not stored."},
    )


class ScanUploadResultSchema(OutputSchema):
    results = fields.List(fields.Nested(UploadedScanResultSchema))


class GuestChangesQuerySchema(InputSchema):
    cursor = Text(allow_none=True)


class SyncedGuestSchema(OutputSchema):
    id = fields.UUID()
    qr_token = fields.String()
    name = fields.String()
    company = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    ticket_type_id = fields.UUID()
    status = Choice(GuestStatus)
    payment_due = fields.Boolean()
    badge_printed = fields.Boolean()
    erased = fields.Boolean(metadata={"description": "A tombstone: delete the guest."})
    checked_in_by = fields.UUID(allow_none=True)
    checked_in_by_name = fields.String(allow_none=True)
    checked_in_device_name = fields.String(allow_none=True)
    checked_in_at = fields.AwareDateTime(allow_none=True)


class GuestChangesSchema(OutputSchema):
    items = fields.List(fields.Nested(SyncedGuestSchema))
    next_cursor = fields.String()
    has_more = fields.Boolean()
    is_reset = fields.Boolean(metadata={"description": "This page starts a full download."})
    server_time = fields.AwareDateTime()


class TicketLookupResultSchema(OutputSchema):
    guest = fields.Nested(SyncedGuestSchema, allow_none=True)
    other_event_name = fields.String(allow_none=True)


class ScanSchema(OutputSchema):
    id = fields.UUID()
    guest_id = fields.UUID(allow_none=True)
    guest_name = fields.String(allow_none=True)
    result = Choice(ScanResult)
    is_wrong_event = fields.Boolean()
    is_cancelled_admission = fields.Boolean()
    device_id = fields.String()
    device_name = fields.String(allow_none=True)
    member_name = fields.String()
    scanned_at = fields.AwareDateTime()


class ScanPageSchema(PageSchema):
    items = fields.List(fields.Nested(ScanSchema))


class ScannerSchema(OutputSchema):
    device_id = fields.String()
    device_name = fields.String(allow_none=True)
    member_name = fields.String()
    last_synced_at = fields.AwareDateTime()


class ArrivalIntervalSchema(OutputSchema):
    start_at = fields.AwareDateTime()
    arrived_count = fields.Integer()


class LiveFiguresSchema(OutputSchema):
    server_time = fields.AwareDateTime()
    capacity = fields.Integer()
    registered_count = fields.Integer()
    arrived_count = fields.Integer()
    arrivals = fields.List(
        fields.Nested(ArrivalIntervalSchema),
        metadata={"description": "The 15-minute intervals that have arrivals, oldest first."},
    )
    open_task_count = fields.Integer()
    overdue_task_count = fields.Integer()
    recent_scans = fields.List(fields.Nested(ScanSchema))
    cancelled_admissions = fields.List(fields.Nested(ScanSchema))
    scanners = fields.List(fields.Nested(ScannerSchema))
