"""The event list, its status counts, and venue suggestions."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, bindparam, case, cast, func, or_, select
from sqlalchemy.orm import selectinload, with_expression

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values
from tarhab.core.search import build_search_filter
from tarhab.events.models import Event, EventSection, EventStatus
from tarhab.finance.profit import calculate_profits
from tarhab.workspaces.models import Member

_MAX_VENUE_COUNT = 200


@dataclass(frozen=True)
class ListedEvent:
    event: Event
    profit: Decimal | None


@dataclass(frozen=True)
class EventPage(Page[ListedEvent]):
    status_counts: dict[str, int]


def list_events(query: Values, member: Member) -> EventPage:
    """The counts follow every filter of `query` except `status`."""
    filters = _build_filters(query)
    statement = (
        select(Event)
        .options(
            selectinload(Event.client).load_only(Contact.name, Contact.company),
            with_expression(Event.section, _build_section()),
        )
        .where(*filters)
    )
    if "status" in query:
        statement = statement.where(Event.status == query["status"])
    page = fetch_page(statement, _build_sort_keys(), query)
    return EventPage(_add_profits(page.items, member), page.next_cursor, _count_statuses(filters))


def list_venues() -> list[str]:
    statement = (
        select(Event.venue)
        .group_by(Event.venue)
        .order_by(func.count().desc(), func.max(Event.created_at).desc())
        .limit(_MAX_VENUE_COUNT)
    )
    return list(db.session.scalars(statement))


def _build_filters(query: Values) -> list[ColumnElement[bool]]:
    filters = []
    if search := query.get("search"):
        matches_client = Event.client.has(build_search_filter(Contact.search_text, search))
        filters.append(or_(build_search_filter(Event.search_text, search), matches_client))
    if "ends_after" in query:
        filters.append(Event.end_at > query["ends_after"])
    if "starts_before" in query:
        filters.append(Event.start_at < query["starts_before"])
    return filters


@cache
def _build_section() -> ColumnElement[str]:
    is_over = or_(
        Event.status == EventStatus.CLOSED, Event.end_at <= bindparam("now", callable_=get_now)
    )
    return case(
        (Event.status == EventStatus.LIVE, EventSection.LIVE.value),
        (Event.status == EventStatus.CANCELLED, EventSection.CANCELLED.value),
        (is_over, EventSection.PAST.value),
        else_=EventSection.UPCOMING.value,
    )


@cache
def _build_sort_keys() -> list[Any]:
    """Order by section; upcoming events run soonest first, and the others latest first."""
    section = _build_section()
    rank = case({member.value: index for index, member in enumerate(EventSection)}, value=section)
    start_seconds = cast(func.extract("epoch", Event.start_at), BigInteger)
    is_upcoming = section == EventSection.UPCOMING.value
    position = case((is_upcoming, start_seconds), else_=-start_seconds)
    return [rank, position, Event.id]


def _add_profits(events: list[Event], member: Member) -> list[ListedEvent]:
    if not member.is_manager:
        return [ListedEvent(event, None) for event in events]
    profits = calculate_profits([event.id for event in events])
    return [ListedEvent(event, profits[event.id].profit) for event in events]


def _count_statuses(filters: list[ColumnElement[bool]]) -> dict[str, int]:
    statement = select(Event.status, func.count()).where(*filters).group_by(Event.status)
    counts = dict(db.session.execute(statement).all())
    return {status.value: counts.get(status, 0) for status in EventStatus}
