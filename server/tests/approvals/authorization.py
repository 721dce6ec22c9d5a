from tests.support.matrix import MANAGERS, Operation

RECORDS = {}

OPERATIONS = {"GET /approvals": Operation(MANAGERS, query=lambda ids: {"eventId": ids["event_id"]})}
