from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tarhab.checkin.days import get_check_in_day
from tests.checkin.factories import (
    build_scan,
    create_daily_event,
    create_guests,
    get_changes,
    get_day_time,
    get_history,
    upload_scans,
)


@pytest.fixture
def event_id(owner):
    return create_daily_event(owner)["id"]


def build_day_scan(guest, day, hour, result="ok", **overrides):
    return build_scan(guest, result=result, scannedAt=get_day_time(day, hour), **overrides)


def set_daily_check_in(api, event_id, is_enabled):
    api.patch(f"/events/{event_id}", {"isDailyCheckIn": is_enabled})


def get_synced_time(api, event_id):
    [guest] = get_changes(api, event_id)["items"]
    return guest["checkedInAt"] and datetime.fromisoformat(guest["checkedInAt"]).isoformat()


def test_the_first_scan_of_each_day_is_ok_and_a_repeat_is_a_duplicate(staff, guest):
    scans = [build_day_scan(guest, day, hour) for day in (-2, -1) for hour in (9, 14)]

    assert upload_scans(staff, *scans) == ["ok", "duplicate", "ok", "duplicate"]


def test_a_day_starts_at_4_in_the_time_zone_of_the_event(staff, guest):
    scans = [build_day_scan(guest, -2, hour) for hour in (22, 27.999, 28)]

    assert upload_scans(staff, *scans) == ["ok", "duplicate", "ok"]


def test_a_day_starts_at_4_when_daylight_saving_time_begins():
    start = datetime(2027, 3, 28, 2, tzinfo=ZoneInfo("UTC"))

    assert get_check_in_day(start - timedelta(seconds=1), "Europe/Berlin").day == 27
    assert get_check_in_day(start, "Europe/Berlin").day == 28


def test_checked_in_at_stays_the_earliest(staff, guest):
    upload_scans(staff, build_day_scan(guest, -1, 9))
    upload_scans(staff, build_day_scan(guest, -2, 9))

    assert staff.get(f"/guests/{guest['id']}")["checkedInAt"] == get_day_time(-2, 9)


def test_a_guest_who_returns_is_one_arrival_of_the_event(staff, event_id, guest):
    upload_scans(staff, build_day_scan(guest, -2, 9))
    upload_scans(staff, build_day_scan(guest, -1, 9))

    assert staff.get(f"/events/{event_id}")["arrivedCount"] == 1


def test_phones_receive_the_check_in_of_the_latest_day(staff, event_id, guest):
    upload_scans(staff, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 10))

    assert get_synced_time(staff, event_id) == get_day_time(-1, 10)


def test_phones_receive_the_rule_while_it_is_on(owner, event_id):
    assert get_changes(owner, event_id)["dailyCheckIn"]["timezone"] == "Asia/Riyadh"

    set_daily_check_in(owner, event_id, False)

    assert get_changes(owner, event_id)["dailyCheckIn"] is None


def test_live_figures_and_the_overview_count_today(staff, owner, event_id):
    returning, absent = create_guests(owner, event_id, 2)
    upload_scans(staff, build_day_scan(returning, -1, 9), build_day_scan(absent, -1, 9))
    upload_scans(staff, build_day_scan(returning, 0, 4))

    figures = staff.get(f"/events/{event_id}/live")

    assert (figures["isTodayOnly"], figures["arrivedCount"]) == (True, 1)
    assert figures["arrivals"] == [{"startAt": get_day_time(0, 4), "arrivedCount": 1}]
    assert staff.get(f"/events/{event_id}/overview")["todayArrivedCount"] == 1


def test_live_figures_count_the_whole_event_after_its_last_day(owner, event_id, guest):
    upload_scans(owner, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9))
    owner.patch(f"/events/{event_id}", {"endAt": get_day_time(-1, 17)})

    figures = owner.get(f"/events/{event_id}/live")

    assert (figures["isTodayOnly"], figures["arrivedCount"]) == (False, 1)


def test_an_undo_keeps_the_earlier_days(staff, event_id, guest):
    upload_scans(staff, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9))

    upload_scans(staff, build_day_scan(guest, -1, 10, "undo"))

    assert get_history(staff, guest) == ["ok", "voided", "undo"]
    assert get_synced_time(staff, event_id) == get_day_time(-2, 9)


def test_two_undos_of_one_check_in_keep_the_earlier_day(owner, guest):
    upload_scans(owner, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9))

    upload_scans(owner, *(build_day_scan(guest, -1, hour, "undo") for hour in (10, 11)))

    assert get_history(owner, guest) == ["ok", "voided", "undo", "undo"]


def test_staff_cannot_undo_a_day_that_another_member_checked_in(owner, staff, guest):
    upload_scans(staff, build_day_scan(guest, -2, 9))
    upload_scans(owner, build_day_scan(guest, -1, 9))

    assert upload_scans(staff, build_day_scan(guest, -1, 10, "undo")) == ["undo_refused"]


def test_switching_on_turns_the_first_repeat_of_a_later_day_into_a_check_in(owner, event_id, guest):
    set_daily_check_in(owner, event_id, False)
    upload_scans(owner, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9, "duplicate"))
    cursor = get_changes(owner, event_id)["nextCursor"]

    set_daily_check_in(owner, event_id, True)

    assert get_history(owner, guest) == ["ok", "ok"]
    assert len(get_changes(owner, event_id, cursor=cursor)["items"]) == 1


def test_switching_off_leaves_one_check_in(owner, event_id, guest):
    upload_scans(owner, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9))

    set_daily_check_in(owner, event_id, False)

    assert get_history(owner, guest) == ["ok", "duplicate"]
    assert get_synced_time(owner, event_id) == get_day_time(-2, 9)


def test_switching_off_does_not_extend_an_undo_to_earlier_days(owner, event_id, guest):
    upload_scans(owner, build_day_scan(guest, -2, 9), build_day_scan(guest, -1, 9))
    upload_scans(owner, build_day_scan(guest, -1, 10, "undo"))

    set_daily_check_in(owner, event_id, False)

    assert get_history(owner, guest) == ["ok", "voided", "undo"]


def test_changing_the_time_zone_splits_the_days_again(owner, event_id, guest):
    upload_scans(owner, build_day_scan(guest, -1, 3), build_day_scan(guest, -1, 5))

    owner.patch(f"/events/{event_id}", {"timezone": "UTC"})

    assert get_history(owner, guest) == ["ok", "duplicate"]
