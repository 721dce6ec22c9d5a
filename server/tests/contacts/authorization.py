from tests.contacts.factories import build_contact, create_contact, create_note
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {
    "contact_id": lambda owner, ids: create_contact(owner)["id"],
    "note_id": lambda owner, ids: create_note(owner, create_contact(owner))["id"],
}

OPERATIONS = {
    "GET /contacts": Operation(ALL_ROLES),
    "POST /contacts": Operation(ALL_ROLES, body=lambda ids: build_contact()),
    "GET /contacts/{contact_id}": Operation(ALL_ROLES),
    "PATCH /contacts/{contact_id}": Operation(MANAGERS, body=lambda ids: {"name": "Renamed"}),
    "DELETE /contacts/{contact_id}": Operation(MANAGERS),
    "GET /contact-tags": Operation(ALL_ROLES),
    "GET /contacts/{contact_id}/totals": Operation(MANAGERS),
    "GET /contacts/{contact_id}/timeline": Operation(ALL_ROLES),
    "POST /contacts/{contact_id}/notes": Operation(ALL_ROLES, body=lambda ids: {"text": "Called"}),
    "DELETE /notes/{note_id}": Operation(ALL_ROLES),
}
