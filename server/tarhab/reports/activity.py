"""Cash, revenue, attendance and team output over a period."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, and_, cast, func, or_, select

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.records import Values
from tarhab.events.models import Event, EventStatus
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.invoices.models import Invoice, Payment, PaymentKind
from tarhab.reports.periods import Period
from tarhab.tasks.models import Task, TaskStatus
from tarhab.workspaces.models import Member

# The screen lists this many events in a report; the CSV file has all of them.
_MAX_LISTED_EVENTS = 20


@dataclass
class CashMonth:
    month: date
    cash_in: Decimal = Decimal(0)
    cash_out: Decimal = Decimal(0)

    @property
    def net(self) -> Decimal:
        return self.cash_in - self.cash_out


@dataclass(frozen=True)
class EventRevenue:
    """`event_id` and `name` are None for the payments on invoices without an event."""

    event_id: UUID | None
    name: str | None
    revenue: Decimal


@dataclass(frozen=True)
class EventAttendance:
    event_id: UUID
    name: str
    registered_count: int
    arrived_count: int


@dataclass(frozen=True)
class MemberOutput:
    member_id: UUID
    name: str
    completed_count: int


def build_activity_report(period: Period) -> Values:
    months = list_cash_months(period)
    revenues = list_event_revenues(period)
    attendances = list_event_attendances(period)
    return {
        "cash": {"months": months, "net": sum(month.net for month in months)},
        "revenue": {
            "events": revenues[:_MAX_LISTED_EVENTS],
            "event_count": len(revenues),
            "total": sum(row.revenue for row in revenues),
        },
        "attendance": {
            "events": attendances[:_MAX_LISTED_EVENTS],
            "event_count": len(attendances),
            "registered_count": sum(row.registered_count for row in attendances),
            "arrived_count": sum(row.arrived_count for row in attendances),
        },
        "team": list_member_outputs(period),
    }


def list_cash_months(period: Period) -> list[CashMonth]:
    """In: payments. Out: refunds, and approved expenses with VAT. Reversed ones count nowhere."""
    months = {month: CashMonth(month) for month in period.list_months()}
    payment_month = _truncate_to_month(func.timezone(period.timezone, Payment.paid_at))
    # A positive reversal cancels a refund.
    is_refund = or_(
        Payment.kind == PaymentKind.REFUND,
        and_(Payment.kind == PaymentKind.REVERSAL, Payment.amount > 0),
    ).label("is_refund")
    payments = (
        select(payment_month, is_refund, func.sum(Payment.amount))
        .where(period.build_instant_filter(Payment.paid_at))
        .group_by(payment_month, is_refund)
    )
    for month, is_outgoing, amount in db.session.execute(payments):
        if is_outgoing:
            months[month].cash_out -= amount
        else:
            months[month].cash_in += amount

    expense_month = _truncate_to_month(Expense.expense_date)
    expenses = (
        select(expense_month, func.sum(Expense.amount + Expense.vat_amount))
        .where(period.build_day_filter(Expense.expense_date))
        .where(Expense.status == ExpenseStatus.APPROVED)
        .group_by(expense_month)
    )
    for month, amount in db.session.execute(expenses):
        months[month].cash_out += amount
    return list(months.values())


def list_event_revenues(period: Period) -> list[EventRevenue]:
    """Payments less refunds and reversals, as on an event's profit card; the largest first."""
    revenue = func.sum(Payment.amount)
    statement = (
        select(Event.id, Event.name, revenue)
        .select_from(Payment)
        .join(Invoice, Invoice.id == Payment.invoice_id)
        .outerjoin(Event, Event.id == Invoice.event_id)
        .where(period.build_instant_filter(Payment.paid_at))
        .group_by(Event.id)
        .having(revenue != 0)
        .order_by(revenue.desc(), Event.name)
    )
    return [EventRevenue(*row) for row in db.session.execute(statement)]


def list_event_attendances(period: Period) -> list[EventAttendance]:
    """The events with guests that have started within the period, the latest first."""
    statement = (
        select(Event.id, Event.name, Event.registered_count, Event.arrived_count)
        .where(period.build_instant_filter(Event.start_at), Event.start_at <= get_now())
        .where(Event.status != EventStatus.CANCELLED, Event.registered_count > 0)
        .order_by(Event.start_at.desc())
    )
    return [EventAttendance(*row) for row in db.session.execute(statement)]


def list_member_outputs(period: Period) -> list[MemberOutput]:
    """Tasks completed by each current member, and by each former one who completed any."""
    completed_count = func.count(Task.id)
    is_completed = and_(
        Task.status == TaskStatus.DONE, period.build_instant_filter(Task.completed_at)
    )
    statement = (
        select(Member.id, Member.display_name, completed_count)
        .outerjoin(Task, and_(Task.assignee_id == Member.id, is_completed))
        .group_by(Member.id)
        .having(or_(Member.user_id.is_not(None), completed_count > 0))
        .order_by(completed_count.desc(), Member.display_name)
    )
    return [MemberOutput(*row) for row in db.session.execute(statement)]


def _truncate_to_month(expression: Any) -> ColumnElement[date]:
    return cast(func.date_trunc("month", expression), Date).label("month")
