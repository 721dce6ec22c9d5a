from marshmallow import fields

from tarhab.core.fields import Choice
from tarhab.core.schemas import OutputSchema
from tarhab.einvoicing.models import SubmissionStatus


class EInvoiceSchema(OutputSchema):
    uuid = fields.UUID(allow_none=True)
    hash = fields.String(allow_none=True)
    qr_base64 = fields.String()
    submission_status = Choice(SubmissionStatus, allow_none=True)
    errors = fields.List(fields.String())
