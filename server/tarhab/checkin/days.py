"""Check-in days. One starts at 04:00 in the event's time zone, so a late night is not split."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tarhab.core.clock import get_now
from tarhab.events.models import Event

_DAY_START_HOUR = 4


def get_check_in_day(instant: datetime, timezone: str) -> date:
    return (instant.astimezone(ZoneInfo(timezone)) - timedelta(hours=_DAY_START_HOUR)).date()


def get_today_start(event: Event) -> datetime | None:
    """Return when today's count starts, or None when the count covers the whole `event`.

    It covers the whole event without `is_daily_check_in`, and after the event's last day.
    """
    if not event.is_daily_check_in:
        return None
    today = get_check_in_day(get_now(), event.timezone)
    if today > get_check_in_day(event.end_at, event.timezone):
        return None
    return datetime.combine(today, time(_DAY_START_HOUR), ZoneInfo(event.timezone))
