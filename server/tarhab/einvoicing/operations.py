from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from tarhab.config import get_settings
from tarhab.core.background import trigger_job_after_commit
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.encryption import encrypt_secret
from tarhab.core.errors import RuleError
from tarhab.core.records import get_record, insert_record, lock_record
from tarhab.core.search import build_search_text
from tarhab.core.tenancy import get_workspace_id
from tarhab.documents.parties import build_buyer, build_seller
from tarhab.einvoicing.certificates import build_csr, encrypt_private_key, generate_private_key
from tarhab.einvoicing.credentials import find_credential, get_environment
from tarhab.einvoicing.issuing import create_einvoice, validate_document
from tarhab.einvoicing.jobs import advance_due_onboardings, submit_due_documents
from tarhab.einvoicing.models import (
    CertificateStatus,
    EInvoiceDocument,
    EInvoiceOnboarding,
    OnboardingFailure,
    SubmissionStatus,
)
from tarhab.einvoicing.ubl import FIRST_PREVIOUS_HASH
from tarhab.einvoicing.validation import Requirement, list_seller_requirements, validate_seller
from tarhab.invoices.models import Invoice
from tarhab.workspaces.models import EInvoiceStatus, Workspace, get_active_workspace


@dataclass(frozen=True)
class CertificateSummary:
    status: CertificateStatus
    vat_number: str
    issued_at: datetime
    expires_at: datetime


@dataclass(frozen=True)
class EInvoicingSetup:
    environment: str
    requirements: list[Requirement]
    certificate: CertificateSummary | None
    onboarding: EInvoiceOnboarding | None
    document_counts: dict[str, int]


def get_setup() -> EInvoicingSetup:
    workspace = get_active_workspace()
    _require_saudi_workspace(workspace)
    return EInvoicingSetup(
        environment=get_environment(),
        requirements=list_seller_requirements(workspace),
        certificate=_summarize_certificate(workspace),
        onboarding=find_onboarding(),
        document_counts=_count_documents(),
    )


def find_onboarding() -> EInvoiceOnboarding | None:
    return db.session.scalar(select(EInvoiceOnboarding).filter_by(environment=get_environment()))


def start_onboarding(otp: str) -> None:
    """Create a key and a request for the worker. A workspace with a certificate renews it."""
    workspace = lock_record(Workspace, get_workspace_id())
    _require_saudi_workspace(workspace)
    validate_seller(workspace)
    if previous := find_onboarding():
        if previous.failure is None:
            raise RuleError("onboarding_running", _("The connection to ZATCA is being set up."))
        db.session.delete(previous)
        db.session.flush()
    private_key = generate_private_key()
    environment = get_settings().zatca_environment
    insert_record(
        EInvoiceOnboarding(
            environment=environment,
            vat_number=workspace.vat_number,
            encrypted_private_key=encrypt_private_key(private_key),
            csr_pem=build_csr(private_key, build_seller(workspace), environment),
            encrypted_otp=encrypt_secret(otp),
            last_hash=FIRST_PREVIOUS_HASH,
        )
    )
    _queue_onboarding(workspace)


def resume_onboarding() -> None:
    """Continue from the step at which ZATCA was unavailable, which needs no new OTP."""
    workspace = lock_record(Workspace, get_workspace_id())
    onboarding = find_onboarding()
    if onboarding is None or onboarding.failure != OnboardingFailure.UNAVAILABLE:
        raise RuleError("not_resumable", _("Start again with a new code from the Fatoora portal."))
    onboarding.failure = None
    onboarding.due_at = get_now()
    _queue_onboarding(workspace)


def resubmit_invoice(invoice_id: UUID) -> Invoice:
    """Rebuild a rejected invoice's XML, or resend a delayed invoice's stored XML at once."""
    invoice = lock_record(Invoice, invoice_id)
    if invoice.submission_status == SubmissionStatus.REJECTED:
        _refresh_parties(invoice)
        validate_document(invoice)
        create_einvoice(invoice)
    elif invoice.submission_status != SubmissionStatus.PENDING:
        raise RuleError("nothing_to_submit", _("This document doesn’t need to be sent to ZATCA."))
    elif invoice.submission_delay_reason:
        invoice.submission_delay_reason = None
        _get_current_document(invoice).due_at = get_now()
        trigger_job_after_commit(submit_due_documents)
    return invoice


def read_shareable_xml(invoice: Invoice) -> bytes:
    if not invoice.is_shareable:
        raise RuleError("not_cleared", _("This invoice can be shared once ZATCA clears it."))
    return _get_current_document(invoice).legal_xml


def _require_saudi_workspace(workspace: Workspace) -> None:
    if not workspace.is_saudi:
        raise RuleError("not_saudi", _("E-invoicing is only for workspaces in Saudi Arabia."))


def _summarize_certificate(workspace: Workspace) -> CertificateSummary | None:
    credential = find_credential()
    if credential is None:
        return None
    return CertificateSummary(
        status=credential.get_status(workspace.vat_number),
        vat_number=credential.vat_number,
        issued_at=credential.issued_at,
        expires_at=credential.expires_at,
    )


def _count_documents() -> dict[str, int]:
    statement = select(Invoice.submission_status, func.count()).group_by(Invoice.submission_status)
    counts = dict(db.session.execute(statement).all())
    return {status.value: counts.get(status, 0) for status in SubmissionStatus}


def _queue_onboarding(workspace: Workspace) -> None:
    if workspace.einvoice_status == EInvoiceStatus.NONE:
        workspace.einvoice_status = EInvoiceStatus.ONBOARDING
    trigger_job_after_commit(advance_due_onboardings)


def _refresh_parties(invoice: Invoice) -> None:
    """Take the current details. The subtype stays, because credit notes must share it."""
    invoice.seller = build_seller(get_active_workspace())
    if invoice.client:
        invoice.buyer = replace(build_buyer(invoice.client), is_business=invoice.buyer.is_business)
    event_name = invoice.event.name if invoice.event else None
    invoice.search_text = build_search_text(invoice.number, invoice.buyer.name, event_name)


def _get_current_document(invoice: Invoice) -> EInvoiceDocument:
    if invoice.einvoice_uuid is None:
        message = _("This document has no XML, because it was issued without e-invoicing.")
        raise RuleError("no_xml", message)
    return get_record(EInvoiceDocument, invoice.einvoice_uuid)
