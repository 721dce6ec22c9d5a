import re
from typing import get_args

from flask_babel import gettext as _
from marshmallow import ValidationError, fields, validate

from tarhab.config import ZatcaEnvironment
from tarhab.core.fields import Choice, NumericText
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.einvoicing.compliance import CHECK_COUNT
from tarhab.einvoicing.models import (
    CertificateStatus,
    DelayReason,
    OnboardingFailure,
    OnboardingStep,
    SubmissionStatus,
)


class EInvoiceSchema(OutputSchema):
    uuid = fields.UUID(allow_none=True)
    hash = fields.String(allow_none=True)
    qr_base64 = fields.String()
    submission_status = Choice(SubmissionStatus, allow_none=True)
    errors = fields.List(fields.String())
    warnings = fields.List(fields.String())
    delay_reason = Choice(DelayReason, allow_none=True)
    accepted_at = fields.AwareDateTime(allow_none=True)
    xml_file_name = fields.String(allow_none=True)


class Otp(NumericText):
    def parse_text(self, text: str) -> str:
        otp = super().parse_text(text)
        if not re.fullmatch("[0-9]{6}", otp):
            raise ValidationError(_("Enter the 6-digit code from the Fatoora portal."))
        return otp


class OnboardingCreateSchema(InputSchema):
    otp = Otp(20, required=True)


class RequirementSchema(OutputSchema):
    field = fields.String()
    label = fields.String()
    is_met = fields.Boolean()


class CertificateSchema(OutputSchema):
    status = Choice(CertificateStatus)
    vat_number = fields.String()
    issued_at = fields.AwareDateTime()
    expires_at = fields.AwareDateTime()


class OnboardingSchema(OutputSchema):
    step = Choice(OnboardingStep)
    passed_check_count = fields.Integer()
    check_count = fields.Integer(dump_default=CHECK_COUNT)
    failure = Choice(OnboardingFailure, allow_none=True)
    errors = fields.List(fields.String())


class DocumentCountsSchema(OutputSchema):
    cleared = fields.Integer()
    reported = fields.Integer()
    pending = fields.Integer()
    rejected = fields.Integer()


class EInvoicingSetupSchema(OutputSchema):
    environment = fields.String(validate=validate.OneOf(get_args(ZatcaEnvironment)))
    requirements = fields.List(fields.Nested(RequirementSchema))
    certificate = fields.Nested(CertificateSchema, allow_none=True)
    onboarding = fields.Nested(OnboardingSchema, allow_none=True)
    document_counts = fields.Nested(DocumentCountsSchema)
