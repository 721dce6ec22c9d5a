from datetime import datetime
from uuid import UUID

import pytest

from tarhab.checkin.guest_changes import PAGE_SIZE
from tarhab.checkin.schemas import GuestChangesSchema
from tarhab.events.models import Event
from tests.checkin.factories import check_in_guest, create_guests, get_changes, get_time
from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.support.statements import record_statements


def look_up_ticket(api, event_id, qr_token):
    return api.post(f"/events/{event_id}/ticket-lookup", {"qrToken": qr_token})


def test_the_response_matches_its_documented_schema(staff, event_id, guest):
    check_in_guest(staff, guest, deviceName="North door")

    assert GuestChangesSchema().validate(get_changes(staff, event_id)) == {}


def test_an_event_without_guests_still_has_a_cursor(staff, event_id):
    changes = get_changes(staff, event_id)

    assert (changes["items"], changes["hasMore"], changes["isReset"]) == ([], False, True)
    assert not get_changes(staff, event_id, cursor=changes["nextCursor"])["isReset"]


def test_a_cursor_returns_only_what_changed(owner, event_id):
    first, _second = create_guests(owner, event_id, 2)
    cursor = get_changes(owner, event_id)["nextCursor"]
    check_in_guest(owner, first, minute=5)

    [changed] = get_changes(owner, event_id, cursor=cursor)["items"]

    assert (changed["id"], changed["checkedInBy"]) == (first["id"], owner.member_id)
    assert datetime.fromisoformat(changed["checkedInAt"]).isoformat() == get_time(5)


def test_a_change_during_a_download_arrives_on_a_later_page(owner, event_id):
    downloaded_guest = create_guests(owner, event_id, PAGE_SIZE + 10)[0]
    first_page = get_changes(owner, event_id)
    check_in_guest(owner, downloaded_guest)

    last_page = get_changes(owner, event_id, cursor=first_page["nextCursor"])

    guests = {guest["id"]: guest for guest in first_page["items"] + last_page["items"]}
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert len(guests) == PAGE_SIZE + 10
    assert guests[downloaded_guest["id"]]["checkedInAt"]


def test_rotating_the_sync_epoch_forces_a_full_download(app, staff, event_id, guest):
    cursor = get_changes(staff, event_id)["nextCursor"]

    app.test_cli_runner().invoke(args=["checkin", "rotate-sync-epoch"])

    changes = get_changes(staff, event_id, cursor=cursor)
    assert (changes["isReset"], len(changes["items"])) == (True, 1)


def test_a_cursor_ahead_of_the_database_forces_a_full_download(owner, event_id, guest):
    cursor = get_changes(owner, event_id)["nextCursor"]
    with owner.open_session() as session:
        session.get(Event, UUID(event_id)).guest_revision -= 1

    assert get_changes(owner, event_id, cursor=cursor)["isReset"]


@pytest.mark.parametrize("cursor", ["abc", "a.b.c.d"])
def test_a_malformed_cursor_is_refused(staff, event_id, cursor):
    response = staff.send("GET", f"/events/{event_id}/guests/changes?cursor={cursor}")

    assert list(response.json["fieldErrors"]) == ["cursor"]


def test_a_sync_with_no_change_takes_2_statements(app, staff, event_id, guest):
    cursor = get_changes(staff, event_id)["nextCursor"]

    with record_statements(app) as statements:
        assert get_changes(staff, event_id, cursor=cursor)["items"] == []

    assert len(statements) == 2


def test_a_lookup_returns_a_late_registrant(staff, event_id, guest):
    assert look_up_ticket(staff, event_id, guest["qrToken"])["guest"]["id"] == guest["id"]


def test_a_lookup_names_the_event_that_a_ticket_belongs_to(owner, event_id):
    wedding_guest = create_guest(owner, create_event(owner, name="Al-Qahtani Wedding")["id"])

    assert look_up_ticket(owner, event_id, wedding_guest["qrToken"]) == {
        "guest": None,
        "otherEventName": "Al-Qahtani Wedding",
    }


def test_a_lookup_reveals_nothing_about_another_workspaces_ticket(other_owner, guest):
    event_id = create_event(other_owner)["id"]

    assert look_up_ticket(other_owner, event_id, guest["qrToken"]) == {
        "guest": None,
        "otherEventName": None,
    }
