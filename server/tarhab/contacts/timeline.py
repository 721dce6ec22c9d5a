"""A contact's history, as one paged statement over every table that refers to the contact."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Enum,
    Numeric,
    Select,
    Text,
    Uuid,
    case,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.orm import Bundle

from tarhab.contacts.models import ActivityNote, Contact, TimelineKind
from tarhab.core.clock import get_today
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.expenses.models import Expense
from tarhab.expenses.operations import build_visibility_filter
from tarhab.guests.models import Guest
from tarhab.invoices.models import Invoice, Payment
from tarhab.messaging.models import Message, MessageSend
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.workspaces.models import Member, get_active_workspace

_ItemSelect = Select[*tuple[Any, ...]]
_KIND_TYPE = Enum(
    TimelineKind, native_enum=False, values_callable=lambda kinds: [kind.value for kind in kinds]
)


def list_timeline(member: Member, contact_id: UUID, query: Values) -> Page[Any]:
    contact = get_record(Contact, contact_id)
    sources = [
        _select_notes(contact),
        _select_events(contact),
        _select_messages(contact),
        _select_expenses(contact, member),
    ]
    if member.is_manager:
        sources += [
            _select_quotations(contact),
            _select_invoices(contact),
            _select_payments(contact),
        ]
    items = union_all(*sources).subquery()
    statement = select(Bundle[Any]("item", *items.c))
    return fetch_page(statement, [items.c.occurred_at, items.c.id], query, descending=True)


def _select_notes(contact: Contact) -> _ItemSelect:
    return (
        _select_items(
            ActivityNote,
            TimelineKind.NOTE,
            ActivityNote.text,
            author_id=Member.id,
            author_name=Member.display_name,
        )
        .join(Member, Member.id == ActivityNote.author_id)
        .where(ActivityNote.contact_id == contact.id)
    )


def _select_events(contact: Contact) -> _ItemSelect:
    return _select_items(Event, TimelineKind.EVENT, Event.name).where(Event.client_id == contact.id)


def _select_messages(contact: Contact) -> _ItemSelect:
    return (
        _select_items(
            MessageSend,
            TimelineKind.MESSAGE,
            Message.name,
            target_id=Message.event_id,
            status=MessageSend.status,
        )
        .join(Message, Message.id == MessageSend.message_id)
        .join(Guest, Guest.id == MessageSend.guest_id)
        .where(Guest.contact_id == contact.id)
    )


def _select_expenses(contact: Contact, member: Member) -> _ItemSelect:
    return _select_items(
        Expense,
        TimelineKind.EXPENSE,
        Expense.category,
        status=Expense.status,
        amount=Expense.amount,
    ).where(Expense.vendor_id == contact.id, build_visibility_filter(member))


def _select_quotations(contact: Contact) -> _ItemSelect:
    is_expired = (Quotation.status == QuotationStatus.SENT) & (
        Quotation.valid_until < get_today(get_active_workspace().timezone)
    )
    return _select_items(
        Quotation,
        TimelineKind.QUOTATION,
        Quotation.number,
        occurred_at=func.coalesce(Quotation.answered_at, Quotation.sent_at, Quotation.created_at),
        status=case((is_expired, QuotationStatus.EXPIRED.value), else_=Quotation.status),
        amount=Quotation.total,
        author_name=Quotation.accepted_by_name,
    ).where(Quotation.client_id == contact.id)


def _select_invoices(contact: Contact) -> _ItemSelect:
    return _select_items(
        Invoice,
        Invoice.kind,
        Invoice.number,
        occurred_at=Invoice.issued_at,
        status=Invoice.status,
        amount=Invoice.total,
    ).where(Invoice.client_id == contact.id)


def _select_payments(contact: Contact) -> _ItemSelect:
    return (
        _select_items(
            Payment,
            Payment.kind,
            Invoice.number,
            occurred_at=Payment.paid_at,
            target_id=Invoice.id,
            status=Payment.method,
            amount=Payment.amount,
        )
        .join(Invoice, Invoice.id == Payment.invoice_id)
        .where(Invoice.client_id == contact.id)
    )


def _select_items(model: Any, kind: Any, text: Any, **columns: Any) -> _ItemSelect:
    """Select the fields of `TimelineItemSchema` from `model`; `columns` overrides the defaults."""
    return select(
        model.id.label("id"),
        cast(kind, _KIND_TYPE).label("kind"),
        columns.get("occurred_at", model.created_at).label("occurred_at"),
        columns.get("target_id", model.id).label("target_id"),
        text.label("text"),
        cast(columns.get("status"), Text).label("status"),
        cast(columns.get("amount"), Numeric).label("amount"),
        cast(columns.get("author_id"), Uuid).label("author_id"),
        cast(columns.get("author_name"), Text).label("author_name"),
    ).select_from(model)
