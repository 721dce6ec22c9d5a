from tests.invoices.factories import (
    build_credit_note,
    build_line,
    build_payment,
    create_invoice,
    create_payment,
)
from tests.support.matrix import MANAGERS, Operation


def build_references(ids):
    return {"clientId": ids["contact_id"], "eventId": ids["event_id"]}


RECORDS = {
    "invoice_id": lambda owner, ids: create_invoice(owner)["id"],
    "payment_id": lambda owner, ids: create_payment(owner, create_invoice(owner), "100")["id"],
}

OPERATIONS = {
    "GET /invoices": Operation(MANAGERS, query=build_references),
    "POST /invoices": Operation(
        MANAGERS, body=lambda ids: {**build_references(ids), "lines": [build_line()]}
    ),
    "GET /invoices/receivables": Operation(MANAGERS),
    "GET /invoices/{invoice_id}": Operation(MANAGERS),
    "POST /invoices/{invoice_id}/credit-notes": Operation(
        MANAGERS, body=lambda ids: build_credit_note()
    ),
    "POST /invoices/{invoice_id}/credit-notes/preview": Operation(
        MANAGERS, body=lambda ids: build_credit_note()
    ),
    "POST /invoices/{invoice_id}/payments": Operation(
        MANAGERS, body=lambda ids: build_payment("100")
    ),
    "POST /invoices/{invoice_id}/refunds": Operation(
        MANAGERS, body=lambda ids: build_payment("100", reason="Overpaid")
    ),
    "GET /payments": Operation(MANAGERS, query=lambda ids: {"eventId": ids["event_id"]}),
    "POST /payments/{payment_id}/reverse": Operation(
        MANAGERS, body=lambda ids: {"reason": "Mistyped"}
    ),
}
