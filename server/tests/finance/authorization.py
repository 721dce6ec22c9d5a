from tests.support.matrix import MANAGERS, Operation

RECORDS = {}

OPERATIONS = {"GET /events/{event_id}/finance": Operation(MANAGERS)}
