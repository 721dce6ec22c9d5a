from tests.support.matrix import MANAGERS, Operation

RECORDS = {}

OPERATIONS = {
    "GET /guests/{guest_id}/payment": Operation(MANAGERS),
    "POST /guests/{guest_id}/payment": Operation(
        MANAGERS, body=lambda ids: {"method": "cash", "clientId": ids["contact_id"]}
    ),
}
