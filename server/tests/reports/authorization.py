from tests.support.matrix import MANAGERS, Operation

RECORDS = {}

PERIOD = {"from": "2027-01-01", "to": "2027-03-31"}

OPERATIONS = {
    "GET /reports/activity": Operation(MANAGERS, query=lambda ids: PERIOD),
    "GET /reports/vat": Operation(MANAGERS, query=lambda ids: PERIOD),
    "GET /reports/aging": Operation(MANAGERS),
    "GET /reports/export": Operation(MANAGERS, query=lambda ids: {**PERIOD, "report": "cash"}),
}
