from datetime import UTC

import icalendar
from flask_babel import gettext as _

from tarhab.config import get_settings
from tarhab.core.clock import get_now
from tarhab.tickets.ticket import Ticket

CALENDAR_FILENAME = "event.ics"
CALENDAR_METHOD = "PUBLISH"


def build_calendar_file(ticket: Ticket) -> bytes:
    event, now = ticket.event, get_now()
    entry = icalendar.Event()
    entry.add("uid", f"{ticket.guest.id}@tarhab")
    entry.add("dtstamp", now)
    # A later download has a higher sequence, so it replaces the entry after a change of date.
    entry.add("sequence", max(0, int((now - ticket.guest.created_at).total_seconds())))
    entry.add("dtstart", event.start_at.astimezone(UTC))
    entry.add("dtend", event.end_at.astimezone(UTC))
    entry.add("summary", event.name)
    entry.add("location", event.venue)
    entry.add("description", _("Your ticket: %(url)s", url=ticket.url))
    entry.add("url", ticket.url)
    entry.add("organizer", f"mailto:{get_settings().mail_from}", {"CN": ticket.workspace.name})
    entry.add("status", "CONFIRMED" if ticket.is_valid else "CANCELLED")

    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Tarhab//Tickets//EN")
    calendar.add("method", CALENDAR_METHOD)
    calendar.add_component(entry)
    content: bytes = calendar.to_ical()
    return content
