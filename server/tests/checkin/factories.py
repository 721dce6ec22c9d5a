from datetime import timedelta
from uuid import UUID, uuid4

from tarhab.core.clock import get_now
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.guests.seats import list_ticket_types

DOORS_OPEN_AT = get_now().replace(minute=0, second=0, microsecond=0) - timedelta(hours=3)


def get_time(minute):
    """Return the ISO time `minute` minutes after `DOORS_OPEN_AT`."""
    return (DOORS_OPEN_AT + timedelta(minutes=minute)).isoformat()


def build_scan(guest, minute=0, result="ok", **overrides):
    return {
        "id": str(uuid4()),
        "eventId": guest["eventId"],
        "qrToken": guest["qrToken"],
        "deviceId": "phone-1",
        "scannedAt": get_time(minute),
        "result": result,
        **overrides,
    }


def upload_scans(api, *scans):
    """Return the result of each of `scans`, such as `ok`."""
    return [item["result"] for item in api.post("/scans/sync", {"scans": scans})["results"]]


def check_in_guest(api, guest, **overrides):
    assert upload_scans(api, build_scan(guest, **overrides)) == ["ok"]


def get_changes(api, event_id, **query):
    return api.get(f"/events/{event_id}/guests/changes", **query)


def create_guests(api, event_id, count):
    """Add `count` guests in one revision, and return the event's guests."""
    with api.open_session():
        event = lock_record(Event, UUID(event_id))
        ticket_type_id = list_ticket_types(event)[0].id
        add_guests(event, [NewGuest(f"Guest {index}", ticket_type_id) for index in range(count)])
    return [{**guest, "eventId": event_id} for guest in get_changes(api, event_id)["items"]]
