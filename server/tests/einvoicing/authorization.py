from tests.support.matrix import MANAGERS, OWNERS, Operation

RECORDS = {}

OPERATIONS = {
    "GET /einvoicing": Operation(OWNERS),
    "POST /einvoicing/onboarding": Operation(OWNERS, body=lambda ids: {"otp": "123456"}),
    "POST /einvoicing/onboarding/resume": Operation(OWNERS),
    "POST /invoices/{invoice_id}/resubmit": Operation(MANAGERS),
    "GET /invoices/{invoice_id}/xml": Operation(MANAGERS),
}
