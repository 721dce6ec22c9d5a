from datetime import UTC, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from tarhab.core.clock import get_now
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.registration.ticket_types import list_ticket_types
from tests.events.factories import create_event

DOORS_OPEN_AT = get_now().replace(minute=0, second=0, microsecond=0) - timedelta(hours=3)


def get_time(minute):
    """Return the ISO time `minute` minutes after `DOORS_OPEN_AT`."""
    return (DOORS_OPEN_AT + timedelta(minutes=minute)).isoformat()


def get_day_time(day, hour):
    """Return the ISO time at `hour` in Riyadh, `day` days after the current check-in day."""
    zone = ZoneInfo("Asia/Riyadh")
    today = (get_now().astimezone(zone) - timedelta(hours=4)).date()
    local_time = datetime.combine(today, time(), zone) + timedelta(days=day, hours=hour)
    return local_time.astimezone(UTC).isoformat()


def create_daily_event(api, **overrides):
    """An event in Riyadh that started three days ago and ends tomorrow."""
    dates = {"startAt": get_day_time(-3, 8), "endAt": get_day_time(1, 17)}
    return create_event(api, isDailyCheckIn=True, **dates, **overrides)


def build_walk_in(event_id, **details):
    """A guest for `build_scan` whom the server does not have yet."""
    walk_in = {"id": str(uuid4()), "name": "Walk-in guest", **details}
    return {"id": walk_in["id"], "eventId": event_id, "qrToken": uuid4().hex, "walkIn": walk_in}


def build_scan(guest, minute=0, result="ok", **overrides):
    return {
        "id": str(uuid4()),
        "eventId": guest["eventId"],
        "qrToken": guest["qrToken"],
        "deviceId": "phone-1",
        "scannedAt": get_time(minute),
        "result": result,
        **({"walkIn": guest["walkIn"]} if "walkIn" in guest else {}),
        **overrides,
    }


def upload_scans(api, *scans):
    """Return the result of each of `scans`, such as `ok`."""
    return [item["result"] for item in api.post("/scans/sync", {"scans": scans})["results"]]


def check_in_guest(api, guest, **overrides):
    assert upload_scans(api, build_scan(guest, **overrides)) == ["ok"]


def get_history(api, guest):
    return [scan["result"] for scan in reversed(api.get(f"/guests/{guest['id']}/scans")["items"])]


def get_changes(api, event_id, **query):
    return api.get(f"/events/{event_id}/guests/changes", **query)


def create_guests(api, event_id, count):
    """Add `count` guests in one revision, and return the event's guests."""
    with api.open_session():
        event = lock_record(Event, UUID(event_id))
        ticket_type_id = list_ticket_types(event.id)[0].id
        add_guests(event, [NewGuest(f"Guest {index}", ticket_type_id) for index in range(count)])
    return [{**guest, "eventId": event_id} for guest in get_changes(api, event_id)["items"]]
