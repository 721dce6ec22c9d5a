import pytest

from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.microsites.factories import save_microsite
from tests.registration.factories import (
    create_ticket_type,
    list_ticket_types,
    update_default_ticket_type,
)


@pytest.fixture
def event_id(owner):
    return create_event(owner, startAt="2099-03-01T06:00Z", endAt="2099-03-01T14:00Z")["id"]


def test_sales_start_is_stored_in_utc_and_shown_in_the_event_time_zone(app, owner, event_id):
    ticket_type = update_default_ticket_type(owner, event_id, salesStart="2099-02-10T09:00+03:00")

    page = app.test_client().get(f"/e/{save_microsite(owner, event_id)['slug']}").text

    assert ticket_type["salesStart"] == "2099-02-10T06:00:00+00:00"
    assert ticket_type["salesStatus"] == "scheduled"
    assert "On sale 10 February at 9:00 AM" in page


def test_staff_see_no_price(owner, staff, event_id):
    create_ticket_type(owner, event_id, price="1500")

    assert [item["price"] for item in list_ticket_types(owner, event_id)] == ["0.00", "1500.00"]
    assert [item["price"] for item in list_ticket_types(staff, event_id)] == [None, None]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"quantity": 1}, "quantity_below_sold"), ({"price": "10"}, "price_locked")],
)
def test_change_that_conflicts_with_sold_tickets_is_refused(
    owner, event_id, changes, expected_code
):
    ticket_type_id = create_guest(owner, event_id)["ticketTypeId"]
    create_guest(owner, event_id)

    response = owner.send("PATCH", f"/ticket-types/{ticket_type_id}", changes)

    assert (response.status_code, response.json["code"]) == (409, expected_code)


def test_sold_ticket_type_can_be_renamed_with_its_price_unchanged(owner, event_id):
    create_guest(owner, event_id)

    assert update_default_ticket_type(owner, event_id, name="Day", price="0")["name"] == "Day"


@pytest.mark.parametrize(
    ("window", "expected_field"),
    [
        ({"salesStart": "2099-02-10T09:00Z", "salesEnd": "2099-02-10T09:00Z"}, "salesEnd"),
        ({"salesStart": "2099-03-02T09:00Z"}, "salesStart"),
    ],
)
def test_empty_sales_window_is_refused(owner, event_id, window, expected_field):
    body = {"name": "VIP", "price": "0", "quantity": 5, **window}

    response = owner.send("POST", f"/events/{event_id}/ticket-types", body)

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_unused_ticket_type_can_be_deleted(owner, event_id):
    owner.delete(f"/ticket-types/{create_ticket_type(owner, event_id)['id']}")

    assert [item["name"] for item in list_ticket_types(owner, event_id)] == ["General admission"]


def test_ticket_type_with_guests_cannot_be_deleted(owner, event_id):
    ticket_type_id = create_ticket_type(owner, event_id)["id"]
    create_guest(owner, event_id, ticketTypeId=ticket_type_id)

    response = owner.send("DELETE", f"/ticket-types/{ticket_type_id}")

    assert response.json["code"] == "ticket_type_in_use"


def test_last_ticket_type_cannot_be_deleted(owner, event_id):
    [ticket_type] = list_ticket_types(owner, event_id)

    response = owner.send("DELETE", f"/ticket-types/{ticket_type['id']}")

    assert response.json["code"] == "last_ticket_type"
