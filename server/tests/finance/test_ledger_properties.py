"""Random invoices, payments, credit notes, refunds and reversals, checked against their history."""

from decimal import Decimal
from random import Random

import pytest

from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.invoices.factories import (
    build_credit_note,
    build_line,
    build_payment,
    create_invoice,
    get_invoice,
)
from tests.support.api import create_owner

INVOICE_COUNT = 3
STEPS_PER_INVOICE = 20


class LedgerDriver:
    """Sends random writes around each limit, and checks that exactly those within it succeed."""

    def __init__(self, owner, seed, decimals):
        self.owner = owner
        self.random = Random(seed)
        self.minor_unit = Decimal(1).scaleb(-decimals)

    def choose_amount(self, limit):
        within_limit = self.random.randint(0, int(limit / self.minor_unit)) * self.minor_unit
        candidates = [within_limit, within_limit, limit, limit + self.minor_unit]
        return max(self.random.choice(candidates), self.minor_unit)

    def build_random_line(self):
        return build_line(
            qty=self.random.choice(["1", "3", "2.5", "7.125"]),
            unitPrice=str(self.choose_amount(Decimal(self.random.choice([1, 50, 5000])))),
            vatRate=self.random.choice(["0", "0.05", "0.15"]),
        )

    def pay(self, invoice):
        self.send_within(invoice, "payments", invoice["balance"], build_payment)

    def refund(self, invoice):
        def build_refund(amount):
            return build_payment(amount, reason="Overpaid")

        self.send_within(invoice, "refunds", invoice["refundDue"], build_refund)

    def credit(self, invoice):
        index = self.random.randrange(len(invoice["lines"]))
        limit = invoice["uncreditedAmounts"][index]["netAmount"]
        self.send_within(
            invoice, "credit-notes", limit, lambda amount: build_credit_note(amount, index)
        )

    def reverse(self, invoice):
        if invoice["payments"]:
            payment = self.random.choice(invoice["payments"])
            path = f"/payments/{payment['id']}/reverse"
            assert self.owner.send("POST", path, {"reason": "Mistyped"}).status_code in (201, 409)

    def send_within(self, invoice, collection, limit, build_body):
        amount = self.choose_amount(Decimal(limit))
        path = f"/invoices/{invoice['id']}/{collection}"
        response = self.owner.send("POST", path, build_body(str(amount)))
        assert response.status_code == (201 if amount <= Decimal(limit) else 409), response.text

    def apply_random_step(self, invoice):
        step = self.random.choice([self.pay, self.pay, self.credit, self.refund, self.reverse])
        step(invoice)
        return get_invoice(self.owner, invoice)


def sum_field(records, name):
    return sum((Decimal(record[name]) for record in records), Decimal(0))


def derive_status(payable, paid):
    if payable == 0:
        return "void"
    if paid == 0:
        return "issued"
    return "partially_paid" if paid < payable else "paid"


def assert_consistent(invoice):
    paid = sum_field(invoice["payments"], "amount")
    payable = Decimal(invoice["total"]) - sum_field(invoice["creditNotes"], "total")
    uncredited = invoice["uncreditedAmounts"]
    assert Decimal(invoice["amountPaid"]) == paid >= 0
    assert Decimal(invoice["balance"]) == max(payable - paid, 0)
    assert Decimal(invoice["refundDue"]) == max(paid - payable, 0)
    assert invoice["status"] == derive_status(payable, paid)
    assert sum_field(uncredited, "netAmount") + sum_field(uncredited, "vatAmount") == payable
    for line in uncredited:
        assert Decimal(line["vatAmount"]) >= 0
        assert Decimal(line["netAmount"]) > 0 or Decimal(line["vatAmount"]) == 0


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize(("country", "currency", "decimals"), [("SA", "SAR", 2), ("KW", "KWD", 3)])
def test_balance_status_and_profit_stay_consistent(app, seed, country, currency, decimals):
    owner = create_owner(app, country=country, currency=currency)
    driver = LedgerDriver(owner, seed, decimals)
    event = create_event(owner)
    cost = driver.choose_amount(Decimal(900))
    create_expense(owner, event, amount=str(cost), vatAmount="0")
    invoices = []

    for _ in range(INVOICE_COUNT):
        lines = [driver.build_random_line() for _ in range(driver.random.randint(1, 3))]
        invoice = create_invoice(owner, eventId=event["id"], lines=lines)
        for _ in range(STEPS_PER_INVOICE):
            invoice = driver.apply_random_step(invoice)
            assert_consistent(invoice)
        invoices.append(invoice)

    finance = owner.get(f"/events/{event['id']}/finance")
    payments = owner.get("/payments", eventId=event["id"], limit=200)["items"]
    assert Decimal(finance["profit"]) == sum_field(payments, "amount") - cost
    assert Decimal(finance["outstanding"]) == sum_field(invoices, "balance")
