from typing import Any

from marshmallow import fields

from tarhab.accounts.access import get_current_member
from tarhab.approvals.rules import can_approve
from tarhab.contacts.schemas import ContactSummarySchema
from tarhab.core.fields import Choice, Day, Money, NumericText, Text
from tarhab.core.schemas import CreateSchema, InputSchema, OutputSchema, PageSchema, PatchSchema
from tarhab.expenses.models import ExpenseStatus
from tarhab.media.schemas import MediaUrl


class ExpenseFields:
    category = Text(60, required=True)
    amount = Money(allow_zero=False, required=True, metadata={"description": "Net of VAT."})
    vendor_id = fields.UUID(allow_none=True)
    receipt_id = fields.UUID(allow_none=True)
    description = Text(500, multiline=True, allow_none=True)
    supplier_invoice_number = NumericText(60, allow_none=True)
    expense_date = Day()
    vat_amount = Money()


class ExpenseCreateSchema(ExpenseFields, CreateSchema):
    pass


class ExpensePatchSchema(ExpenseFields, PatchSchema):
    pass


class ExpenseRejectSchema(InputSchema):
    reason = Text(500, multiline=True, required=True)


class ExpenseSchema(ExpenseFields, OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    event_name = fields.String(attribute="event.name")
    vendor = fields.Nested(ContactSummarySchema, allow_none=True)
    receipt_url = MediaUrl(attribute="receipt_id")
    status = Choice(ExpenseStatus)
    created_by = fields.UUID(attribute="created_by_id")
    creator_name = fields.String(attribute="created_by.display_name")
    can_approve = fields.Boolean(metadata={"description": "Whether the caller may decide on it."})
    approver_name = fields.String(
        attribute="approved_by.display_name", allow_none=True, dump_default=None
    )
    rejection_reason = fields.String(allow_none=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "can_approve":
            is_pending = obj.status == ExpenseStatus.PENDING_APPROVAL
            return is_pending and can_approve(get_current_member(), obj.author_ids)
        return super().get_attribute(obj, attr, default)


class ExpensePageSchema(PageSchema):
    items = fields.List(fields.Nested(ExpenseSchema))
