from tests.contacts.factories import create_contact


def build_line(**overrides):
    """2 × 1,000 at 15% VAT, which totals 2,300."""
    line = {"description": "Stage production", "qty": "2", "unitPrice": "1000", "vatRate": "0.15"}
    return {**line, **overrides}


def create_invoice(api, **overrides):
    client_id = overrides.get("clientId") or create_contact(api)["id"]
    return api.post("/invoices", {"clientId": client_id, "lines": [build_line()], **overrides})


def get_invoice(api, invoice):
    return api.get(f"/invoices/{invoice['id']}")


def build_payment(amount, **overrides):
    return {"amount": amount, "method": "transfer", **overrides}


def create_payment(api, invoice, amount, **overrides):
    return api.post(f"/invoices/{invoice['id']}/payments", build_payment(amount, **overrides))


def build_credit_note(amount=None, line_index=0):
    """Credit the net `amount` of one line, or the whole invoice."""
    lines = {"lines": [{"lineIndex": line_index, "amount": amount}]} if amount else {}
    return {"reason": "Smaller stage", **lines}


def create_credit_note(api, invoice, amount=None, line_index=0):
    body = build_credit_note(amount, line_index)
    return api.post(f"/invoices/{invoice['id']}/credit-notes", body)
