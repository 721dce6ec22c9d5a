"""Each report as the rows of a CSV file, with headers in the request's language."""

from collections.abc import Callable, Iterator
from decimal import Decimal
from enum import StrEnum

from flask_babel import gettext as _

from tarhab.core.csv_export import CsvCell
from tarhab.core.money import round_money
from tarhab.core.tenancy import get_tenant
from tarhab.documents.exemptions import VatCategory
from tarhab.reports import activity
from tarhab.reports.aging import iterate_unpaid_invoices
from tarhab.reports.periods import Period
from tarhab.reports.vat import VatSection, build_vat_report

Rows = Iterator[list[CsvCell]]


class ReportName(StrEnum):
    CASH = "cash"
    REVENUE = "revenue"
    ATTENDANCE = "attendance"
    TEAM = "team"
    VAT = "vat"
    AGING = "aging"


def _iterate_cash_rows(period: Period) -> Rows:
    yield [_("Month"), *map(_add_currency, (_("Cash in"), _("Cash out"), _("Net cash")))]
    for row in activity.list_cash_months(period):
        yield [f"{row.month:%Y-%m}", *map(_round_amount, (row.cash_in, row.cash_out, row.net))]


def _iterate_revenue_rows(period: Period) -> Rows:
    yield [_("Event"), _add_currency(_("Revenue"))]
    for row in activity.list_event_revenues(period):
        yield [row.name or _("No event"), _round_amount(row.revenue)]


def _iterate_attendance_rows(period: Period) -> Rows:
    yield [_("Event"), _("Registered guests"), _("Arrived guests"), f"{_('Attendance rate')} (%)"]
    for row in activity.list_event_attendances(period):
        percentage = round(Decimal(100 * row.arrived_count) / row.registered_count, 1)
        yield [row.name, row.registered_count, row.arrived_count, percentage]


def _iterate_team_rows(period: Period) -> Rows:
    yield [_("Member"), _("Tasks completed")]
    for row in activity.list_member_outputs(period):
        yield [row.name, row.completed_count]


def _iterate_vat_rows(period: Period) -> Rows:
    sections = {
        VatSection.SALES: _("Sales"),
        VatSection.CREDIT_NOTES: _("Credit notes"),
        VatSection.PURCHASES: _("Purchases"),
    }
    categories = {
        VatCategory.ZERO_RATED: _("Zero-rated"),
        VatCategory.EXEMPT: _("Exempt"),
        VatCategory.OUT_OF_SCOPE: _("Out of scope"),
    }
    amount_headers = map(_add_currency, (_("Amount before VAT"), _("VAT amount")))
    yield [_("Section"), f"{_('VAT rate')} (%)", _("VAT category"), *amount_headers]
    report = build_vat_report(period)
    for row in report.rows:
        rate = _("Other rates") if row.rate is None else round(row.rate * 100, 2)
        category = categories[row.category] if row.category else None
        amounts = map(_round_amount, (row.net_amount, row.vat_amount))
        yield [sections[row.section], rate, category, *amounts]
    yield [_("VAT due"), None, None, None, _round_amount(report.vat_due)]


def _iterate_aging_rows(_period: Period) -> Rows:
    yield [_("Invoice"), _("Buyer"), _("Due date"), _("Days overdue"), _add_currency(_("Balance"))]
    for row in iterate_unpaid_invoices():
        due_date = row.due_date.isoformat()
        yield [row.number, row.buyer_name, due_date, row.days_overdue, _round_amount(row.balance)]


ROW_ITERATORS: dict[ReportName, Callable[[Period], Rows]] = {
    ReportName.CASH: _iterate_cash_rows,
    ReportName.REVENUE: _iterate_revenue_rows,
    ReportName.ATTENDANCE: _iterate_attendance_rows,
    ReportName.TEAM: _iterate_team_rows,
    ReportName.VAT: _iterate_vat_rows,
    ReportName.AGING: _iterate_aging_rows,
}


def _add_currency(header: str) -> str:
    return f"{header} ({get_tenant().currency})"


def _round_amount(amount: Decimal) -> Decimal:
    return round_money(amount, get_tenant().currency)
