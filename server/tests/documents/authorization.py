from tests.support.matrix import MANAGERS, Operation

RECORDS = {}

OPERATIONS = {
    "GET /line-suggestions": Operation(MANAGERS),
    "GET /vat-exemptions": Operation(MANAGERS),
    "GET /quotations/{quotation_id}/document": Operation(MANAGERS),
    "GET /invoices/{invoice_id}/document": Operation(MANAGERS),
}
