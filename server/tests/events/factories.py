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
