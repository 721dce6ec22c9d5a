"""Unpaid invoices as of today, by how long they are overdue."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, literal, select

from tarhab.core.clock import get_today
from tarhab.core.database import db
from tarhab.core.records import Values
from tarhab.invoices.models import Invoice
from tarhab.invoices.operations import InvoiceFilter, build_balance, build_invoice_filter
from tarhab.workspaces.models import get_active_workspace

_MAX_LISTED_INVOICES = 10
_IS_UNPAID = build_invoice_filter(InvoiceFilter.UNPAID)


class AgeGroup(StrEnum):
    NOT_OVERDUE = "not_overdue"
    DAYS_1_30 = "days_1_30"
    DAYS_31_60 = "days_31_60"
    DAYS_61_90 = "days_61_90"
    OVER_90_DAYS = "over_90_days"


_MAX_DAYS_OVERDUE = {
    AgeGroup.NOT_OVERDUE: 0,
    AgeGroup.DAYS_1_30: 30,
    AgeGroup.DAYS_31_60: 60,
    AgeGroup.DAYS_61_90: 90,
}


@dataclass(frozen=True)
class UnpaidInvoice:
    id: UUID
    number: str
    buyer_name: str
    due_date: date
    days_overdue: int
    balance: Decimal


def build_aging_report() -> Values:
    days_overdue = _build_days_overdue()
    age = case(
        *((days_overdue <= days, group.value) for group, days in _MAX_DAYS_OVERDUE.items()),
        else_=AgeGroup.OVER_90_DAYS.value,
    ).label("age")
    statement = select(age, func.count(Invoice.id), func.sum(build_balance())).where(_IS_UNPAID)
    groups: dict[str, Values] = {
        group: {"age": group, "invoice_count": 0, "balance": Decimal(0)} for group in AgeGroup
    }
    for group, invoice_count, balance in db.session.execute(statement.group_by(age)):
        groups[group].update(invoice_count=invoice_count, balance=balance)
    return {
        "groups": list(groups.values()),
        "total": sum(group["balance"] for group in groups.values()),
        "oldest_invoices": list(iterate_unpaid_invoices(_MAX_LISTED_INVOICES)),
    }


def iterate_unpaid_invoices(limit: int | None = None) -> Iterator[UnpaidInvoice]:
    """Yield the unpaid invoices, the longest overdue first."""
    statement = (
        select(Invoice.id, Invoice.number, Invoice.buyer_snapshot["name"].astext, Invoice.due_date)
        .add_columns(_build_days_overdue(), build_balance())
        .where(_IS_UNPAID)
        .order_by(Invoice.due_date, Invoice.issued_at)
        .limit(limit)
    )
    return (UnpaidInvoice(*row) for row in db.session.execute(statement))


def _build_days_overdue() -> ColumnElement[int]:
    today = get_today(get_active_workspace().timezone)
    return func.greatest(literal(today) - Invoice.due_date, 0)
