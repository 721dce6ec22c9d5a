from uuid import UUID

import pytest
from sqlalchemy import func, select

from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tests.events.factories import build_dates, build_event, create_event
from tests.guests.factories import create_guest
from tests.invoices.factories import create_invoice
from tests.quotations.factories import create_quotation
from tests.registration.factories import (
    create_ticket_type,
    list_ticket_types,
    update_default_ticket_type,
)
from tests.tasks.factories import create_task


@pytest.fixture
def event(owner):
    return create_event(owner, capacity=100)


def change_capacity(api, event, capacity):
    return api.send("PATCH", f"/events/{event['id']}", {"capacity": capacity})


def list_quantities(api, event):
    return [ticket_type["quantity"] for ticket_type in list_ticket_types(api, event["id"])]


def test_requesting_an_event_of_another_workspace_gets_not_found(event, other_owner):
    response = other_owner.send("GET", f"/events/{event['id']}")
    assert (response.status_code, response.json["message"]) == (404, "not found")


def test_a_new_event_has_one_free_ticket_type_with_its_capacity(owner, event):
    [ticket_type] = list_ticket_types(owner, event["id"])
    summary = (ticket_type["name"], ticket_type["price"], ticket_type["quantity"])
    assert summary == ("General admission", "0.00", 100)


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        (build_dates(5, 1), "endAt"),
        ({"name": "x" * 151}, "name"),
        ({"venue": "Hall\x00"}, "venue"),
        ({"capacity": "many"}, "capacity"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
    ],
)
def test_invalid_input_names_the_field(owner, changes, field):
    response = owner.send("POST", "/events", build_event(**changes))
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_the_untouched_default_ticket_type_follows_the_capacity(owner, event):
    change_capacity(owner, event, 250)
    assert list_quantities(owner, event) == [250]


def test_a_quantity_set_by_hand_does_not_follow_the_capacity(owner, event):
    update_default_ticket_type(owner, event["id"], quantity=60)
    change_capacity(owner, event, 250)
    assert list_quantities(owner, event) == [60]


def test_several_ticket_types_do_not_follow_the_capacity(owner, event):
    create_ticket_type(owner, event["id"], quantity=50)
    change_capacity(owner, event, 250)
    assert list_quantities(owner, event) == [100, 50]


def test_capacity_cannot_be_below_the_registered_count(owner, event):
    for name in ["Layla", "Omar"]:
        create_guest(owner, event["id"], name=name)
    assert change_capacity(owner, event, 1).json["code"] == "capacity_below_registered"


def test_an_event_over_capacity_can_still_be_edited(owner, event):
    with owner.open_session() as session:
        session.get_one(Event, UUID(event["id"])).registered_count = 101
    changes = {"name": "Renamed", "capacity": 100}
    assert owner.patch(f"/events/{event['id']}", changes)["name"] == "Renamed"


def test_deleting_an_event_deletes_its_records(owner, event):
    create_guest(owner, event["id"])
    create_task(owner, event["id"])
    create_quotation(owner, eventId=event["id"])

    owner.delete(f"/events/{event['id']}")

    lists = [owner.get(path)["items"] for path in ["/events", "/me/tasks", "/quotations"]]
    assert lists == [[], [], []]
    with owner.open_session() as session:
        assert session.scalar(select(func.count(Guest.id))) == 0


def test_an_event_with_an_invoice_cannot_be_deleted(owner, event):
    create_invoice(owner, eventId=event["id"])
    assert owner.send("DELETE", f"/events/{event['id']}").json["code"] == "event_has_history"


def test_an_event_with_an_arrival_cannot_be_deleted(owner, event):
    with owner.open_session() as session:
        session.get_one(Event, UUID(event["id"])).arrived_count = 1
    assert owner.send("DELETE", f"/events/{event['id']}").json["code"] == "event_has_history"


@pytest.mark.parametrize("option", ["isInvitationOnly", "isDailyCheckIn"])
def test_an_option_is_off_until_it_is_switched_on(owner, event, option):
    changed = owner.patch(f"/events/{event['id']}", {option: True})
    assert (event[option], changed[option]) == (False, True)
