from typing import Any

from marshmallow import fields

from tarhab.accounts.access import get_current_member
from tarhab.approvals.rules import can_approve
from tarhab.contacts.schemas import ContactSummarySchema
from tarhab.core.fields import Choice, Count, Day, Text
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    NamedRecordSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.documents.schemas import (
    DocumentInputFields,
    DocumentReferenceSchema,
    LineSchema,
    TotalsSchema,
)
from tarhab.quotations.models import Quotation, QuotationStatus

MAX_NAME_LENGTH = 120
MAX_REASON_LENGTH = 500


class QuotationFields(DocumentInputFields):
    event_id = fields.UUID(required=True)
    client_id = fields.UUID(required=True)
    valid_until = Day()
    payment_term_days = Count(0, 365)


class QuotationCreateSchema(QuotationFields, CreateSchema):
    pass


class QuotationPatchSchema(QuotationFields, PatchSchema):
    pass


class QuotationQuerySchema(SearchQuerySchema):
    event_id = fields.UUID()
    client_id = fields.UUID()
    status = Choice(QuotationStatus)


class QuotationRejectSchema(InputSchema):
    reason = Text(MAX_REASON_LENGTH, multiline=True, required=True)


class QuotationDeclineSchema(InputSchema):
    reason = Text(MAX_REASON_LENGTH, multiline=True, allow_none=True)


class AcceptanceFormSchema(InputSchema):
    name = Text(MAX_NAME_LENGTH, required=True)


class DeclineFormSchema(InputSchema):
    reason = Text(MAX_REASON_LENGTH, multiline=True, required=True)


class QuotationSummarySchema(DocumentReferenceSchema, TotalsSchema):
    status = Choice(QuotationStatus, attribute="current_status")
    client = fields.Nested(ContactSummarySchema)
    event = fields.Nested(NamedRecordSchema)
    valid_until = fields.Date()
    created_at = fields.AwareDateTime()


class QuotationSchema(QuotationSummarySchema):
    event_id = fields.UUID()
    client_id = fields.UUID()
    client_vat_number = fields.String(attribute="client.vat_number", allow_none=True)
    lines = fields.List(fields.Nested(LineSchema))
    notes = fields.String(allow_none=True)
    payment_term_days = fields.Integer()
    can_approve = fields.Boolean(metadata={"description": "Whether the caller may decide on it."})
    approved_at = fields.AwareDateTime(allow_none=True)
    approver_name = fields.String(
        attribute="approved_by.display_name", allow_none=True, dump_default=None
    )
    rejection_reason = fields.String(allow_none=True)
    sent_at = fields.AwareDateTime(allow_none=True)
    answered_at = fields.AwareDateTime(allow_none=True)
    decline_reason = fields.String(allow_none=True)
    accepted_by_name = fields.String(allow_none=True)
    public_url = fields.String(allow_none=True)
    invoice = fields.Nested(DocumentReferenceSchema, allow_none=True)

    def get_attribute(self, obj: Quotation, attr: str, default: Any) -> Any:
        if attr == "can_approve":
            is_pending = obj.status == QuotationStatus.PENDING_APPROVAL
            return is_pending and can_approve(get_current_member(), obj.author_ids)
        return super().get_attribute(obj, attr, default)


class QuotationPageSchema(PageSchema):
    items = fields.List(fields.Nested(QuotationSummarySchema))
