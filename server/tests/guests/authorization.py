from tests.guests.factories import create_guest
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {"guest_id": lambda owner, ids: create_guest(owner, ids["event_id"])["id"]}

OPERATIONS = {
    "GET /events/{event_id}/guests": Operation(ALL_ROLES),
    "POST /events/{event_id}/guests": Operation(
        ALL_ROLES, body=lambda ids: {"name": "Layla", "ticketTypeId": ids["ticket_type_id"]}
    ),
    "GET /events/{event_id}/guests/contacts": Operation(ALL_ROLES),
    "POST /events/{event_id}/guests/contacts": Operation(
        ALL_ROLES,
        body=lambda ids: {"contactIds": [ids["contact_id"]], "ticketTypeId": ids["ticket_type_id"]},
    ),
    "POST /events/{event_id}/guests/badges": Operation(
        ALL_ROLES, body=lambda ids: {"guestIds": [ids["guest_id"]]}
    ),
    "GET /events/{event_id}/guests/export": Operation(MANAGERS),
    "GET /guests/{guest_id}": Operation(ALL_ROLES),
    "PATCH /guests/{guest_id}": Operation(
        ALL_ROLES, body=lambda ids: {"ticketTypeId": ids["ticket_type_id"]}
    ),
    "DELETE /guests/{guest_id}": Operation(MANAGERS),
    "PUT /guests/{guest_id}/rsvp": Operation(
        ALL_ROLES, body=lambda _ids: {"status": "accepted", "companionNames": []}
    ),
    "GET /guests/{guest_id}/ticket-link": Operation(ALL_ROLES),
    "POST /guests/{guest_id}/resend-ticket": Operation(ALL_ROLES),
    "POST /guests/{guest_id}/cancel": Operation(ALL_ROLES),
    "POST /guests/{guest_id}/restore": Operation(ALL_ROLES),
}
