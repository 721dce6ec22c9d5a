from tests.guest_import.factories import build_upload
from tests.support.matrix import ALL_ROLES, Operation

RECORDS = {}

OPERATIONS = {
    "POST /events/{event_id}/guests/import": Operation(
        ALL_ROLES, form=lambda ids: build_upload("Name\nLayla", ticketTypeId=ids["ticket_type_id"])
    ),
}
