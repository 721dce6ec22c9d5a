from tests.guests.factories import create_guest
from tests.support.matrix import ALL_ROLES, Operation

RECORDS = {"guest_id": lambda owner, ids: create_guest(owner, ids["event_id"])["id"]}

OPERATIONS = {
    "GET /events/{event_id}/guests": Operation(ALL_ROLES),
    "POST /events/{event_id}/guests": Operation(ALL_ROLES, body=lambda ids: {"name": "Layla"}),
    "GET /guests/{guest_id}": Operation(ALL_ROLES),
    "POST /guests/{guest_id}/cancel": Operation(ALL_ROLES),
    "POST /guests/{guest_id}/restore": Operation(ALL_ROLES),
}
