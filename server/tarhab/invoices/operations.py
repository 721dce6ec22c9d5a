from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import defer, joinedload

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record, lock_record
from tarhab.core.search import build_search_filter
from tarhab.documents.lines import build_lines
from tarhab.einvoicing.models import SubmissionStatus
from tarhab.events.models import Event
from tarhab.invoices.issuing import issue_invoice
from tarhab.invoices.models import UNPAID_STATUSES, Invoice, InvoiceKind, InvoiceStatus
from tarhab.workspaces.models import get_active_workspace


class InvoiceFilter(StrEnum):
    UNPAID = "unpaid"
    OVERDUE = "overdue"
    PAID = "paid"
    CREDIT_NOTES = "credit_notes"
    NEEDS_ATTENTION = "needs_attention"


@dataclass(frozen=True)
class Receivables:
    outstanding: Decimal
    overdue: Decimal
    unpaid_count: int
    overdue_count: int
    attention_count: int


def list_invoices(query: Values) -> Page[Invoice]:
    statement = select(Invoice).options(
        defer(Invoice.stored_lines), joinedload(Invoice.event).load_only(Event.name)
    )
    if "event_id" in query:
        statement = statement.where(Invoice.event_id == get_record(Event, query["event_id"]).id)
    if "client_id" in query:
        statement = statement.where(Invoice.client_id == get_record(Contact, query["client_id"]).id)
    if "filter" in query:
        statement = statement.where(build_invoice_filter(query["filter"]))
    if query.get("search"):
        statement = statement.where(build_search_filter(Invoice.search_text, query["search"]))
    return fetch_page(statement, [Invoice.issued_at, Invoice.id], query, descending=True)


def create_invoice(values: Values) -> Invoice:
    """Issue an invoice that has no quotation."""
    client = get_record(Contact, values["client_id"])
    event = lock_record(Event, values["event_id"]) if values.get("event_id") else None
    return issue_invoice(
        client,
        build_lines(values["lines"]),
        event,
        due_date=values.get("due_date"),
        supply_date=values.get("supply_date"),
        notes=values.get("notes"),
        invoice_id=values.get("id"),
    )


def calculate_receivables() -> Receivables:
    is_unpaid = build_invoice_filter(InvoiceFilter.UNPAID)
    is_overdue = build_invoice_filter(InvoiceFilter.OVERDUE)
    needs_attention = build_invoice_filter(InvoiceFilter.NEEDS_ATTENTION)
    statement = select(
        func.coalesce(func.sum(build_balance()).filter(is_unpaid), 0),
        func.coalesce(func.sum(build_balance()).filter(is_overdue), 0),
        func.count().filter(is_unpaid),
        func.count().filter(is_overdue),
        func.count().filter(needs_attention),
    ).select_from(Invoice)
    statement = statement.where(or_(is_unpaid, needs_attention))
    return Receivables(*db.session.execute(statement).one())


def build_balance() -> ColumnElement[Decimal]:
    """What an invoice's buyer still owes; negative when a refund is due."""
    return Invoice.total - Invoice.amount_credited - Invoice.amount_paid


def build_invoice_filter(invoice_filter: InvoiceFilter) -> ColumnElement[bool]:
    match invoice_filter:
        case InvoiceFilter.UNPAID:
            return and_(Invoice.kind == InvoiceKind.INVOICE, Invoice.status.in_(UNPAID_STATUSES))
        case InvoiceFilter.OVERDUE:
            today = get_today(get_active_workspace().timezone)
            return and_(build_invoice_filter(InvoiceFilter.UNPAID), Invoice.due_date < today)
        case InvoiceFilter.PAID:
            return Invoice.status == InvoiceStatus.PAID
        case InvoiceFilter.CREDIT_NOTES:
            return Invoice.kind == InvoiceKind.CREDIT_NOTE
        case InvoiceFilter.NEEDS_ATTENTION:
            unaccepted_statuses = [SubmissionStatus.PENDING, SubmissionStatus.REJECTED]
            return or_(Invoice.submission_status.in_(unaccepted_statuses), build_balance() < 0)
