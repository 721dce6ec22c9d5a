"""The two e-invoicing steps of issuing an invoice or credit note."""

import re
from dataclasses import replace

from flask_babel import gettext as _

from tarhab.core.background import trigger_job_after_commit
from tarhab.core.errors import RuleError
from tarhab.core.records import insert_record
from tarhab.documents.lines import Line
from tarhab.einvoicing import validation
from tarhab.einvoicing.certificates import Certificate, decrypt_private_key
from tarhab.einvoicing.credentials import lock_credential
from tarhab.einvoicing.jobs import submit_due_documents
from tarhab.einvoicing.models import EInvoiceDocument, SubmissionStatus
from tarhab.einvoicing.qr_code import encode_qr_content
from tarhab.einvoicing.signing import Signer, sign_document
from tarhab.einvoicing.ubl import DocumentContent, DocumentType
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.workspaces.models import EInvoiceStatus, Workspace, get_active_workspace

_OUT_OF_SCOPE_CODE = "VATEX-SA-OOS"


def validate_document(invoice: Invoice) -> None:
    """Refuse `invoice`, which may have no number or issue time yet, if it is unlawful."""
    workspace = get_active_workspace()
    if workspace.einvoice_status == EInvoiceStatus.ACTIVE:
        _validate_phase_two(invoice, workspace)
    elif workspace.is_saudi:
        _validate_phase_one(workspace)


def create_einvoice(invoice: Invoice) -> None:
    """Give the numbered and inserted `invoice` its QR code and, after onboarding, its XML."""
    workspace = get_active_workspace()
    if workspace.einvoice_status == EInvoiceStatus.ACTIVE:
        _append_to_chain(invoice)
    elif workspace.is_saudi:
        invoice.qr_base64 = _build_phase_one_qr_content(invoice)


def _validate_phase_one(workspace: Workspace) -> None:
    if not workspace.vat_number:
        message = _("Add the workspace’s 15-digit VAT number before issuing invoices.")
        raise RuleError("legal_details_missing", message, field="vatNumber")
    if not workspace.legal_name:
        message = _("Add the workspace’s legal name before issuing invoices.")
        raise RuleError("legal_details_missing", message, field="legalName")


def _validate_phase_two(invoice: Invoice, workspace: Workspace) -> None:
    validation.validate_seller(workspace)
    validation.validate_certificate(workspace)
    validation.validate_buyer(invoice.buyer, invoice.seller)
    validation.validate_vat_rates(invoice.lines)
    # A credit note copies its invoice's lines, which nobody can correct.
    if invoice.kind == InvoiceKind.INVOICE:
        validation.validate_exemptions(invoice.lines)


def _build_phase_one_qr_content(invoice: Invoice) -> str:
    return encode_qr_content(
        [
            invoice.seller.name,
            invoice.seller.vat_number or "",
            f"{invoice.local_issued_at:%Y-%m-%dT%H:%M:%S}",
            f"{invoice.total:.2f}",
            f"{invoice.vat_total:.2f}",
        ]
    )


def _append_to_chain(invoice: Invoice) -> None:
    """Sign a new XML for `invoice` under the chain's lock. The worker submits it after commit."""
    content = _build_content(invoice)
    credential = lock_credential()
    signer = Signer(
        decrypt_private_key(credential.encrypted_private_key),
        Certificate.from_token(credential.token),
    )
    credential.last_counter += 1
    signed = sign_document(content, signer, credential.last_counter, credential.last_hash)
    credential.last_hash = signed.hash

    invoice.einvoice_uuid = signed.uuid
    invoice.einvoice_hash = signed.hash
    invoice.qr_base64 = signed.qr_base64
    invoice.xml_file_name = _build_file_name(content)
    invoice.submission_status = SubmissionStatus.PENDING
    invoice.submission_errors = []
    invoice.submission_warnings = []
    insert_record(
        EInvoiceDocument(
            id=signed.uuid,
            invoice_id=invoice.id,
            environment=credential.environment,
            chain_id=credential.chain_id,
            counter=credential.last_counter,
            hash=signed.hash,
            is_standard=content.is_standard,
            xml=signed.xml,
        )
    )
    trigger_job_after_commit(submit_due_documents)


def _build_content(invoice: Invoice) -> DocumentContent:
    original = invoice.original_invoice
    return DocumentContent(
        type=DocumentType.CREDIT_NOTE if original else DocumentType.INVOICE,
        number=invoice.number,
        issued_at=invoice.local_issued_at,
        supply_date=invoice.supply_date,
        seller=invoice.seller,
        buyer=invoice.buyer,
        lines=[_assign_missing_category(line) for line in invoice.lines],
        original_number=original.number if original else None,
        reason=invoice.credit_reason,
    )


def _assign_missing_category(line: Line) -> Line:
    """Only the credit of a 0% line that was invoiced before onboarding can lack a category."""
    return line if line.vat_category else replace(line, exemption_code=_OUT_OF_SCOPE_CODE)


def _build_file_name(content: DocumentContent) -> str:
    number = re.sub("[^A-Za-z0-9]", "-", content.number)
    return f"{content.seller.vat_number}_{content.issued_at:%Y%m%dT%H%M%S}_{number}.xml"
