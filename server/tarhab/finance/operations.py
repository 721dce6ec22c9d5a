from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from tarhab.core.database import db
from tarhab.core.money import round_money
from tarhab.core.records import get_record
from tarhab.events.models import Event
from tarhab.finance.profit import EventProfit, calculate_profits
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.invoices.operations import build_balance
from tarhab.workspaces.models import get_active_workspace


@dataclass(frozen=True)
class EventFinance(EventProfit):
    collected_vat: Decimal
    outstanding: Decimal
    expenses_include_vat: bool

    @property
    def profit_after_vat(self) -> Decimal:
        return self.profit - self.collected_vat


def calculate_event_finance(event_id: UUID) -> EventFinance:
    """Each payment is taken to hold VAT in the proportion of its invoice, net of credit notes."""
    event = get_record(Event, event_id)
    workspace = get_active_workspace()
    payable_total = Invoice.total - Invoice.amount_credited
    payable_vat = Invoice.vat_total - Invoice.vat_credited
    paid_vat = func.least(Invoice.amount_paid, payable_total) * payable_vat / payable_total
    collected_vat, outstanding = db.session.execute(
        select(
            func.coalesce(func.sum(paid_vat), 0),
            func.coalesce(func.sum(func.greatest(build_balance(), 0)), 0),
        )
        .select_from(Invoice)
        .where(Invoice.event_id == event.id, Invoice.kind == InvoiceKind.INVOICE, payable_total > 0)
    ).one()
    profit = calculate_profits([event.id])[event.id]
    return EventFinance(
        revenue=profit.revenue,
        expenses=profit.expenses,
        collected_vat=round_money(Decimal(collected_vat), workspace.currency),
        outstanding=Decimal(outstanding),
        expenses_include_vat=not workspace.is_vat_registered,
    )
