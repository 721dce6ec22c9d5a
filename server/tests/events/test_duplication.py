import pytest

from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.microsites.factories import save_microsite
from tests.registration.factories import create_form_field, create_ticket_type, list_ticket_types
from tests.tasks.factories import create_task, move_task


@pytest.fixture
def event(owner):
    """A winter event, whose duplicate falls in British Summer Time."""
    return create_event(
        owner,
        startAt="2040-02-10T09:00:00Z",
        endAt="2040-02-11T17:00:00Z",
        timezone="Europe/London",
        isDailyCheckIn=True,
    )


def duplicate_event(api, event, start_date="2040-07-10"):
    body = {"name": "Summer Summit", "startDate": start_date}
    return api.post(f"/events/{event['id']}/duplicate", body)


def list_tasks(api, event):
    return api.get(f"/events/{event['id']}/tasks")["items"]


def test_a_duplicate_keeps_the_details_and_local_times(owner, event):
    duplicate = duplicate_event(owner, event)
    assert duplicate == {
        **event,
        "id": duplicate["id"],
        "name": "Summer Summit",
        "startAt": "2040-07-10T08:00:00+00:00",
        "endAt": "2040-07-11T16:00:00+00:00",
    }


def test_the_start_date_is_in_the_time_zone_of_the_event(owner):
    event = create_event(owner, startAt="2040-02-10T01:00:00+03:00", endAt="2040-02-10T09:00:00Z")
    assert duplicate_event(owner, event)["startAt"] == "2040-07-09T22:00:00+00:00"


def test_ticket_types_are_copied_in_order_with_nothing_sold(owner, event):
    create_ticket_type(owner, event["id"], name="VIP", price="500")
    create_guest(owner, event["id"])

    copies = list_ticket_types(owner, duplicate_event(owner, event)["id"])

    assert [(copy["name"], copy["price"], copy["sold"]) for copy in copies] == [
        ("General admission", "0.00", 0),
        ("VIP", "500.00", 0),
    ]


def test_a_sales_window_moves_with_the_event(owner, event):
    create_ticket_type(owner, event["id"], salesEnd="2040-02-01T23:00:00Z")
    copy = list_ticket_types(owner, duplicate_event(owner, event)["id"])[1]
    assert (copy["salesStart"], copy["salesEnd"]) == (None, "2040-07-01T22:00:00+00:00")


def test_the_form_is_copied_without_its_removed_fields(owner, event):
    create_form_field(owner, event["id"], kind="select", options=["Fish"], required=True)
    owner.delete(f"/form-fields/{create_form_field(owner, event['id'])['id']}")

    [copy] = owner.get(f"/events/{duplicate_event(owner, event)['id']}/form-fields")["items"]

    assert (copy["kind"], copy["options"], copy["required"]) == ("select", ["Fish"], True)


def test_the_microsite_is_copied_unpublished_under_a_new_slug(owner, event):
    microsite = save_microsite(owner, event["id"])

    duplicate = duplicate_event(owner, event)

    copy = owner.get(f"/events/{duplicate['id']}/microsite")
    assert copy["description"] == microsite["description"]
    assert (copy["slug"], copy["published"]) == ("summer-summit", False)
    assert duplicate["status"] == "draft"


def test_a_done_task_is_copied_to_todo_with_its_local_due_time(owner, staff, event):
    task = create_task(owner, event["id"], assigneeId=staff.member_id, dueAt="2040-02-08T12:00:00Z")
    move_task(owner, task, "done")

    [copy] = list_tasks(owner, duplicate_event(owner, event))

    assert (copy["status"], copy["dueAt"]) == ("todo", "2040-07-08T11:00:00+00:00")
    assert copy["assigneeId"] == staff.member_id


def test_the_task_of_a_former_member_goes_to_the_caller(owner, staff, event):
    create_task(owner, event["id"], assigneeId=staff.member_id)
    owner.delete(f"/members/{staff.member_id}")

    [copy] = list_tasks(owner, duplicate_event(owner, event))

    assert copy["assigneeId"] == owner.member_id
