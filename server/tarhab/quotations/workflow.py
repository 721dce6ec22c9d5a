"""The steps from a draft quotation to its invoice."""

import secrets
from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _

from tarhab.approvals.rules import approve_item, reject_item, reset_approval, submit_item
from tarhab.core.clock import get_now
from tarhab.core.errors import RuleError
from tarhab.core.records import get_record, lock_record
from tarhab.events.models import Event
from tarhab.invoices.issuing import get_issue_date, issue_invoice
from tarhab.invoices.models import Invoice
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.workspaces.models import Member


def submit_quotation(member: Member, quotation_id: UUID) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.DRAFT)
    _require_valid(quotation)
    is_approved = submit_item(quotation, member, (quotation.created_by_id, member.id))
    quotation.status = QuotationStatus.APPROVED if is_approved else QuotationStatus.PENDING_APPROVAL
    return quotation


def withdraw_quotation(quotation_id: UUID) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.PENDING_APPROVAL)
    return_to_draft(quotation)
    return quotation


def approve_quotation(member: Member, quotation_id: UUID) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.PENDING_APPROVAL)
    approve_item(quotation, member, quotation.author_ids)
    quotation.status = QuotationStatus.APPROVED
    return quotation


def reject_quotation(member: Member, quotation_id: UUID, reason: str) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.PENDING_APPROVAL)
    reject_item(quotation, member, quotation.author_ids, reason)
    quotation.status = QuotationStatus.DRAFT
    return quotation


def send_quotation(quotation_id: UUID) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.APPROVED)
    _require_valid(quotation)
    quotation.status = QuotationStatus.SENT
    quotation.sent_at = get_now()
    quotation.public_token = quotation.public_token or secrets.token_urlsafe(16)
    quotation.revision += 1
    return quotation


def accept_quotation(quotation_id: UUID, accepted_by_name: str | None = None) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.SENT)
    _require_valid(quotation)
    quotation.status = QuotationStatus.ACCEPTED
    quotation.answered_at = get_now()
    quotation.accepted_by_name = accepted_by_name
    return quotation


def decline_quotation(quotation_id: UUID, reason: str | None) -> Quotation:
    quotation = _lock_in_status(quotation_id, QuotationStatus.SENT)
    quotation.status = QuotationStatus.REJECTED
    quotation.answered_at = get_now()
    quotation.decline_reason = reason
    return quotation


def convert_quotation(quotation_id: UUID) -> Invoice:
    lock_record(Event, get_record(Quotation, quotation_id).event_id)
    quotation = _lock_in_status(quotation_id, QuotationStatus.ACCEPTED)
    invoice = issue_invoice(
        quotation.client,
        quotation.lines,
        quotation.event,
        due_date=get_issue_date() + timedelta(days=quotation.payment_term_days),
        quotation_id=quotation.id,
    )
    quotation.status = QuotationStatus.CONVERTED
    return invoice


def return_to_draft(locked_quotation: Quotation) -> None:
    reset_approval(locked_quotation)
    locked_quotation.status = QuotationStatus.DRAFT
    locked_quotation.sent_at = locked_quotation.answered_at = None
    locked_quotation.decline_reason = locked_quotation.accepted_by_name = None


def require_not_invoiced(quotation: Quotation) -> None:
    if quotation.status == QuotationStatus.CONVERTED:
        raise RuleError("already_invoiced", _("Already invoiced"))


def _lock_in_status(quotation_id: UUID, status: QuotationStatus) -> Quotation:
    quotation = lock_record(Quotation, quotation_id)
    require_not_invoiced(quotation)
    if quotation.status != status:
        messages = {
            QuotationStatus.DRAFT: _("Only a draft can be submitted."),
            QuotationStatus.PENDING_APPROVAL: _("This quotation isn’t awaiting approval."),
            QuotationStatus.APPROVED: _("Only an approved quotation can be marked sent."),
            QuotationStatus.SENT: _("Only a sent quotation can be accepted or rejected."),
            QuotationStatus.ACCEPTED: _("Only an accepted quotation can be converted."),
        }
        raise RuleError("wrong_status", messages[status])
    return quotation


def _require_valid(quotation: Quotation) -> None:
    if quotation.is_past_validity:
        message = _("This quotation has expired. Edit it to set a new validity date.")
        raise RuleError("quotation_expired", message)
