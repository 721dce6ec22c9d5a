"""`paymentDue` and the amount due, through changes to the invoice, the ticket and its price."""

import pytest

from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.invoices.factories import create_credit_note
from tests.registration.factories import create_ticket_type, update_default_ticket_type


@pytest.fixture
def event_id(owner):
    event_id = create_event(owner)["id"]
    update_default_ticket_type(owner, event_id, price="100")
    return event_id


@pytest.fixture
def guest_path(owner, event_id):
    return f"/guests/{create_guest(owner, event_id)['id']}"


def pay_ticket(owner, guest_path):
    invoice_id = owner.post(f"{guest_path}/payment", {"method": "cash"})["invoice"]["id"]
    return owner.get(f"/invoices/{invoice_id}")


def reverse_payment(owner, invoice):
    owner.post(f"/payments/{invoice['payments'][0]['id']}/reverse", {"reason": "Wrong guest"})


def test_a_fully_credited_invoice_makes_the_ticket_due_again(owner, guest_path):
    create_credit_note(owner, pay_ticket(owner, guest_path))

    assert owner.get(guest_path)["paymentDue"]


def test_paying_after_a_full_credit_issues_a_new_invoice(owner, guest_path):
    create_credit_note(owner, pay_ticket(owner, guest_path))

    assert pay_ticket(owner, guest_path)["number"] == "INV-00002"


def test_a_partly_credited_invoice_leaves_the_ticket_paid(owner, guest_path):
    create_credit_note(owner, pay_ticket(owner, guest_path), "40")

    assert not owner.get(guest_path)["paymentDue"]


def test_a_ticket_with_an_unpaid_invoice_cannot_change_to_another_price(
    owner, event_id, guest_path
):
    reverse_payment(owner, pay_ticket(owner, guest_path))
    ticket_type = create_ticket_type(owner, event_id, price="1000")

    response = owner.send("PATCH", guest_path, {"ticketTypeId": ticket_type["id"]})

    assert response.status_code == 409


def test_a_fully_credited_ticket_is_invoiced_at_its_new_price(owner, event_id, guest_path):
    create_credit_note(owner, pay_ticket(owner, guest_path))
    ticket_type = create_ticket_type(owner, event_id, price="1000")

    owner.patch(guest_path, {"ticketTypeId": ticket_type["id"]})

    assert pay_ticket(owner, guest_path)["total"] == "1150.00"


def test_a_restored_ticket_that_became_free_is_not_due(owner, event_id, guest_path):
    owner.post(f"{guest_path}/cancel")
    update_default_ticket_type(owner, event_id, price="0")

    assert not owner.post(f"{guest_path}/restore")["paymentDue"]


def test_a_restored_ticket_that_gained_a_price_is_due(owner):
    event_id = create_event(owner)["id"]
    guest_path = f"/guests/{create_guest(owner, event_id)['id']}"
    owner.post(f"{guest_path}/cancel")
    update_default_ticket_type(owner, event_id, price="100")

    assert owner.post(f"{guest_path}/restore")["paymentDue"]


def test_a_restored_ticket_that_was_paid_is_not_due(owner, guest_path):
    pay_ticket(owner, guest_path)
    owner.post(f"{guest_path}/cancel")

    assert not owner.post(f"{guest_path}/restore")["paymentDue"]
