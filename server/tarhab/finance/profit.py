from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select

from tarhab.core.database import db
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.invoices.models import Invoice
from tarhab.workspaces.models import get_active_workspace


@dataclass(frozen=True)
class EventProfit:
    revenue: Decimal
    expenses: Decimal

    @property
    def profit(self) -> Decimal:
        return self.revenue - self.expenses


def calculate_profits(event_ids: Collection[UUID]) -> dict[UUID, EventProfit]:
    """Return payments received less approved expenses for each event, in two statements."""
    revenue_rows = db.session.execute(
        select(Invoice.event_id, func.sum(Invoice.amount_paid))
        .where(Invoice.event_id.in_(event_ids))
        .group_by(Invoice.event_id)
    )
    expense_rows = db.session.execute(
        select(Expense.event_id, func.sum(build_expense_cost()))
        .where(Expense.event_id.in_(event_ids), Expense.status == ExpenseStatus.APPROVED)
        .group_by(Expense.event_id)
    )
    revenues = dict(revenue_rows.all())
    costs = dict(expense_rows.all())
    return {
        event_id: EventProfit(revenues.get(event_id, Decimal(0)), costs.get(event_id, Decimal(0)))
        for event_id in event_ids
    }


def build_expense_cost() -> SQLColumnExpression[Decimal]:
    """An expense's VAT is a cost only where the workspace cannot reclaim it."""
    if get_active_workspace().is_vat_registered:
        return Expense.amount
    return Expense.amount + Expense.vat_amount
