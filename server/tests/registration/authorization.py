from tests.registration.factories import build_form_field, create_form_field, create_ticket_type
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {
    "ticket_type_id": lambda owner, ids: create_ticket_type(owner, ids["event_id"])["id"],
    "form_field_id": lambda owner, ids: create_form_field(owner, ids["event_id"])["id"],
}

OPERATIONS = {
    "GET /events/{event_id}/ticket-types": Operation(ALL_ROLES),
    "POST /events/{event_id}/ticket-types": Operation(
        MANAGERS, body=lambda ids: {"name": "VIP", "price": "0", "quantity": 5}
    ),
    "PATCH /ticket-types/{ticket_type_id}": Operation(MANAGERS, body=lambda ids: {"name": "VIP"}),
    "DELETE /ticket-types/{ticket_type_id}": Operation(MANAGERS),
    "GET /events/{event_id}/form-fields": Operation(ALL_ROLES),
    "POST /events/{event_id}/form-fields": Operation(MANAGERS, body=lambda ids: build_form_field()),
    "PUT /events/{event_id}/form-fields/order": Operation(
        MANAGERS, body=lambda ids: {"ids": [ids["form_field_id"]]}
    ),
    "PATCH /form-fields/{form_field_id}": Operation(MANAGERS, body=lambda ids: {"required": True}),
    "DELETE /form-fields/{form_field_id}": Operation(MANAGERS),
}
