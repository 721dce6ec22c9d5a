"""Who gets a message, and who is skipped and why."""

from dataclasses import dataclass
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.orm import aliased

from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, NotFoundError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.guests.queries import build_event_guest_filter, build_rsvp_filter
from tarhab.messaging.models import Audience, Channel, MessageSend, MessageTemplate
from tarhab.messaging.variables import VariableValues, build_guest_values
from tarhab.registration.models import TicketType

_RSVP_AUDIENCES = {
    Audience.RSVP_PENDING: RsvpStatus.PENDING,
    Audience.RSVP_ACCEPTED: RsvpStatus.ACCEPTED,
    Audience.RSVP_DECLINED: RsvpStatus.DECLINED,
}
# A companion who has no address hears from their invitee, so is not listed as skipped.
_IS_ADDRESSED_DIRECTLY = or_(
    Guest.host_guest_id.is_(None), Guest.email.is_not(None), Guest.phone.is_not(None)
)

SkipRule = tuple[ColumnElement[bool], str]


@dataclass(frozen=True)
class Selection:
    """A template and an audience, with SQL expressions over `Guest`."""

    event: Event
    template: MessageTemplate
    ticket_type: TicketType | None
    guest_filter: ColumnElement[bool]
    # Each condition that skips a guest, with its reason. The first one that holds applies.
    skip_rules: list[SkipRule]

    @property
    def skip_reason(self) -> ColumnElement[str | None]:
        """NULL for a guest who gets the message."""
        return case(*self.skip_rules)


@dataclass(frozen=True)
class SkipCount:
    reason: str
    count: int


@dataclass(frozen=True)
class Preview:
    audience_count: int
    send_count: int
    skip_counts: list[SkipCount]
    # The values of the first recipient.
    values: VariableValues | None


@dataclass(frozen=True)
class SkippedGuest:
    id: UUID
    name: str
    reason: str | None


def load_selection(event_id: UUID, values: Values) -> Selection:
    event = get_record(Event, event_id)
    template = get_record(MessageTemplate, values["template_id"])
    conditions = [build_event_guest_filter(event_id), _IS_ADDRESSED_DIRECTLY]
    if values["audience"] in _RSVP_AUDIENCES:
        conditions.append(build_rsvp_filter(_RSVP_AUDIENCES[values["audience"]]))
    else:
        conditions.append(Guest.status == GuestStatus.REGISTERED)
    ticket_type = None
    if values["audience"] == Audience.NOT_CHECKED_IN:
        conditions.append(Guest.checked_in_at.is_(None))
    elif values["audience"] == Audience.CHECKED_IN:
        conditions.append(Guest.checked_in_at.is_not(None))
    elif values["audience"] == Audience.TICKET_TYPE:
        ticket_type = _get_ticket_type(event, values.get("ticket_type_id"))
        conditions.append(Guest.ticket_type_id == ticket_type.id)
    return Selection(event, template, ticket_type, and_(*conditions), _build_skip_rules(template))


def preview_message(event_id: UUID, query: Values) -> Preview:
    selection = load_selection(event_id, query)
    reason = selection.skip_reason.label("reason")
    rows = db.session.execute(
        select(reason, func.count(Guest.id)).where(selection.guest_filter).group_by(reason)
    ).all()
    first_recipient = db.session.scalar(
        select(Guest)
        .where(selection.guest_filter, selection.skip_reason.is_(None))
        .order_by(Guest.search_text, Guest.id)
        .limit(1)
    )
    return Preview(
        audience_count=sum(count for _reason, count in rows),
        send_count=sum(count for reason, count in rows if reason is None),
        skip_counts=sorted(
            (SkipCount(reason, count) for reason, count in rows if reason),
            key=lambda skip_count: skip_count.reason,
        ),
        values=build_guest_values(first_recipient, selection.event) if first_recipient else None,
    )


def list_skipped_guests(event_id: UUID, query: Values) -> Page[SkippedGuest]:
    selection = load_selection(event_id, query)
    # Unlike a test of `skip_reason`, this form can use `ix_guests_unreachable`.
    is_skipped = or_(*(condition for condition, _reason in selection.skip_rules))
    statement = select(Guest.id).where(selection.guest_filter, is_skipped)
    page = fetch_page(statement, [Guest.search_text, Guest.id], query)
    rows = db.session.execute(
        select(Guest.id, Guest.name, selection.skip_reason)
        .where(Guest.id.in_(page.items))
        .order_by(Guest.search_text, Guest.id)
    )
    return Page([SkippedGuest(*row) for row in rows], page.next_cursor)


def _get_ticket_type(event: Event, ticket_type_id: UUID | None) -> TicketType:
    if ticket_type_id is None:
        raise InvalidInputError({"ticketTypeId": _("Choose whose ticket type gets this message.")})
    ticket_type = get_record(TicketType, ticket_type_id)
    if ticket_type.event_id != event.id:
        raise NotFoundError()
    return ticket_type


def _build_skip_rules(template: MessageTemplate) -> list[SkipRule]:
    rules: list[SkipRule] = [(Guest.opted_out_at.is_not(None), "opted_out")]
    if template.channel == Channel.EMAIL:
        rules.append((Guest.email.is_(None), "no_email"))
    else:
        rules.append((Guest.phone.is_(None), "no_phone"))
    if template.provider_category == "MARKETING":
        earlier = aliased(MessageSend)
        has_stopped_marketing = select(earlier.id).where(
            earlier.guest_id == Guest.id, earlier.error == "marketing_stopped"
        )
        rules.append((has_stopped_marketing.exists(), "marketing_stopped"))
    return rules
