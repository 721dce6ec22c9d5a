from tests.guests.factories import create_guest
from tests.messaging.factories import (
    CREDENTIALS,
    build_message,
    build_template,
    create_template,
    list_sends,
    send_message,
)
from tests.support.matrix import MANAGERS, OWNERS, Operation


def create_message(owner, ids):
    create_guest(owner, ids["event_id"], email="layla@example.com")
    return send_message(owner, ids["event_id"])["id"]


def build_selection(ids):
    return {
        "templateId": ids["template_id"],
        "audience": "ticket_type",
        "ticketTypeId": ids["ticket_type_id"],
    }


RECORDS = {
    "template_id": lambda owner, ids: create_template(owner)["id"],
    "message_id": create_message,
    "send_id": lambda owner, ids: list_sends(owner, {"id": ids["message_id"]})[0]["id"],
}

OPERATIONS = {
    "GET /message-templates": Operation(MANAGERS),
    "POST /message-templates": Operation(MANAGERS, body=lambda ids: build_template()),
    "PATCH /message-templates/{template_id}": Operation(MANAGERS, body=lambda ids: {"name": "A"}),
    "DELETE /message-templates/{template_id}": Operation(MANAGERS),
    "PUT /message-templates/{template_id}/mapping": Operation(
        MANAGERS, body=lambda ids: {"name": "A", "parameters": []}
    ),
    "GET /events/{event_id}/messages": Operation(MANAGERS),
    "POST /events/{event_id}/messages": Operation(
        MANAGERS, body=lambda ids: build_message(ids["template_id"], **build_selection(ids))
    ),
    "GET /events/{event_id}/messages/preview": Operation(MANAGERS, query=build_selection),
    "GET /events/{event_id}/messages/skipped-guests": Operation(MANAGERS, query=build_selection),
    "POST /events/{event_id}/messages/test": Operation(
        MANAGERS, body=lambda ids: {"templateId": ids["template_id"]}
    ),
    "GET /messages/{message_id}": Operation(MANAGERS),
    "GET /messages/{message_id}/sends": Operation(MANAGERS),
    "POST /messages/{message_id}/stop": Operation(MANAGERS),
    "POST /messages/{message_id}/retry": Operation(MANAGERS),
    "POST /message-sends/{send_id}/resend": Operation(MANAGERS),
    "GET /whatsapp/status": Operation(MANAGERS),
    "GET /whatsapp/settings": Operation(OWNERS),
    "PUT /whatsapp/settings": Operation(OWNERS, body=lambda ids: CREDENTIALS),
    "DELETE /whatsapp/settings": Operation(OWNERS),
    "POST /whatsapp/templates/refresh": Operation(MANAGERS),
}
