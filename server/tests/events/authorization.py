from tests.events.factories import build_event, create_event
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {"event_id": lambda owner, ids: create_event(owner)["id"]}

OPERATIONS = {
    "GET /events": Operation(ALL_ROLES),
    "POST /events": Operation(MANAGERS, body=lambda ids: build_event(clientId=ids["contact_id"])),
    "GET /events/{event_id}": Operation(ALL_ROLES),
    "PATCH /events/{event_id}": Operation(
        MANAGERS, body=lambda ids: {"clientId": ids["contact_id"]}
    ),
    "POST /events/{event_id}/duplicate": Operation(
        MANAGERS, body=lambda ids: {"name": "Next summit", "startDate": "2040-02-10"}
    ),
    "DELETE /events/{event_id}": Operation(MANAGERS),
    "GET /events/{event_id}/overview": Operation(ALL_ROLES),
    "GET /venues": Operation(MANAGERS),
}
