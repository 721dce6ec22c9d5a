from uuid import uuid4

from tarhab.core.clock import get_now


def create_guest(api, event_id, **overrides):
    return api.post(f"/events/{event_id}/guests", {"name": "Layla Nasser", **overrides})


def list_guests(api, event_id, **query):
    return api.get(f"/events/{event_id}/guests", **query)["items"]


def check_in_guest(api, guest):
    scan = {
        "id": str(uuid4()),
        "eventId": guest["eventId"],
        "qrToken": guest["qrToken"],
        "deviceId": "door",
        "scannedAt": get_now().isoformat(),
        "result": "ok",
    }
    return api.post("/scans/sync", {"scans": [scan]})["results"][0]["result"]
