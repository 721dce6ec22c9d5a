import random
from collections import Counter
from decimal import Decimal

import pytest

from tests.expenses.factories import create_expense
from tests.invoices.factories import build_line, create_credit_note, create_invoice
from tests.support.api import create_owner

MARCH = {"from": "2027-03-01", "to": "2027-03-31"}
APRIL = {"from": "2027-04-01", "to": "2027-04-30"}
LOCAL_TIMES = ["03-26T12:00", "03-31T23:58", "04-01T00:01", "04-15T12:00"]


def list_rows(api, period):
    keys = ("section", "rate", "category", "netAmount", "vatAmount")
    return [tuple(row[key] for key in keys) for row in api.get("/reports/vat", **period)["rows"]]


def test_an_invoice_issued_at_2230_utc_on_31_march_is_reported_in_april(owner, set_clock):
    set_clock("2027-03-31T22:30:00+00:00")
    create_invoice(owner)

    assert list_rows(owner, MARCH) == []
    assert list_rows(owner, APRIL) == [("sales", "0.15", None, "2000.00", "300.00")]


def test_a_credit_note_is_reported_in_its_own_period(owner, set_clock):
    invoice = create_invoice(owner)
    set_clock("2027-04-02T09:00:00+03:00")
    create_credit_note(owner, invoice, "400")

    assert list_rows(owner, MARCH) == [("sales", "0.15", None, "2000.00", "300.00")]
    assert list_rows(owner, APRIL) == [("credit_notes", "0.15", None, "-400.00", "-60.00")]


def test_sales_without_vat_are_grouped_by_category(owner):
    codes = ["VATEX-SA-32", "VATEX-SA-33", "VATEX-SA-29"]
    create_invoice(owner, lines=[build_line(vatRate="0", exemptionCode=code) for code in codes])

    assert {row[2]: row[3] for row in list_rows(owner, MARCH)} == {"Z": "4000.00", "E": "2000.00"}


def test_purchases_are_grouped_by_the_rate_of_their_amounts(owner):
    for vat_amount in ("75", "75.02", "0", "25"):
        create_expense(owner, amount="500", vatAmount=vat_amount)

    assert {row[1]: row[3] for row in list_rows(owner, MARCH)} == {
        "0.15": "1000.00",
        "0": "500.00",
        None: "500.00",
    }


def create_random_documents(owner, generator, set_clock):
    """Return the date, section, net amount and VAT of each document."""
    documents, invoices = [], []
    for local_time in LOCAL_TIMES:
        set_clock(f"2027-{local_time}:00+03:00")
        lines = [
            build_line(
                qty=str(generator.randint(1, 9)),
                unitPrice=str(Decimal(generator.randint(100, 99_999)) / 100),
                vatRate=generator.choice(["0.1", "0.05", "0"]),
            )
            for _ in range(generator.randint(1, 4))
        ]
        invoices.append(create_invoice(owner, lines=lines))
        credit_note = create_credit_note(owner, generator.choice(invoices), "0.15")
        expense = create_expense(owner, vatAmount=str(generator.randint(0, 50)))
        day = f"2027-{local_time[:5]}"
        documents += [
            (day, "sales", invoices[-1]["subtotal"], invoices[-1]["vatTotal"]),
            (day, "credit_notes", f"-{credit_note['subtotal']}", f"-{credit_note['vatTotal']}"),
            (day, "purchases", expense["amount"], expense["vatAmount"]),
        ]
    return documents


def sum_by_section(rows):
    sums = Counter()
    for section, net_amount, vat_amount in rows:
        sums[section, "net"] += Decimal(net_amount)
        sums[section, "vat"] += Decimal(vat_amount)
    return sums


@pytest.mark.parametrize("seed", range(6))
def test_the_report_equals_the_sum_of_the_documents_in_the_period(app, set_clock, seed):
    details = {"legalName": "Lulu Events", "vatNumber": "200000898300002"}
    owner = create_owner(app, details, country="BH", currency="BHD")
    documents = create_random_documents(owner, random.Random(seed), set_clock)
    period = [MARCH, APRIL][seed % 2]
    expected = sum_by_section(
        row[1:] for row in documents if period["from"] <= row[0] <= period["to"]
    )

    report = owner.get("/reports/vat", **period)

    rows = ((row["section"], row["netAmount"], row["vatAmount"]) for row in report["rows"])
    assert sum_by_section(rows) == expected
    assert Decimal(report["vatDue"]) == (
        expected["sales", "vat"] + expected["credit_notes", "vat"] - expected["purchases", "vat"]
    )
