from tests.checkin.factories import build_scan, create_guests, get_time, upload_scans
from tests.support.statements import record_statements


def get_live_figures(api, event_id):
    return api.get(f"/events/{event_id}/live")


def test_arrivals_are_counted_per_15_minutes_without_duplicates(owner, event_id):
    guests = create_guests(owner, event_id, 3)
    scans = [build_scan(guest, minute) for guest, minute in zip(guests, [0, 14, 45], strict=True)]
    upload_scans(owner, *scans, build_scan(guests[0], 20))

    assert get_live_figures(owner, event_id)["arrivals"] == [
        {"startAt": get_time(0), "arrivedCount": 2},
        {"startAt": get_time(45), "arrivedCount": 1},
    ]


def test_recent_scans_are_newest_first_and_name_the_guest(staff, event_id, guest):
    upload_scans(staff, build_scan(guest, 1), build_scan(guest, 2, qrToken="menu"))

    scans = get_live_figures(staff, event_id)["recentScans"]

    assert [(scan["result"], scan["guestName"]) for scan in scans] == [
        ("invalid", None),
        ("ok", guest["name"]),
    ]


def test_a_scanner_is_listed_once_under_its_latest_name(staff, event_id, guest):
    upload_scans(staff, build_scan(guest, deviceName="Door"))

    staff.post(f"/events/{event_id}/scanners", {"deviceId": "phone-1", "deviceName": "North door"})

    scanners = get_live_figures(staff, event_id)["scanners"]
    assert [scanner["deviceName"] for scanner in scanners] == ["North door"]


def test_staff_are_not_shown_admissions_on_cancelled_tickets(owner, staff, event_id, guest):
    owner.post(f"/guests/{guest['id']}/cancel")
    upload_scans(staff, build_scan(guest))

    assert get_live_figures(staff, event_id)["cancelledAdmissions"] == []


def test_live_figures_take_8_statements(app, owner, event_id):
    upload_scans(owner, *map(build_scan, create_guests(owner, event_id, 30)))

    with record_statements(app) as statements:
        get_live_figures(owner, event_id)

    assert len(statements) == 8
