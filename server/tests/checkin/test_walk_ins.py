from functools import partial
from uuid import uuid4

import pytest

from tests.checkin.factories import build_scan, build_walk_in, get_changes, get_time, upload_scans
from tests.events.factories import create_event, set_status
from tests.guests.factories import create_guest
from tests.support.concurrency import run_concurrently


@pytest.fixture
def full_event_id(owner):
    event_id = create_event(owner, capacity=1)["id"]
    create_guest(owner, event_id)
    return event_id


def upload_walk_in(api, event_id, **details):
    """Return the guest that the walk-in became."""
    walk_in = build_walk_in(event_id, **details)
    upload_scans(api, build_scan(walk_in))
    return api.get(f"/guests/{walk_in['id']}")


def get_synced_guest(api, guest):
    items = get_changes(api, guest["eventId"])["items"]
    return next(item for item in items if item["id"] == guest["id"])


def get_registered_count(api, event_id):
    return api.get(f"/events/{event_id}")["registeredCount"]


def test_a_walk_in_is_registered_and_checked_in_with_the_token_of_the_phone(staff, event_id):
    walk_in = build_walk_in(event_id)

    assert upload_scans(staff, build_scan(walk_in, 5)) == ["ok"]

    guest = staff.get(f"/guests/{walk_in['id']}")
    assert (guest["qrToken"], guest["checkedInAt"]) == (walk_in["qrToken"], get_time(5))


def test_a_walk_in_with_a_free_seat_is_not_flagged(staff, event_id):
    guest = get_synced_guest(staff, upload_walk_in(staff, event_id))

    assert (guest["isWalkIn"], guest["isOverCapacity"]) == (True, False)


def test_contact_details_are_normalized(staff, event_id):
    guest = upload_walk_in(staff, event_id, phone="0550000123", email="Rana@Example.com")

    assert (guest["phone"], guest["email"]) == ("+966550000123", "rana@example.com")


def test_an_invalid_phone_is_kept_in_the_note(staff, event_id):
    guest = get_synced_guest(staff, upload_walk_in(staff, event_id, phone="123456"))

    assert (guest["phone"], guest["note"]) == (None, "123456")


def test_a_deleted_ticket_type_is_replaced_by_the_default(staff, event_id, guest):
    walk_in = upload_walk_in(staff, event_id, ticketTypeId=str(uuid4()))

    assert walk_in["ticketTypeId"] == guest["ticketTypeId"]


def test_concurrent_uploads_of_one_walk_in_take_one_seat(staff, event_id):
    scan = build_scan(build_walk_in(event_id))

    run_concurrently([partial(upload_scans, staff, scan)] * 4)

    assert get_registered_count(staff, event_id) == 1


def test_a_walk_in_over_capacity_is_kept_and_listed_for_managers(owner, staff, full_event_id):
    guest = upload_walk_in(staff, full_event_id)

    figures = owner.get(f"/events/{full_event_id}/live")

    assert (figures["registeredCount"], figures["arrivedCount"]) == (2, 1)
    assert [walk_in["id"] for walk_in in figures["overCapacityWalkIns"]] == [guest["id"]]


def test_staff_are_not_shown_the_walk_ins_over_capacity(staff, full_event_id):
    upload_walk_in(staff, full_event_id)

    assert staff.get(f"/events/{full_event_id}/live")["overCapacityWalkIns"] == []


def test_a_walk_in_is_kept_when_the_event_was_cancelled_meanwhile(owner, event_id):
    set_status(owner, {"id": event_id}, "cancelled")

    assert upload_walk_in(owner, event_id, name="Rana Haddad")["name"] == "Rana Haddad"


def test_a_repeated_upload_does_not_restore_an_erased_walk_in(owner, event_id):
    walk_in = build_walk_in(event_id)
    scan = build_scan(walk_in)
    upload_scans(owner, scan)
    owner.delete(f"/guests/{walk_in['id']}")

    assert upload_scans(owner, scan) == ["invalid"]
    assert get_registered_count(owner, event_id) == 0


@pytest.mark.parametrize("field", ["id", "qrToken"])
def test_a_value_of_another_workspace_fails_only_that_walk_in(
    staff, other_owner, event_id, guest, field
):
    other_guest = upload_walk_in(other_owner, create_event(other_owner)["id"])
    walk_in = build_walk_in(event_id)
    walk_in[field] = other_guest[field]
    walk_in["walkIn"]["id"] = walk_in["id"]

    assert upload_scans(staff, build_scan(walk_in), build_scan(guest)) == ["invalid", "ok"]
    assert get_registered_count(staff, event_id) == 1


def test_a_token_that_is_not_128_bits_is_refused(staff, event_id):
    scan = build_scan(build_walk_in(event_id), qrToken="1")

    response = staff.send("POST", "/scans/sync", {"scans": [scan]})

    assert list(response.json["fieldErrors"]) == ["scans.0.qrToken"]
