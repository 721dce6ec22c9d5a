"""Dates and amounts for public pages and emails: Gregorian, with Western digits."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from babel.numbers import get_currency_symbol
from flask_babel import get_locale
from flask_babel import gettext as _

from tarhab.core.i18n import Language, get_language
from tarhab.core.money import round_money
from tarhab.core.tenancy import get_tenant
from tarhab.events.models import Event

_TIME_PATTERN = "h:mm a"
_DAY_PATTERNS = {Language.ENGLISH: "EEE d MMMM", Language.ARABIC: "EEEE d MMMM"}
# An evening that runs past midnight is still one date.
_MAX_SINGLE_DAY_DURATION = timedelta(hours=12)


@dataclass(frozen=True)
class Schedule:
    dates: str
    times: str


def format_schedule(event: Event) -> Schedule:
    """Describe when `event` takes place, in its own time zone."""
    zone = ZoneInfo(event.timezone)
    start, end = event.start_at.astimezone(zone), event.end_at.astimezone(zone)
    day_pattern = _DAY_PATTERNS[get_language()]
    date_pattern = f"{day_pattern} y"
    if start.date() == end.date() or end - start <= _MAX_SINGLE_DAY_DURATION:
        dates = _format_time(start, date_pattern)
    else:
        start_pattern = day_pattern if start.year == end.year else date_pattern
        if (start.year, start.month) == (end.year, end.month):
            start_pattern = day_pattern.removesuffix(" MMMM")
        dates = f"{_format_time(start, start_pattern)} – {_format_time(end, date_pattern)}"
    times = _(
        "%(start)s – %(end)s, %(city)s time",
        start=_format_time(start, _TIME_PATTERN),
        end=_format_time(end, _TIME_PATTERN),
        city=_get_city_name(event.timezone),
    )
    return Schedule(dates, times)


def format_instant(instant: datetime, timezone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(timezone))
    return _(
        "%(day)s at %(time)s",
        day=_format_time(local_time, "d MMMM"),
        time=_format_time(local_time, _TIME_PATTERN),
    )


def format_price(amount: Decimal) -> str:
    """Format `amount` in the active workspace's currency."""
    currency = get_tenant().currency
    digits = f"{round_money(amount, currency):,f}"
    if get_language() == Language.ARABIC:
        symbol = get_currency_symbol(currency, Language.ARABIC).rstrip(".\u200f")
        return f"{digits}\u00a0{symbol}"
    return f"{currency}\u00a0{digits}"


def _format_time(local_time: datetime, pattern: str) -> str:
    return format_datetime(local_time, pattern, locale=get_locale())


def _get_city_name(timezone: str) -> str:
    translated_name: str | None = get_locale().time_zones.get(timezone, {}).get("city")
    return translated_name or timezone.rpartition("/")[2].replace("_", " ")
