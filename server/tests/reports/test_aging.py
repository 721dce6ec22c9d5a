from datetime import date, timedelta

import pytest

from tests.invoices.factories import create_credit_note, create_invoice, create_payment

DUE_DATE = date(2027, 3, 26)


def get_balances(api):
    groups = api.get("/reports/aging")["groups"]
    return {group["age"]: group["balance"] for group in groups if group["invoiceCount"]}


@pytest.mark.parametrize(
    ("days_overdue", "expected_age"),
    [(0, "not_overdue"), (1, "days_1_30"), (30, "days_1_30"), (31, "days_31_60"),
     (61, "days_61_90"), (90, "days_61_90"), (91, "over_90_days")],
)  # fmt: skip
def test_an_invoice_is_grouped_by_days_past_its_due_date(
    owner, set_clock, days_overdue, expected_age
):
    create_invoice(owner, dueDate=DUE_DATE.isoformat())
    # A request every 20 days keeps the session alive.
    for day in [*range(0, days_overdue, 20), days_overdue]:
        set_clock(f"{DUE_DATE + timedelta(days=day)}T00:30:00+03:00")
        balances = get_balances(owner)

    assert balances == {expected_age: "2300.00"}


def test_the_balance_is_net_of_payments_and_credit_notes(owner):
    invoice = create_invoice(owner)
    create_payment(owner, invoice, "1000")
    create_credit_note(owner, invoice, "400")

    assert owner.get("/reports/aging")["total"] == "840.00"


def test_a_paid_invoice_is_not_listed(owner):
    create_payment(owner, create_invoice(owner), "2300")

    assert owner.get("/reports/aging")["oldestInvoices"] == []
