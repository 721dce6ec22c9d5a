"""The messages of an event with their progress, and the log of one message."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.core.search import build_search_filter
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.models import Message, MessageSend


class SendFilter(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    UNKNOWN = "unknown"
    SKIPPED = "skipped"


_FILTER_STATUSES = {
    SendFilter.QUEUED: [DeliveryStatus.QUEUED, DeliveryStatus.SENDING],
    SendFilter.SENT: [DeliveryStatus.SENT, DeliveryStatus.DELIVERED],
    SendFilter.FAILED: [DeliveryStatus.FAILED],
    SendFilter.UNKNOWN: [DeliveryStatus.UNKNOWN],
    SendFilter.SKIPPED: [DeliveryStatus.SKIPPED],
}


@dataclass(frozen=True)
class MessageProgress:
    message: Message
    # A count for each `SendFilter`, with `total`, and `delivered` as a part of `sent`.
    counts: dict[str, int]


def list_messages(event_id: UUID, query: Values) -> Page[MessageProgress]:
    get_record(Event, event_id)
    statement = select(Message).where(Message.event_id == event_id)
    page = fetch_page(statement, [Message.created_at, Message.id], query, descending=True)
    return Page(_count_sends(page.items), page.next_cursor)


def get_progress(message: Message) -> MessageProgress:
    [progress] = _count_sends([message])
    return progress


def list_sends(message_id: UUID, query: Values) -> Page[MessageSend]:
    message = get_record(Message, message_id)
    statement = (
        select(MessageSend)
        .join(MessageSend.guest)
        .options(contains_eager(MessageSend.guest), contains_eager(MessageSend.message))
        .join(MessageSend.message)
        # The event's id lets PostgreSQL read the guests in name order from their index.
        .where(MessageSend.message_id == message_id, Guest.event_id == message.event_id)
    )
    if "status" in query:
        statement = statement.where(MessageSend.status.in_(_FILTER_STATUSES[query["status"]]))
    if query.get("search"):
        statement = statement.where(build_search_filter(Guest.search_text, query["search"]))
    return fetch_page(statement, [Guest.search_text, Guest.id], query)


def _count_sends(messages: list[Message]) -> list[MessageProgress]:
    rows = db.session.execute(
        select(MessageSend.message_id, MessageSend.status, func.count())
        .where(MessageSend.message_id.in_([message.id for message in messages]))
        .group_by(MessageSend.message_id, MessageSend.status)
    )
    status_counts: defaultdict[UUID, Counter[DeliveryStatus]] = defaultdict(Counter)
    for message_id, status, count in rows:
        status_counts[message_id][status] = count
    return [
        MessageProgress(message, _group_counts(status_counts[message.id])) for message in messages
    ]


def _group_counts(status_counts: Counter[DeliveryStatus]) -> dict[str, int]:
    return {
        "total": status_counts.total(),
        "delivered": status_counts[DeliveryStatus.DELIVERED],
        **{
            name: sum(status_counts[status] for status in statuses)
            for name, statuses in _FILTER_STATUSES.items()
        },
    }
