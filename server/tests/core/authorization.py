from tests.support.matrix import ANYONE, Operation

RECORDS = {}

OPERATIONS = {"GET /health": Operation(ANYONE)}
