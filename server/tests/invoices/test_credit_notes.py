from functools import partial

import pytest

from tests.invoices.factories import (
    build_credit_note,
    build_line,
    build_payment,
    create_credit_note,
    create_invoice,
    create_payment,
    get_invoice,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def invoice(owner):
    return create_invoice(owner)


def send_credit_note(api, invoice, amount=None, line_index=0):
    body = build_credit_note(amount, line_index)
    return api.send("POST", f"/invoices/{invoice['id']}/credit-notes", body)


def test_crediting_400_net_gives_460_with_vat_60(owner, invoice):
    credit_note = create_credit_note(owner, invoice, "400")

    assert (credit_note["total"], credit_note["vatTotal"]) == ("460.00", "60.00")


def test_crediting_1700_net_after_400_is_refused(owner, invoice):
    create_credit_note(owner, invoice, "400")

    response = send_credit_note(owner, invoice, "1700")

    assert (response.status_code, list(response.json["fieldErrors"])) == (409, ["lines.0.amount"])


def test_a_credit_note_has_its_own_series_and_references_its_invoice(owner, invoice):
    credit_note = create_credit_note(owner, invoice)

    assert (credit_note["number"], credit_note["kind"]) == ("CN-00001", "credit_note")
    assert credit_note["originalInvoice"]["number"] == invoice["number"]


def test_a_preview_gives_the_totals_and_issues_nothing(owner, invoice):
    totals = owner.post(f"/invoices/{invoice['id']}/credit-notes/preview", build_credit_note("400"))

    assert totals == {"subtotal": "400.00", "vatTotal": "60.00", "total": "460.00"}
    assert get_invoice(owner, invoice)["creditNotes"] == []


def test_whole_units_keep_the_unit_price(owner, invoice):
    [line] = create_credit_note(owner, invoice, "1000")["lines"]

    assert (line["qty"], line["unitPrice"]) == ("1", "1000.00")


def test_the_last_credit_of_a_line_takes_its_remaining_vat(owner):
    invoice = create_invoice(owner, lines=[build_line(qty="3", unitPrice="10.10")])

    vat_totals = [create_credit_note(owner, invoice, "10.10")["vatTotal"] for _ in range(3)]

    assert (invoice["vatTotal"], vat_totals) == ("4.55", ["1.52", "1.52", "1.51"])


def test_omitting_the_lines_credits_what_is_left_and_voids_the_invoice(owner, invoice):
    create_credit_note(owner, invoice, "400")

    assert create_credit_note(owner, invoice)["total"] == "1840.00"
    assert get_invoice(owner, invoice)["status"] == "void"


def test_a_void_invoice_and_a_credit_note_cannot_be_credited(owner, invoice):
    credit_note = create_credit_note(owner, invoice)

    assert send_credit_note(owner, invoice).json["code"] == "nothing_to_credit"
    assert send_credit_note(owner, credit_note).json["code"] == "nothing_to_credit"


def test_the_balance_excludes_credit_notes(owner, invoice):
    create_credit_note(owner, invoice, "400")

    response = owner.send("POST", f"/invoices/{invoice['id']}/payments", build_payment("1840.01"))

    assert response.json["message"] == "Amount exceeds balance"


def test_crediting_the_unpaid_part_sets_paid(owner, invoice):
    create_payment(owner, invoice, "1840")

    create_credit_note(owner, invoice, "400")

    assert get_invoice(owner, invoice)["status"] == "paid"


def test_an_unknown_line_is_refused(owner, invoice):
    response = send_credit_note(owner, invoice, "1", line_index=1)

    assert list(response.json["fieldErrors"]) == ["lines.0.lineIndex"]


def test_concurrent_credit_notes_never_exceed_the_invoice(owner, invoice):
    responses = run_concurrently([partial(send_credit_note, owner, invoice, "800")] * 5)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 3
    assert get_invoice(owner, invoice)["amountCredited"] == "1840.00"
