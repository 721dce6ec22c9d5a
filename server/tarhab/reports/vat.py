"""VAT on sales and purchases. Each document counts in the period of its own date."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Numeric, Text, case, column, func, select, true

from tarhab.core.database import db
from tarhab.core.money import Totals, sum_totals
from tarhab.documents.exemptions import VatCategory, find_exemption
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.reports.periods import Period
from tarhab.workspaces.models import get_active_workspace
from tarhab.workspaces.regions import get_standard_vat_rate

# A supplier who rounds VAT per line differs from the standard rate by a few cents.
_ROUNDING_TOLERANCE = Decimal("0.05")


class VatSection(StrEnum):
    SALES = "sales"
    CREDIT_NOTES = "credit_notes"
    PURCHASES = "purchases"


@dataclass(frozen=True)
class VatRow:
    """The amounts of credit notes are negative. `rate` is None for purchases at other rates."""

    section: VatSection
    rate: Decimal | None
    # Tells zero-rated, exempt and out-of-scope sales apart.
    category: VatCategory | None
    net_amount: Decimal
    vat_amount: Decimal


@dataclass(frozen=True)
class VatReport:
    rows: list[VatRow]

    @property
    def output_vat(self) -> Decimal:
        return self._sum_vat(VatSection.SALES) + self._sum_vat(VatSection.CREDIT_NOTES)

    @property
    def input_vat(self) -> Decimal:
        return self._sum_vat(VatSection.PURCHASES)

    @property
    def vat_due(self) -> Decimal:
        return self.output_vat - self.input_vat

    def _sum_vat(self, section: VatSection) -> Decimal:
        return sum((row.vat_amount for row in self.rows if row.section == section), Decimal(0))


def build_vat_report(period: Period) -> VatReport:
    rows = _list_sales_rows(period) + _list_purchase_rows(period)
    rows.sort(key=lambda row: (list(VatSection).index(row.section), -(row.rate or 0)))
    return VatReport(rows)


def _list_sales_rows(period: Period) -> list[VatRow]:
    line = (
        func.jsonb_to_recordset(Invoice.stored_lines)
        .table_valued(
            column("vat_rate", Numeric),
            column("exemption_code", Text),
            column("net_amount", Numeric),
            column("vat_amount", Numeric),
        )
        .render_derived(with_types=True)
    )
    group_keys = (Invoice.kind, line.c.vat_rate, line.c.exemption_code)
    statement = (
        select(*group_keys, func.sum(line.c.net_amount), func.sum(line.c.vat_amount))
        .join_from(Invoice, line, true())
        .where(period.build_day_filter(Invoice.issue_date))
        .group_by(*group_keys)
        .order_by(*group_keys)
    )
    groups: dict[tuple[VatSection, Decimal, VatCategory | None], list[Totals]] = defaultdict(list)
    for kind, rate, exemption_code, net_amount, vat_amount in db.session.execute(statement):
        exemption = find_exemption(exemption_code)
        category = exemption.category if exemption else None
        if kind == InvoiceKind.INVOICE:
            groups[VatSection.SALES, rate, category].append(Totals(net_amount, vat_amount))
        else:
            groups[VatSection.CREDIT_NOTES, rate, category].append(Totals(-net_amount, -vat_amount))
    sums = {key: sum_totals(totals) for key, totals in groups.items()}
    return [VatRow(*key, totals.subtotal, totals.vat_total) for key, totals in sums.items()]


def _list_purchase_rows(period: Period) -> list[VatRow]:
    """An expense stores its VAT amount and no rate, so the rate follows from the amounts."""
    standard_rate = get_standard_vat_rate(get_active_workspace().country)
    deviation = func.abs(Expense.vat_amount - Expense.amount * standard_rate)
    rate = case(
        (Expense.vat_amount == 0, Decimal(0)), (deviation <= _ROUNDING_TOLERANCE, standard_rate)
    ).label("rate")
    statement = (
        select(rate, func.sum(Expense.amount), func.sum(Expense.vat_amount))
        .where(period.build_day_filter(Expense.expense_date))
        .where(Expense.status == ExpenseStatus.APPROVED)
        .group_by(rate)
        .order_by(rate)
    )
    return [
        VatRow(VatSection.PURCHASES, row_rate, None, net_amount, vat_amount)
        for row_rate, net_amount, vat_amount in db.session.execute(statement)
    ]
