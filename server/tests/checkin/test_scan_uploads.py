import json
from datetime import datetime, timedelta
from functools import partial

import pytest

from tarhab.core.clock import get_now
from tests.checkin.factories import (
    build_scan,
    check_in_guest,
    create_guests,
    get_changes,
    get_history,
    get_time,
    upload_scans,
)
from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.support.concurrency import run_concurrently
from tests.support.statements import record_statements


def get_checked_in_at(api, guest):
    return api.get(f"/guests/{guest['id']}")["checkedInAt"]


def get_arrived_count(api, event_id):
    return api.get(f"/events/{event_id}/live")["arrivedCount"]


def test_a_first_scan_checks_the_guest_in(staff, event_id, guest):
    assert upload_scans(staff, build_scan(guest, 5)) == ["ok"]
    assert get_checked_in_at(staff, guest) == get_time(5)
    assert get_arrived_count(staff, event_id) == 1


def test_a_second_scan_is_a_duplicate_with_the_first_time(staff, guest):
    check_in_guest(staff, guest, minute=5)

    [result] = staff.post("/scans/sync", {"scans": [build_scan(guest, 9)]})["results"]

    assert (result["result"], result["checkedInAt"]) == ("duplicate", get_time(5))


def test_an_earlier_scan_that_arrives_later_wins(staff, event_id, guest):
    check_in_guest(staff, guest, minute=9, deviceName="Main door")

    check_in_guest(staff, guest, minute=5, deviceName="North door")

    [cached_guest] = get_changes(staff, event_id)["items"]
    assert cached_guest["checkedInDeviceName"] == "North door"
    assert get_history(staff, guest) == ["ok", "duplicate"]
    assert get_arrived_count(staff, event_id) == 1


def test_a_repeated_upload_changes_nothing(staff, event_id, guest):
    scan = build_scan(guest)
    upload_scans(staff, scan)
    cursor = get_changes(staff, event_id)["nextCursor"]

    assert upload_scans(staff, scan, scan) == ["ok", "ok"]

    assert get_history(staff, guest) == ["ok"]
    assert get_changes(staff, event_id, cursor=cursor)["items"] == []


def test_an_unknown_token_does_not_affect_the_scans_around_it(owner, event_id):
    first, second = create_guests(owner, event_id, 2)
    scans = [build_scan(first), build_scan(first, qrToken="not-a-token"), build_scan(second)]

    assert upload_scans(owner, *scans) == ["ok", "invalid", "ok"]


@pytest.mark.parametrize("qr_token", ["", "a\x00b", "\ud800", "x" * 7000], ids=len)
def test_any_scanned_text_is_recorded_as_invalid(staff, guest, qr_token):
    body = json.dumps({"scans": [build_scan(guest, qrToken=qr_token), build_scan(guest)]})

    results = staff.post("/scans/sync", data=body, content_type="application/json")["results"]

    assert [item["result"] for item in results] == ["invalid", "ok"]


@pytest.mark.parametrize("shown_result", ["invalid", "cancelled"])
def test_a_scan_shown_red_checks_nobody_in(staff, guest, shown_result):
    assert upload_scans(staff, build_scan(guest, result=shown_result)) == [shown_result]
    assert get_checked_in_at(staff, guest) is None


def test_a_scan_shown_amber_wins_when_it_is_the_earliest(staff, guest):
    scans = [build_scan(guest, 1, "duplicate"), build_scan(guest, 2)]

    assert upload_scans(staff, *scans) == ["ok", "duplicate"]


def test_a_ticket_of_another_event_checks_nobody_in(owner, guest):
    other_event_id = create_event(owner)["id"]

    assert upload_scans(owner, build_scan(guest, eventId=other_event_id)) == ["invalid"]

    assert owner.get(f"/events/{other_event_id}/live")["recentScans"][0]["isWrongEvent"]
    assert get_checked_in_at(owner, guest) is None


def test_a_foreign_event_is_not_found_and_the_rest_is_stored(owner, other_owner, guest):
    own_guest = create_guest(other_owner, create_event(other_owner)["id"])
    scans = [build_scan(guest), build_scan(own_guest)]

    results = other_owner.post("/scans/sync", {"scans": scans})["results"]

    assert [(item["result"], item["error"]) for item in results] == [
        ("invalid", "not_found"),
        ("ok", None),
    ]
    assert get_history(owner, guest) == []


def test_a_scan_id_of_another_workspace_reveals_and_changes_nothing(owner, other_owner, guest):
    scan = build_scan(guest)
    upload_scans(owner, scan)
    own_guest = create_guest(other_owner, create_event(other_owner)["id"])

    body = {"scans": [build_scan(own_guest, id=scan["id"])]}
    [result] = other_owner.post("/scans/sync", body)["results"]

    assert (result["error"], result["guestId"]) == ("id_in_use", None)
    assert get_history(owner, guest) == ["ok"]


def test_an_admission_on_a_cancelled_ticket_is_shown_to_managers(manager, staff, event_id, guest):
    manager.post(f"/guests/{guest['id']}/cancel")

    assert upload_scans(staff, build_scan(guest)) == ["cancelled"]

    [admission] = manager.get(f"/events/{event_id}/live")["cancelledAdmissions"]
    assert admission["guestName"] == guest["name"]
    assert get_arrived_count(manager, event_id) == 0


def test_a_cancelled_event_checks_nobody_in(owner, event_id, guest):
    owner.patch(f"/events/{event_id}", {"status": "cancelled"})

    assert upload_scans(owner, build_scan(guest)) == ["cancelled"]


@pytest.mark.parametrize(
    "scanned_at", ["2099-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00", "1970-01-01T00:00:00Z"]
)
def test_an_impossible_time_becomes_the_upload_time(staff, guest, scanned_at):
    started_at = get_now()

    check_in_guest(staff, guest, scannedAt=scanned_at)

    assert started_at <= datetime.fromisoformat(get_checked_in_at(staff, guest)) <= get_now()


def test_clamped_scans_keep_their_order(staff, guest):
    minute = timedelta(days=1) // timedelta(minutes=1)
    results = ["ok", "undo", "ok", "duplicate"]
    scans = [build_scan(guest, minute + index, result) for index, result in enumerate(results)]

    assert upload_scans(staff, *scans) == ["voided", "undo", "ok", "duplicate"]


def test_an_undo_voids_the_earlier_scans_and_keeps_them_in_the_history(staff, event_id, guest):
    upload_scans(staff, build_scan(guest, 1), build_scan(guest, 2, "duplicate"))

    upload_scans(staff, build_scan(guest, 3, "undo"))

    assert get_history(staff, guest) == ["voided", "voided", "undo"]
    assert get_checked_in_at(staff, guest) is None
    assert get_arrived_count(staff, event_id) == 0


def test_an_undo_voids_a_scan_that_is_uploaded_after_it(staff, guest):
    upload_scans(staff, build_scan(guest, 3, "undo"))

    assert upload_scans(staff, build_scan(guest, 1)) == ["voided"]
    assert get_history(staff, guest) == ["voided", "undo"]


def test_a_manager_undoes_another_members_check_in(manager, staff, guest):
    check_in_guest(staff, guest, minute=1)

    assert upload_scans(manager, build_scan(guest, 2, "undo")) == ["undo"]


def test_staff_cannot_undo_another_members_check_in(manager, staff, guest):
    check_in_guest(manager, guest, minute=1)

    scans = [build_scan(guest, 2, "duplicate"), build_scan(guest, 3, "undo")]

    assert upload_scans(staff, *scans) == ["duplicate", "undo_refused"]
    assert get_checked_in_at(staff, guest) == get_time(1)


def test_concurrent_uploads_admit_a_guest_once(staff, event_id, guest):
    uploads = [partial(upload_scans, staff, build_scan(guest, minute)) for minute in range(8)]

    run_concurrently(uploads)

    assert get_history(staff, guest) == ["ok"] + ["duplicate"] * 7
    assert get_arrived_count(staff, event_id) == 1


def test_an_upload_above_the_limit_is_refused(staff, guest):
    response = staff.send("POST", "/scans/sync", {"scans": [build_scan(guest)] * 501})

    assert response.status_code == 422
    assert "500" in response.json["fieldErrors"]["scans"]


def test_a_malformed_scan_names_its_field(staff, guest):
    response = staff.send("POST", "/scans/sync", {"scans": [build_scan(guest, scannedAt="noon")]})

    assert list(response.json["fieldErrors"]) == ["scans.0.scannedAt"]


@pytest.mark.parametrize("scan_count", [1, 500])
def test_an_upload_takes_8_statements_at_any_size(app, owner, event_id, scan_count):
    scans = [build_scan(guest) for guest in create_guests(owner, event_id, scan_count)]

    with record_statements(app) as statements:
        assert upload_scans(owner, *scans) == ["ok"] * scan_count

    assert len(statements) == 8
