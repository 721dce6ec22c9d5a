from datetime import timedelta

from dev.seeds.agency import Agency, build_local_time
from tarhab.core.clock import get_now
from tarhab.events.models import EventStatus, EventType
from tarhab.events.operations import create_event, set_event_status

# Short name: name, type, venue, client, capacity, status, start and end as (day offset, hour).
_EVENTS = {
    "summit": (
        "Riyadh Fintech Summit", EventType.CONFERENCE, "Al Nakheel Hall", "najm",
        500, EventStatus.LIVE, (0, 8), (1, 17),
    ),
    "wedding": (
        "زفاف آل قحطاني", EventType.WEDDING, "Lulua Ballroom", "qahtani",
        200, EventStatus.PUBLISHED, (11, 19), (11, 23),
    ),
    "workshop": (
        "Design Leaders Workshop", EventType.WORKSHOP, "Studio 5, Jeddah", "studio",
        40, EventStatus.DRAFT, (23, 9), (23, 15),
    ),
    "expo": (
        "Gulf Build Expo", EventType.EXHIBITION, "Riyadh Front", "gulf_build",
        150, EventStatus.CLOSED, (-50, 10), (-48, 20),
    ),
    "gala": (
        "Najm Partners Dinner", EventType.CORPORATE, "Al Nakheel Hall", "najm",
        80, EventStatus.CLOSED, (-115, 19), (-115, 23),
    ),
}  # fmt: skip


def seed_records(agency: Agency) -> None:
    for key, (name, event_type, venue, client, capacity, status, start, end) in _EVENTS.items():
        start_at, end_at = build_local_time(*start), build_local_time(*end)
        # Before today's start time, the live event is on its second day.
        if status == EventStatus.LIVE and start_at > get_now():
            start_at, end_at = start_at - timedelta(days=1), end_at - timedelta(days=1)
        event = create_event(
            {
                "name": name,
                "type": event_type,
                "venue": venue,
                "client_id": agency.contacts[client].id,
                "capacity": capacity,
                "is_invitation_only": event_type == EventType.WEDDING,
                "start_at": start_at,
                "end_at": end_at,
                "created_at": build_local_time(min(start[0], 0) - 30, 10),
            }
        )
        set_event_status(event, status)
        agency.events[key] = event
