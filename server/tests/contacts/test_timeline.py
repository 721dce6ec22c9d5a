from uuid import UUID

import pytest

from tarhab.guests.models import Guest
from tests.contacts.factories import create_contact, create_note
from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.guests.factories import create_guest
from tests.invoices.factories import create_credit_note, create_invoice, create_payment
from tests.messaging.factories import send_message
from tests.quotations.factories import create_quotation
from tests.support.statements import record_statements


@pytest.fixture
def contact(owner):
    return create_contact(owner)


def create_history(owner, contact):
    event = create_event(owner, clientId=contact["id"])
    create_quotation(owner, clientId=contact["id"], eventId=event["id"])
    invoice = create_invoice(owner, clientId=contact["id"])
    create_payment(owner, invoice, "1000")
    create_expense(owner, event, vendorId=contact["id"])
    create_note(owner, contact)


def list_items(api, contact):
    return api.get(f"/contacts/{contact['id']}/timeline")["items"]


def test_the_timeline_lists_every_kind_of_record_newest_first(owner, contact):
    create_history(owner, contact)

    assert [(item["kind"], item["amount"]) for item in list_items(owner, contact)] == [
        ("note", None),
        ("expense", "500.00"),
        ("payment", "1000.00"),
        ("invoice", "2300.00"),
        ("quotation", "2300.00"),
        ("event", None),
    ]


def test_the_timeline_leaves_out_other_contacts(owner, contact):
    create_history(owner, create_contact(owner))

    assert list_items(owner, contact) == []


def test_staff_see_no_financial_record_but_their_own_expense(owner, staff, contact):
    create_history(owner, contact)
    create_expense(staff, create_event(owner), vendorId=contact["id"], amount="40")

    assert [(item["kind"], item["amount"]) for item in list_items(staff, contact)] == [
        ("expense", "40.00"),
        ("note", None),
        ("event", None),
    ]


def test_a_message_to_a_linked_guest_is_on_the_timeline(owner, contact):
    event = create_event(owner)
    guest = create_guest(owner, event["id"], email="sara@example.com")
    with owner.open_session() as session:
        session.get_one(Guest, UUID(guest["id"])).contact_id = UUID(contact["id"])

    send_message(owner, event["id"])

    [item] = list_items(owner, contact)
    assert (item["kind"], item["targetId"]) == ("message", event["id"])


def test_timeline_pages_hold_each_item_once(owner, contact):
    create_history(owner, contact)
    path = f"/contacts/{contact['id']}/timeline"

    first_page = owner.get(path, limit=4)
    second_page = owner.get(path, limit=4, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == list_items(owner, contact)
    assert second_page["nextCursor"] is None


def test_the_timeline_runs_a_fixed_number_of_statements(app, owner, contact):
    with record_statements(app) as empty_statements:
        list_items(owner, contact)
    create_history(owner, contact)

    with record_statements(app) as full_statements:
        list_items(owner, contact)

    assert len(full_statements) == len(empty_statements) <= 8


def test_a_note_names_its_author(staff, contact):
    create_note(staff, contact, "Line one\nLine two")

    [item] = list_items(staff, contact)
    assert (item["text"], item["authorId"]) == ("Line one\nLine two", staff.member_id)


def test_staff_cannot_delete_the_note_of_another_member(owner, staff, contact):
    note = create_note(owner, contact)

    assert staff.send("DELETE", f"/notes/{note['id']}").status_code == 403


def test_staff_delete_their_own_note(staff, contact):
    staff.delete(f"/notes/{create_note(staff, contact)['id']}")

    assert list_items(staff, contact) == []


def test_totals_subtract_credit_notes_and_payments(owner, contact):
    invoice = create_invoice(owner, clientId=contact["id"])
    create_payment(owner, invoice, "1000")
    create_credit_note(owner, invoice, "400")

    totals = owner.get(f"/contacts/{contact['id']}/totals")

    assert (totals["invoiced"], totals["outstanding"]) == ("1840.00", "840.00")


def test_the_total_of_a_vendor_counts_only_approved_expenses(owner, staff, contact):
    event = create_event(owner)
    create_expense(owner, event, vendorId=contact["id"])
    create_expense(staff, event, vendorId=contact["id"])

    assert owner.get(f"/contacts/{contact['id']}/totals")["spent"] == "575.00"
