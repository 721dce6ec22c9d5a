"""Listing, creating and editing quotations. `workflow.py` changes their status."""

from datetime import date, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import contains_eager, defer

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import normalize_search_text
from tarhab.documents.lines import build_lines
from tarhab.documents.numbering import NumberSeries, take_next_number
from tarhab.events.models import Event
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.quotations.workflow import require_not_invoiced, return_to_draft
from tarhab.workspaces.models import Member, get_active_workspace

_DEFAULT_VALIDITY = timedelta(days=14)


def list_quotations(query: Values) -> Page[Quotation]:
    statement = (
        select(Quotation)
        .join(Quotation.client)
        .join(Quotation.event)
        .options(
            defer(Quotation.stored_lines),
            contains_eager(Quotation.client).load_only(Contact.name, Contact.company),
            contains_eager(Quotation.event).load_only(Event.name),
        )
    )
    if "event_id" in query:
        statement = statement.where(Event.id == get_record(Event, query["event_id"]).id)
    if "client_id" in query:
        statement = statement.where(Contact.id == get_record(Contact, query["client_id"]).id)
    if "status" in query:
        statement = statement.where(_build_status_filter(query["status"]))
    if query.get("search"):
        words = normalize_search_text(query["search"]).split()
        statement = statement.where(*map(_build_word_filter, words))
    return fetch_page(statement, [Quotation.created_at, Quotation.id], query, descending=True)


def create_quotation(member: Member, values: Values) -> Quotation:
    quotation = Quotation(valid_until=_get_today() + _DEFAULT_VALIDITY)
    assign_values(quotation, _resolve_values(values))
    return _insert_quotation(quotation, member)


def duplicate_quotation(member: Member, quotation_id: UUID) -> Quotation:
    source = get_record(Quotation, quotation_id)
    duplicate = Quotation(
        event_id=source.event_id,
        client_id=source.client_id,
        lines=source.lines,
        notes=source.notes,
        payment_term_days=source.payment_term_days,
        valid_until=max(source.valid_until, _get_today() + _DEFAULT_VALIDITY),
    )
    return _insert_quotation(duplicate, member)


def update_quotation(quotation_id: UUID, values: Values) -> Quotation:
    """A change returns the quotation to draft, without its approval or the client's answer."""
    quotation = lock_record(Quotation, quotation_id)
    resolved_values = _resolve_values(values)
    require_not_invoiced(quotation)
    changes = {
        name: value for name, value in resolved_values.items() if value != getattr(quotation, name)
    }
    if changes and quotation.status != QuotationStatus.DRAFT:
        return_to_draft(quotation)
    if "client_id" in changes:
        # The previous client's link must not open another client's quotation.
        quotation.public_token = None
    assign_values(quotation, changes)
    db.session.expire(quotation, ["client", "event"])
    return quotation


def _resolve_values(values: Values) -> Values:
    """Check the references and the date of a request, and calculate its lines."""
    if "event_id" in values:
        get_record(Event, values["event_id"])
    if "client_id" in values:
        get_record(Contact, values["client_id"])
    if "valid_until" in values and values["valid_until"] < _get_today():
        raise InvalidInputError({"validUntil": _("Choose today or a later date.")})
    return {**values, "lines": build_lines(values["lines"])} if "lines" in values else values


def _insert_quotation(quotation: Quotation, member: Member) -> Quotation:
    quotation.created_by_id = member.id
    quotation.number = take_next_number(NumberSeries.QUOTATION)
    return insert_record(quotation)


def _build_word_filter(word: str) -> ColumnElement[bool]:
    """The subqueries run once each, so only the matching quotations are joined."""
    return or_(
        Quotation.number.contains(word.upper()),
        Quotation.client_id.in_(
            select(Contact.id).where(Contact.search_text.contains(word)).correlate(None)
        ),
        Quotation.event_id.in_(
            select(Event.id).where(Event.search_text.contains(word)).correlate(None)
        ),
    )


def _build_status_filter(status: QuotationStatus) -> ColumnElement[bool]:
    is_sent = Quotation.status == QuotationStatus.SENT
    if status == QuotationStatus.SENT:
        return and_(is_sent, Quotation.valid_until >= _get_today())
    if status == QuotationStatus.EXPIRED:
        return and_(is_sent, Quotation.valid_until < _get_today())
    return Quotation.status == status


def _get_today() -> date:
    return get_today(get_active_workspace().timezone)
