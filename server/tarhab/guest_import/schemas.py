from flask_smorest.fields import Upload
from marshmallow import fields

from tarhab.core.fields import BoundedList, Choice, Text
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.guest_import.columns import ColumnTarget
from tarhab.guest_import.limits import MAX_COLUMN_COUNT
from tarhab.guest_import.report import MAX_ROWS_PER_OUTCOME
from tarhab.guest_import.rows import RowOutcome

_TARGET_DESCRIPTION = f"One of {', '.join(ColumnTarget)}, or the id of a form field."


class ImportQuerySchema(InputSchema):
    dry_run = fields.Boolean(load_default=False)


class ImportFileSchema(InputSchema):
    file = Upload(required=True)


class ImportOptionsSchema(InputSchema):
    columns = BoundedList(
        Text(40, metadata={"description": _TARGET_DESCRIPTION}),
        MAX_COLUMN_COUNT,
        metadata={"description": "Each column's target, in order. The default follows the header."},
    )
    has_header = fields.Boolean(load_default=True)
    sheet = fields.String()
    ticket_type_id = fields.UUID(metadata={"description": "For rows that name no ticket type."})
    send_tickets = fields.Boolean(load_default=False)


class ImportRowSchema(OutputSchema):
    line = fields.Integer(metadata={"description": "The row's number in a spreadsheet program."})
    outcome = Choice(RowOutcome)
    name = fields.String()
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    company = fields.String(allow_none=True)
    ticket_type_id = fields.UUID()
    problem = fields.String(allow_none=True)
    column = fields.String(allow_none=True)
    value = fields.String(allow_none=True)


class ImportColumnSchema(OutputSchema):
    header = fields.String()
    target = fields.String(metadata={"description": _TARGET_DESCRIPTION})
    samples = fields.List(fields.String())


class ImportRefusalSchema(OutputSchema):
    code = fields.String()
    message = fields.String()


class ImportReportSchema(OutputSchema):
    rows = fields.List(
        fields.Nested(ImportRowSchema),
        metadata={"description": f"The first {MAX_ROWS_PER_OUTCOME} rows of each outcome."},
    )
    accepted_count = fields.Integer()
    duplicate_count = fields.Integer()
    invalid_count = fields.Integer()
    excluded_count = fields.Integer()
    imported_count = fields.Integer()
    email_count = fields.Integer(metadata={"description": "Accepted rows that have an email."})
    columns = fields.List(fields.Nested(ImportColumnSchema))
    ticket_type_id = fields.UUID()
    sheet = fields.String(allow_none=True)
    sheets = fields.List(fields.String())
    refusal = fields.Nested(
        ImportRefusalSchema,
        allow_none=True,
        metadata={"description": "In a preview, the error that the import would end with."},
    )
