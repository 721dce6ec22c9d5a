"""Property tests: the outcome depends on which scans exist, not on how they were uploaded."""

from random import Random

import pytest

from tests.checkin.factories import build_scan, create_guests, get_time, upload_scans

GUEST_COUNT = 12
SCAN_COUNT = 60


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
