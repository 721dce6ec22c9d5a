from datetime import timedelta
from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError, fields, validates_schema

from tarhab.core.csv_export import CsvSeparator
from tarhab.core.fields import Choice, Day, Money
from tarhab.core.records import Values
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.documents.exemptions import VatCategory
from tarhab.reports.aging import AgeGroup
from tarhab.reports.exports import ReportName
from tarhab.reports.vat import VatSection
from tarhab.workspaces.schemas import VatRate

_MAX_PERIOD_YEARS = 5


class PeriodQuerySchema(InputSchema):
    first_day = Day(required=True, data_key="from")
    last_day = Day(required=True, data_key="to")

    @validates_schema
    def validate_length(self, values: Values, **_options: Any) -> None:
        length = values["last_day"] - values["first_day"]
        if length < timedelta(0):
            raise ValidationError(_("The end can’t be before the start."), "to")
        if length > timedelta(days=366 * _MAX_PERIOD_YEARS):
            raise ValidationError(_("The limit is %(limit)d years.", limit=_MAX_PERIOD_YEARS), "to")


class ReportExportQuerySchema(PeriodQuerySchema):
    report = Choice(ReportName, required=True)
    separator = Choice(CsvSeparator, load_default=CsvSeparator.COMMA)


class CashMonthSchema(OutputSchema):
    month = fields.Date()
    cash_in = Money()
    cash_out = Money()
    net = Money()


class CashReportSchema(OutputSchema):
    months = fields.List(fields.Nested(CashMonthSchema))
    net = Money()


class EventRevenueSchema(OutputSchema):
    event_id = fields.UUID(allow_none=True)
    name = fields.String(allow_none=True)
    revenue = Money()


class RevenueReportSchema(OutputSchema):
    events = fields.List(fields.Nested(EventRevenueSchema))
    event_count = fields.Integer()
    total = Money()


class EventAttendanceSchema(OutputSchema):
    event_id = fields.UUID()
    name = fields.String()
    registered_count = fields.Integer()
    arrived_count = fields.Integer()


class AttendanceReportSchema(OutputSchema):
    events = fields.List(fields.Nested(EventAttendanceSchema))
    event_count = fields.Integer()
    registered_count = fields.Integer()
    arrived_count = fields.Integer()


class MemberOutputSchema(OutputSchema):
    member_id = fields.UUID()
    name = fields.String()
    completed_count = fields.Integer()


class ActivityReportSchema(OutputSchema):
    cash = fields.Nested(CashReportSchema)
    revenue = fields.Nested(RevenueReportSchema)
    attendance = fields.Nested(AttendanceReportSchema)
    team = fields.List(fields.Nested(MemberOutputSchema))


class VatRowSchema(OutputSchema):
    section = Choice(VatSection)
    rate = VatRate(allow_none=True)
    category = Choice(VatCategory, allow_none=True)
    net_amount = Money()
    vat_amount = Money()


class VatReportSchema(OutputSchema):
    rows = fields.List(fields.Nested(VatRowSchema))
    output_vat = Money()
    input_vat = Money()
    vat_due = Money()


class AgeGroupSchema(OutputSchema):
    age = Choice(AgeGroup)
    invoice_count = fields.Integer()
    balance = Money()


class AgedInvoiceSchema(OutputSchema):
    id = fields.UUID()
    number = fields.String()
    buyer_name = fields.String()
    due_date = fields.Date()
    days_overdue = fields.Integer()
    balance = Money()


class AgingReportSchema(OutputSchema):
    groups = fields.List(fields.Nested(AgeGroupSchema))
    total = Money()
    oldest_invoices = fields.List(fields.Nested(AgedInvoiceSchema))
