"""Sends one stored XML to ZATCA and records the outcome."""

import logging
from base64 import b64decode
from http import HTTPStatus

from flask_babel import force_locale
from flask_babel import gettext as _
from lxml import etree

from tarhab.adapters.zatca import Csid, SubmissionEndpoint, ZatcaResponse
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.records import lock_record
from tarhab.einvoicing.alerts import Alert, alert_owners
from tarhab.einvoicing.credentials import (
    create_client,
    decrypt_csid,
    get_credential,
    lock_credential,
)
from tarhab.einvoicing.elements import QR_CONTENT_PATH, parse_xml, read_text
from tarhab.einvoicing.models import (
    DelayReason,
    EInvoiceDocument,
    EInvoiceResponse,
    SubmissionStatus,
)
from tarhab.invoices.models import Invoice
from tarhab.workspaces.models import get_active_workspace

logger = logging.getLogger(__name__)

_ACCEPTED_STATUSES = (HTTPStatus.OK, HTTPStatus.ACCEPTED, HTTPStatus.ALREADY_REPORTED)


def submit_document(document: EInvoiceDocument) -> None:
    """Clear or report `document`. The locks are taken only after ZATCA has answered."""
    csid = decrypt_csid(get_credential())
    endpoint = SubmissionEndpoint.REPORTING
    if document.is_standard:
        endpoint = SubmissionEndpoint.CLEARANCE
    response = _send_document(document, endpoint, csid)
    if endpoint == SubmissionEndpoint.CLEARANCE and response.status_code == HTTPStatus.SEE_OTHER:
        endpoint = SubmissionEndpoint.REPORTING
        response = _send_document(document, endpoint, csid)

    invoice = lock_record(Invoice, document.invoice_id)
    is_current = invoice.einvoice_uuid == document.id
    # Otherwise an overlapping attempt has already settled the document.
    if is_current and invoice.submission_status == SubmissionStatus.PENDING:
        _apply_response(invoice, document, endpoint, response)
    _update_refusal(csid, invoice)


def _send_document(
    document: EInvoiceDocument, endpoint: SubmissionEndpoint, csid: Csid
) -> ZatcaResponse:
    client = create_client()
    response = client.submit_document(endpoint, csid, document.id, document.hash, document.xml)
    db.session.add(
        EInvoiceResponse(
            document_id=document.id,
            endpoint=endpoint.value,
            status_code=response.status_code,
            body=response.text,
        )
    )
    return response


def _apply_response(
    invoice: Invoice,
    document: EInvoiceDocument,
    endpoint: SubmissionEndpoint,
    response: ZatcaResponse,
) -> None:
    if endpoint == SubmissionEndpoint.REPORTING and _is_reported(response):
        _settle_document(invoice, document, SubmissionStatus.REPORTED, response)
    elif endpoint == SubmissionEndpoint.CLEARANCE and (cleared := _read_cleared_copy(response)):
        document.cleared_xml, invoice.qr_base64 = cleared
        _settle_document(invoice, document, SubmissionStatus.CLEARED, response)
    elif response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.REQUEST_ENTITY_TOO_LARGE):
        invoice.submission_errors = _list_rejection_errors(response)
        _settle_document(invoice, document, SubmissionStatus.REJECTED, response)
    elif response.status_code == HTTPStatus.UNAUTHORIZED:
        invoice.submission_delay_reason = DelayReason.UNAUTHORIZED
    else:
        logger.warning("Document %s stays pending: status %s.", document.id, response.status_code)
        invoice.submission_delay_reason = DelayReason.UNAVAILABLE


def _is_reported(response: ZatcaResponse) -> bool:
    """409 means that an earlier attempt succeeded, whatever its body says."""
    if response.status_code == HTTPStatus.CONFLICT:
        return True
    is_accepted = response.status_code in _ACCEPTED_STATUSES
    return is_accepted and response.body.get("reportingStatus") == "REPORTED"


def _read_cleared_copy(response: ZatcaResponse) -> tuple[bytes, str] | None:
    """Return ZATCA's stamped XML and its QR code, or None unless the response holds them."""
    if response.status_code not in _ACCEPTED_STATUSES:
        return None
    try:
        xml = b64decode(response.body.get("clearedInvoice") or "")
        qr_base64 = read_text(parse_xml(xml), QR_CONTENT_PATH).strip()
    except (ValueError, etree.XMLSyntaxError):
        return None
    return (xml, qr_base64) if qr_base64 else None


def _list_rejection_errors(response: ZatcaResponse) -> list[str]:
    with force_locale(get_active_workspace().locale):
        if response.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return [_("The document is larger than ZATCA accepts.")]
        return response.errors or [_("ZATCA gave no reason.")]


def _settle_document(
    invoice: Invoice, document: EInvoiceDocument, status: SubmissionStatus, response: ZatcaResponse
) -> None:
    document.due_at = None
    invoice.submission_status = status
    invoice.submission_warnings = response.warnings
    invoice.submission_delay_reason = None
    invoice.submission_accepted_at = None if status == SubmissionStatus.REJECTED else get_now()


def _update_refusal(csid: Csid, invoice: Invoice) -> None:
    """Track whether ZATCA refuses `csid`, and alert the owners when it starts to."""
    is_refused = invoice.submission_delay_reason == DelayReason.UNAUTHORIZED
    is_inconclusive = invoice.submission_delay_reason == DelayReason.UNAVAILABLE
    if is_inconclusive or get_credential().is_refused == is_refused:
        return
    credential = lock_credential()
    # A renewal or another worker may have changed the row during the request.
    if credential.token != csid.token or credential.is_refused == is_refused:
        return
    credential.is_refused = is_refused
    if is_refused:
        alert_owners(Alert.CERTIFICATE_REFUSED)
