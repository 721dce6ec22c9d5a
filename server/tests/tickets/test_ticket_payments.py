from functools import partial

import pytest

from tests.contacts.factories import create_contact
from tests.microsites.factories import create_published_event, register_guest
from tests.registration.factories import update_default_ticket_type
from tests.support.concurrency import run_concurrently

CASH = {"method": "cash"}


@pytest.fixture
def event(owner):
    event = create_published_event(owner)
    update_default_ticket_type(owner, event["id"], price="1000")
    return event


@pytest.fixture
def ticket_path(app, event):
    return register_guest(app, event["path"])


@pytest.fixture
def guest_path(owner, event, ticket_path):
    [guest] = owner.get(f"/events/{event['id']}/guests")["items"]
    return f"/guests/{guest['id']}"


def pay_ticket(owner, guest_path, **values):
    """Return the ticket's invoice."""
    invoice_id = owner.post(f"{guest_path}/payment", {**CASH, **values})["invoice"]["id"]
    return owner.get(f"/invoices/{invoice_id}")


def test_registering_holds_the_seat_and_shows_how_to_pay(app, owner, ticket_path, guest_path):
    owner.patch("/workspace", {"paymentInstructions": "IBAN SA00"})

    page = app.test_client().get(ticket_path).text

    assert "Payment due: SAR\u00a01,150.00" in page
    assert "IBAN SA00" in page
    assert owner.get(f"{guest_path}/payment")["amountDue"] == "1150.00"


def test_payment_issues_a_paid_invoice_to_the_guest(owner, guest_path):
    invoice = pay_ticket(owner, guest_path)

    assert (invoice["total"], invoice["status"]) == ("1150.00", "paid")
    assert invoice["buyer"]["name"] == "Layla Nasser"


def test_invoice_can_name_a_client(owner, guest_path):
    client = create_contact(owner, name="Najm Capital", company=None)

    invoice = pay_ticket(owner, guest_path, clientId=client["id"])

    assert invoice["buyer"]["name"] == "Najm Capital"


def test_payment_counts_toward_the_event_profit(owner, event, guest_path):
    pay_ticket(owner, guest_path)

    assert owner.get(f"/events/{event['id']}/finance")["profit"] == "1150.00"


def test_payment_reaches_the_scanners(owner, event, guest_path):
    changes_path = f"/events/{event['id']}/guests/changes"
    cursor = owner.get(changes_path)["nextCursor"]

    pay_ticket(owner, guest_path)

    assert [item["paymentDue"] for item in owner.get(changes_path, cursor=cursor)["items"]] == [
        False
    ]


def test_concurrent_payments_issue_one_invoice(owner, guest_path):
    responses = run_concurrently([partial(owner.send, "POST", f"{guest_path}/payment", CASH)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(owner.get("/invoices")["items"]) == 1


def test_cancelled_ticket_takes_no_payment(app, owner, ticket_path, guest_path):
    app.test_client().post(f"{ticket_path}/cancel")

    assert owner.send("POST", f"{guest_path}/payment", CASH).json["code"] == "guest_cancelled"


def test_reversing_the_payment_makes_it_due_again(owner, guest_path):
    [payment] = pay_ticket(owner, guest_path)["payments"]

    owner.post(f"/payments/{payment['id']}/reverse", {"reason": "Wrong guest"})

    assert owner.get(guest_path)["paymentDue"]


def test_paying_after_a_reversal_reuses_the_invoice(owner, guest_path):
    invoice = pay_ticket(owner, guest_path)
    owner.post(f"/payments/{invoice['payments'][0]['id']}/reverse", {"reason": "Wrong method"})

    assert pay_ticket(owner, guest_path)["number"] == invoice["number"]
