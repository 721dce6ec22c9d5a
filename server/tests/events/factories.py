from datetime import timedelta

from tarhab.core.clock import get_now


def build_event(**overrides):
    start_at = get_now().replace(microsecond=0) + timedelta(days=30)
    return {
        "name": "Riyadh Fintech Summit",
        "type": "conference",
        "venue": "Al Nakheel Hall",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=8)).isoformat(),
        "timezone": "Asia/Riyadh",
        "capacity": 100,
        **overrides,
    }


def create_event(api, **overrides):
    return api.post("/events", build_event(**overrides))


def build_dates(start_hours, end_hours):
    """`startAt` and `endAt`, as offsets from now."""
    now = get_now()
    return {
        "startAt": (now + timedelta(hours=start_hours)).isoformat(),
        "endAt": (now + timedelta(hours=end_hours)).isoformat(),
    }


def set_status(api, event, status):
    return api.patch(f"/events/{event['id']}", {"status": status})
