from functools import partial

import pytest

from tests.events.factories import create_event
from tests.quotations.factories import apply_actions, create_accepted_quotation, create_quotation
from tests.support.api import SAUDI_LEGAL_DETAILS, create_owner
from tests.support.concurrency import run_concurrently


def send_convert(api, quotation):
    return api.send("POST", f"/quotations/{quotation['id']}/convert")


def test_converting_2_times_1000_at_15_percent_creates_an_invoice_of_2300(owner):
    invoice = apply_actions(owner, create_accepted_quotation(owner), "convert")

    assert (invoice["number"], invoice["status"]) == ("INV-00001", "issued")
    assert (invoice["vatTotal"], invoice["total"]) == ("300.00", "2300.00")


def test_converting_sets_the_quotation_to_converted_and_links_its_invoice(owner):
    quotation = create_accepted_quotation(owner)

    invoice = apply_actions(owner, quotation, "convert")

    converted = owner.get(f"/quotations/{quotation['id']}")
    assert (converted["status"], converted["invoice"]["id"]) == ("converted", invoice["id"])


def test_a_second_convert_is_refused_with_already_invoiced(owner):
    quotation = create_accepted_quotation(owner)
    apply_actions(owner, quotation, "convert")

    response = send_convert(owner, quotation)

    assert (response.status_code, response.json["message"]) == (409, "Already invoiced")
    assert len(owner.get("/invoices")["items"]) == 1


@pytest.mark.parametrize("actions", [("submit",), ("submit", "send")])
def test_only_an_accepted_quotation_converts(owner, actions):
    quotation = apply_actions(owner, create_quotation(owner), *actions)

    assert send_convert(owner, quotation).json["code"] == "wrong_status"


def test_ten_concurrent_conversions_and_one_repeat_take_ten_consecutive_numbers(owner):
    quotations = [create_accepted_quotation(owner) for _ in range(10)]

    responses = run_concurrently(
        [partial(send_convert, owner, quotation) for quotation in [*quotations, quotations[0]]]
    )

    numbers = sorted(
        response.json["number"] for response in responses if response.status_code < 300
    )
    refusals = [response.json["message"] for response in responses if response.status_code >= 300]
    assert numbers == [f"INV-{index:05d}" for index in range(1, 11)]
    assert refusals == ["Already invoiced"]


def test_a_saudi_workspace_without_a_vat_number_is_told_what_is_missing(app):
    owner = create_owner(app, legal_details={"legalName": "Test Co"})

    response = send_convert(owner, create_accepted_quotation(owner))

    assert response.json["code"] == "legal_details_missing"
    assert list(response.json["fieldErrors"]) == ["vatNumber"]


def test_a_refused_conversion_uses_no_number(app):
    owner = create_owner(app, legal_details={})
    quotation = create_accepted_quotation(owner)
    send_convert(owner, quotation)
    owner.patch("/workspace", SAUDI_LEGAL_DETAILS)

    assert apply_actions(owner, quotation, "convert")["number"] == "INV-00001"


def test_the_invoice_is_due_after_the_payment_term_and_supplied_on_the_event_day(app, time_machine):
    time_machine.move_to("2027-01-11T09:00:00Z")
    owner = create_owner(app)
    event = create_event(owner, startAt="2027-02-28T22:00:00Z", endAt="2027-03-01T10:00:00Z")
    quotation = create_accepted_quotation(owner, eventId=event["id"], paymentTermDays=30)

    invoice = apply_actions(owner, quotation, "convert")

    assert (invoice["dueDate"], invoice["supplyDate"]) == ("2027-02-10", "2027-03-01")


def test_a_converted_quotation_cannot_be_edited(owner):
    quotation = create_accepted_quotation(owner)
    apply_actions(owner, quotation, "convert")

    response = owner.send("PATCH", f"/quotations/{quotation['id']}", {"notes": "Changed"})

    assert response.json["code"] == "already_invoiced"
