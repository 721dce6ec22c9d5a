from tests.checkin.factories import build_scan
from tests.support.matrix import ALL_ROLES, Operation

RECORDS = {}

OPERATIONS = {
    "POST /scans/sync": Operation(
        ALL_ROLES,
        body=lambda ids: {"scans": [build_scan({"eventId": ids["event_id"], "qrToken": "code"})]},
        batch_ids=("event_id",),
    ),
    "GET /events/{event_id}/guests/changes": Operation(ALL_ROLES),
    "POST /events/{event_id}/ticket-lookup": Operation(
        ALL_ROLES, body=lambda ids: {"qrToken": "code"}
    ),
    "POST /events/{event_id}/scanners": Operation(
        ALL_ROLES, body=lambda ids: {"deviceId": "phone-1"}
    ),
    "GET /events/{event_id}/live": Operation(ALL_ROLES),
    "GET /guests/{guest_id}/scans": Operation(ALL_ROLES),
}
