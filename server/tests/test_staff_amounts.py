"""Calls every GET operation of `openapi.json` as staff, and looks for amounts in the responses."""

import json
import re

import pytest

from dev.openapi import OPENAPI_PATH
from tests.expenses.factories import create_expense
from tests.invoices.factories import build_line, create_credit_note, create_payment
from tests.quotations.factories import apply_actions, create_accepted_quotation
from tests.support.api import add_member
from tests.test_authorization_matrix import RecordIds, build_request

GET_OPERATIONS = [
    f"GET {path}"
    for path, methods in json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"].items()
    if "get" in methods
]
# The API writes every SAR amount with two decimals, in JSON strings and in HTML alike.
AMOUNT_PATTERN = re.compile(r"(?<![\w.:])\d[\d,]*\.\d\d(?![\w.])")
OWN_AMOUNTS = {"41.00", "6.15"}
# Fields that hold a ticket's price or a rate.
ALLOWED_FIELD_PATTERN = re.compile(r'"(price|priceWithVat|defaultVatRate)": ?"[\d.]+"')


def collect_amounts(api, ids):
    """Return the amounts in each GET response to `api` that holds any, by operation."""
    amounts_by_operation = {}
    for name in GET_OPERATIONS:
        response = api.send(**build_request(name, ids))
        if not response.mimetype.startswith("image/"):
            text = ALLOWED_FIELD_PATTERN.sub("", response.get_data().decode(errors="replace"))
            amounts_by_operation[name] = set(AMOUNT_PATTERN.findall(text))
    return {name: amounts for name, amounts in amounts_by_operation.items() if amounts}


@pytest.fixture
def ids(owner):
    """A workspace whose event and contact have every kind of financial record."""
    ids = RecordIds(owner)
    quotation = create_accepted_quotation(
        owner, clientId=ids["contact_id"], eventId=ids["event_id"], lines=[build_line()]
    )
    invoice = apply_actions(owner, quotation, "convert")
    create_payment(owner, invoice, "1000")
    create_credit_note(owner, invoice, "400")
    expense = create_expense(owner, {"id": ids["event_id"]}, vendorId=ids["contact_id"])
    ids.update(quotation_id=quotation["id"], invoice_id=invoice["id"], expense_id=expense["id"])
    return ids


def test_no_response_to_staff_holds_an_amount_but_their_expenses_and_ticket_prices(owner, ids):
    staff = add_member(owner, "staff")
    event = {"id": ids["event_id"]}
    create_expense(staff, event, vendorId=ids["contact_id"], amount="41", vatAmount="6.15")

    amounts_by_operation = collect_amounts(staff, ids)

    assert set().union(*amounts_by_operation.values()) == OWN_AMOUNTS, amounts_by_operation


def test_the_same_requests_show_amounts_to_an_owner(owner, ids):
    """The control for the test above: the records exist, and the pattern finds their amounts."""
    amounts_by_operation = collect_amounts(owner, ids)

    assert "2300.00" in amounts_by_operation["GET /contacts/{contact_id}/timeline"]
    assert "500.00" in amounts_by_operation["GET /events"]
