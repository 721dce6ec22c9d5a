"""The figures of an event's Overview tab."""

from typing import Any
from uuid import UUID

from babel.dates import get_timezone_location
from sqlalchemy import RowMapping, ScalarSelect, exists, func, select

from tarhab.approvals.inbox import select_pending_items
from tarhab.checkin.live import count_today_arrivals
from tarhab.core.database import db
from tarhab.core.i18n import get_language
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.finance.profit import calculate_profits
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.invoices.operations import build_balance
from tarhab.microsites.models import Microsite
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.tasks.counts import count_tasks
from tarhab.workspaces.models import Member


def build_overview(event_id: UUID, member: Member) -> Values:
    event = get_record(Event, event_id)
    tasks = count_tasks(event.id)
    return {
        "timezone_name": get_timezone_location(event.timezone, get_language(), return_city=True),
        "today_arrived_count": count_today_arrivals(event),
        "open_task_count": tasks.open_count,
        "overdue_task_count": tasks.overdue_count,
        "overdue_task_titles": tasks.overdue_titles,
        "management": _build_manager_overview(event.id) if member.is_manager else None,
    }


def _build_manager_overview(event_id: UUID) -> Values:
    pending = select_pending_items()
    pending_count = select(func.count()).where(pending.c.event_id == event_id).scalar_subquery()
    is_accepted = Quotation.status == QuotationStatus.ACCEPTED
    is_published = exists().where(Microsite.event_id == event_id, Microsite.published)
    progress = select(
        pending_count.label("pending_approval_count"),
        _select_latest_quotation(event_id).label("latest_quotation_id"),
        _select_latest_quotation(event_id, is_accepted).label("accepted_quotation_id"),
        exists().where(Invoice.event_id == event_id).label("has_invoices"),
        is_published.label("is_microsite_published"),
    )
    return {
        **db.session.execute(progress).mappings().one(),
        "profit": calculate_profits([event_id])[event_id].profit,
        "receivables": _find_receivables(event_id),
    }


def _select_latest_quotation(event_id: UUID, *filters: Any) -> ScalarSelect[UUID]:
    statement = select(Quotation.id).where(Quotation.event_id == event_id, *filters)
    return statement.order_by(Quotation.created_at.desc()).limit(1).scalar_subquery()


def _find_receivables(event_id: UUID) -> RowMapping | None:
    """Return the unpaid invoice that is due first, with the count and sum of all unpaid ones."""
    balance = build_balance()
    statement = (
        select(
            func.sum(balance).over().label("amount"),
            func.count().over().label("invoice_count"),
            Invoice.id.label("invoice_id"),
            Invoice.number.label("invoice_number"),
            Invoice.due_date,
        )
        .where(Invoice.event_id == event_id, Invoice.kind == InvoiceKind.INVOICE, balance > 0)
        .order_by(Invoice.due_date, Invoice.number)
        .limit(1)
    )
    return db.session.execute(statement).mappings().first()
