"""Property tests: the outcome depends on which scans exist, not on how they were uploaded."""

from random import Random

import pytest

from tests.checkin.factories import (
    build_scan,
    build_walk_in,
    create_daily_event,
    create_guests,
    get_day_time,
    get_time,
    upload_scans,
)

GUEST_COUNT = 12
SCAN_COUNT = 60
WALK_IN_COUNT = 6


def upload_in_random_batches(random, scans_by_phone):
    """Upload every scan at least once, in batches that are shuffled and partly repeated."""
    batches = []
    for api, scans in scans_by_phone.items():
        shuffled = random.sample(scans, len(scans))
        batches += [(api, shuffled[start : start + 5]) for start in range(0, len(shuffled), 4)]
    batches += random.sample(batches, len(batches) // 3)
    for api, batch in random.sample(batches, len(batches)):
        upload_scans(api, *batch)


@pytest.mark.parametrize("seed", range(5))
def test_each_guest_ends_with_the_earliest_scan_after_the_last_undo(
    owner, manager, staff, event_id, seed
):
    random = Random(seed)
    guests = create_guests(owner, event_id, GUEST_COUNT)
    scans_by_phone = {owner: [], manager: [], staff: []}
    expected_times = {}
    scan_ids = {guest["id"]: set() for guest in guests}
    for minute in range(SCAN_COUNT):
        guest = random.choice(guests)
        [result] = random.choices(["ok", "duplicate", "invalid", "undo"], [5, 2, 1, 1])
        scan = build_scan(guest, minute, result)
        scans_by_phone[manager if result == "undo" else random.choice([owner, staff])].append(scan)
        scan_ids[guest["id"]].add(scan["id"])
        if result == "undo":
            expected_times.pop(guest["id"], None)
        elif result != "invalid":
            expected_times.setdefault(guest["id"], get_time(minute))

    upload_in_random_batches(random, scans_by_phone)

    for guest in guests:
        history = owner.get(f"/guests/{guest['id']}/scans")["items"]
        expected_time = expected_times.get(guest["id"])
        assert {scan["id"] for scan in history} == scan_ids[guest["id"]]
        ok_times = [scan["scannedAt"] for scan in history if scan["result"] == "ok"]
        assert ok_times == ([expected_time] if expected_time else [])
        assert owner.get(f"/guests/{guest['id']}")["checkedInAt"] == expected_time
    assert owner.get(f"/events/{event_id}/live")["arrivedCount"] == len(expected_times)


@pytest.mark.parametrize("seed", range(5))
def test_each_guest_has_one_check_in_per_day_whenever_the_option_is_switched(
    owner, manager, staff, seed
):
    random = Random(seed)
    event_id = create_daily_event(owner)["id"]
    guests = create_guests(owner, event_id, 4) + [build_walk_in(event_id) for _ in range(4)]
    scans_by_phone = {manager: [], staff: [build_scan(guest, 0, "invalid") for guest in guests]}
    times_by_guest = {guest["id"]: {} for guest in guests}
    for hour in range(4, 4 + 72):
        guest, day = random.choice(guests), (hour - 4) // 24
        times_by_day = times_by_guest[guest["id"]]
        result = random.choice(["duplicate", "undo"]) if day in times_by_day else "ok"
        scanned_at = get_day_time(-3, hour)
        scan = build_scan(guest, result=result, scannedAt=scanned_at)
        scans_by_phone[manager if result == "undo" else staff].append(scan)
        times_by_day.setdefault(day, scanned_at)
        if result == "undo":
            del times_by_day[day]

    upload_in_random_batches(random, scans_by_phone)

    for is_daily in (True, False, True):
        event = owner.patch(f"/events/{event_id}", {"isDailyCheckIn": is_daily})
        assert event["arrivedCount"] == sum(map(bool, times_by_guest.values()))
        for guest_id, times_by_day in times_by_guest.items():
            times = sorted(times_by_day.values())
            history = reversed(owner.get(f"/guests/{guest_id}/scans")["items"])
            ok_times = [scan["scannedAt"] for scan in history if scan["result"] == "ok"]
            assert ok_times == (times if is_daily else times[:1])
            assert owner.get(f"/guests/{guest_id}")["checkedInAt"] == min(times, default=None)


@pytest.mark.parametrize("seed", range(5))
def test_each_walk_in_is_registered_once_and_only_the_excess_is_flagged(
    owner, manager, staff, seed
):
    random = Random(seed)
    capacity = random.randint(1, WALK_IN_COUNT + 1)
    event_id = create_daily_event(owner, capacity=capacity)["id"]
    scans_by_phone = {manager: [], staff: []}
    for walk_in in (build_walk_in(event_id) for _ in range(WALK_IN_COUNT)):
        scans = [build_scan(walk_in, minute) for minute in range(random.randint(1, 4))]
        scans_by_phone[random.choice([manager, staff])] += scans

    upload_in_random_batches(random, scans_by_phone)

    event = owner.get(f"/events/{event_id}")
    flagged = owner.get(f"/events/{event_id}/live")["overCapacityWalkIns"]
    assert event["registeredCount"] == event["arrivedCount"] == WALK_IN_COUNT
    assert len(flagged) == max(0, WALK_IN_COUNT - capacity)
