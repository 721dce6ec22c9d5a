from datetime import timedelta
from functools import partial

import pytest

from tarhab.core.clock import get_now
from tests.invoices.factories import (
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


@pytest.fixture
def overpaid_invoice(owner, invoice):
    """Paid in full and then credited 460."""
    create_payment(owner, invoice, "2300")
    create_credit_note(owner, invoice, "400")
    return invoice


def send_payment(api, invoice, amount, **overrides):
    body = build_payment(amount, **overrides)
    return api.send("POST", f"/invoices/{invoice['id']}/payments", body)


def send_refund(api, invoice, amount, reason="Smaller stage"):
    body = build_payment(amount, reason=reason)
    return api.send("POST", f"/invoices/{invoice['id']}/refunds", body)


def send_reversal(api, payment):
    return api.send("POST", f"/payments/{payment['id']}/reverse", {"reason": "Mistyped"})


def get_settlement(api, invoice):
    invoice = get_invoice(api, invoice)
    return invoice["status"], invoice["amountPaid"], invoice["balance"]


def test_a_payment_of_1000_on_2300_sets_partially_paid(owner, invoice):
    create_payment(owner, invoice, "1000")

    assert get_settlement(owner, invoice) == ("partially_paid", "1000.00", "1300.00")


def test_a_further_payment_of_1500_is_refused_with_amount_exceeds_balance(owner, invoice):
    create_payment(owner, invoice, "1000")

    response = send_payment(owner, invoice, "1500")

    assert (response.status_code, response.json["message"]) == (409, "Amount exceeds balance")
    assert get_invoice(owner, invoice)["amountPaid"] == "1000.00"


def test_paying_the_balance_sets_paid(owner, invoice):
    create_payment(owner, invoice, "2300")

    assert get_settlement(owner, invoice) == ("paid", "2300.00", "0.00")


def test_concurrent_payments_never_exceed_the_balance(owner, invoice):
    responses = run_concurrently([partial(send_payment, owner, invoice, "1000")] * 6)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 4
    assert get_invoice(owner, invoice)["amountPaid"] == "2000.00"


def test_an_amount_in_arabic_indic_digits_is_accepted(owner, invoice):
    assert create_payment(owner, invoice, "١٢٥٠٫٥٠")["amount"] == "1250.50"


@pytest.mark.parametrize("amount", ["0", "-5", "10.005", 100])
def test_an_invalid_amount_names_its_field(owner, invoice, amount):
    response = send_payment(owner, invoice, amount)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["amount"])


def test_a_payment_cannot_be_dated_in_the_future(owner, invoice):
    paid_at = (get_now() + timedelta(days=2)).isoformat()

    assert list(send_payment(owner, invoice, "1", paidAt=paid_at).json["fieldErrors"]) == ["paidAt"]


def test_a_credit_note_takes_no_payment(owner, invoice):
    credit_note = create_credit_note(owner, invoice, "400")

    assert send_payment(owner, credit_note, "1").status_code == 409


def test_a_refund_is_a_negative_payment_that_settles_the_overpayment(owner, overpaid_invoice):
    refund = send_refund(owner, overpaid_invoice, "460").json

    assert (refund["kind"], refund["amount"]) == ("refund", "-460.00")
    assert get_settlement(owner, overpaid_invoice) == ("paid", "1840.00", "0.00")


def test_a_refund_cannot_exceed_the_overpaid_amount(owner, overpaid_invoice):
    response = send_refund(owner, overpaid_invoice, "460.01")

    assert response.json["code"] == "amount_exceeds_overpayment"


def test_a_refund_needs_a_reason(owner, overpaid_invoice):
    response = send_refund(owner, overpaid_invoice, "460", reason="")

    assert list(response.json["fieldErrors"]) == ["reason"]


def test_a_reversal_restores_the_balance_and_keeps_both_entries(owner, invoice):
    send_reversal(owner, create_payment(owner, invoice, "2300"))

    amounts = [payment["amount"] for payment in get_invoice(owner, invoice)["payments"]]
    assert amounts == ["2300.00", "-2300.00"]
    assert get_settlement(owner, invoice) == ("issued", "0.00", "2300.00")


def test_a_reversal_takes_the_date_of_its_payment(owner, invoice):
    payment = create_payment(owner, invoice, "100", paidAt="2020-05-05T09:00:00+00:00")

    assert send_reversal(owner, payment).json["paidAt"] == "2020-05-05T09:00:00+00:00"


def test_concurrent_reversals_reverse_a_payment_once(owner, invoice):
    create_payment(owner, invoice, "1000")
    payment = create_payment(owner, invoice, "100")

    responses = run_concurrently([partial(send_reversal, owner, payment)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert get_invoice(owner, invoice)["amountPaid"] == "1000.00"


def test_a_partly_refunded_payment_cannot_be_reversed(owner, overpaid_invoice):
    send_refund(owner, overpaid_invoice, "460")
    payment = get_invoice(owner, overpaid_invoice)["payments"][0]

    assert send_reversal(owner, payment).json["code"] == "later_payments"
