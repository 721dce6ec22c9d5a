from tests.contacts.factories import build_contact, create_contact
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {"contact_id": lambda owner, ids: create_contact(owner)["id"]}

OPERATIONS = {
    "GET /contacts": Operation(ALL_ROLES),
    "POST /contacts": Operation(ALL_ROLES, body=lambda ids: build_contact()),
    "GET /contacts/{contact_id}": Operation(ALL_ROLES),
    "PATCH /contacts/{contact_id}": Operation(MANAGERS, body=lambda ids: {"name": "Renamed"}),
}
