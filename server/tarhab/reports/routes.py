from flask import Response
from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.csv_export import stream_csv
from tarhab.core.records import Values
from tarhab.reports import schemas
from tarhab.reports.activity import build_activity_report
from tarhab.reports.aging import build_aging_report
from tarhab.reports.exports import ROW_ITERATORS
from tarhab.reports.periods import Period
from tarhab.reports.vat import VatReport, build_vat_report
from tarhab.workspaces.models import MANAGERS, get_active_workspace

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports/activity")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.PeriodQuerySchema, location="query")
@blueprint.response(200, schemas.ActivityReportSchema)
def get_activity_report(query: Values) -> Values:
    """Get cash by month, revenue by event, attendance and team output."""
    return build_activity_report(_build_period(query))


@blueprint.get("/reports/vat")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.PeriodQuerySchema, location="query")
@blueprint.response(200, schemas.VatReportSchema)
def get_vat_report(query: Values) -> VatReport:
    """Get sales, credit notes and purchases by VAT rate."""
    return build_vat_report(_build_period(query))


@blueprint.get("/reports/aging")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.AgingReportSchema)
def get_aging_report() -> Values:
    """Get today's unpaid invoices by how long they are overdue."""
    return build_aging_report()


@blueprint.get("/reports/export")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ReportExportQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_report(query: Values) -> Response:
    """Get one report as a CSV file. The aging report is as of today, whatever the period."""
    rows = ROW_ITERATORS[query["report"]](_build_period(query))
    return stream_csv(f"{query['report']}.csv", rows, query["separator"])


def _build_period(query: Values) -> Period:
    return Period(query["first_day"], query["last_day"], get_active_workspace().timezone)
