from tests.support.matrix import ANYONE, Operation

RECORDS = {}

OPERATIONS = {"GET /auth/sso": Operation(ANYONE), "POST /auth/sso/exchange": Operation(ANYONE)}
