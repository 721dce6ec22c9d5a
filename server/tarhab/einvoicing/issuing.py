"""The two e-invoicing steps of issuing an invoice or credit note."""

from flask_babel import gettext as _

from tarhab.core.errors import RuleError
from tarhab.einvoicing.qr_code import encode_qr_content
from tarhab.invoices.models import Invoice
from tarhab.workspaces.models import get_active_workspace


def validate_document(invoice: Invoice) -> None:
    """Refuse `invoice`, which is unsaved and has no number or issue time yet, if it is unlawful."""
    workspace = get_active_workspace()
    if not workspace.is_saudi:
        return
    if not workspace.vat_number:
        message = _("Add the workspace’s 15-digit VAT number before issuing invoices.")
        raise RuleError("legal_details_missing", message, field="vatNumber")
    if not workspace.legal_name:
        message = _("Add the workspace’s legal name before issuing invoices.")
        raise RuleError("legal_details_missing", message, field="legalName")


def create_einvoice(invoice: Invoice) -> None:
    """Give the numbered and inserted `invoice` its QR code."""
    if not get_active_workspace().is_saudi:
        return
    invoice.qr_base64 = encode_qr_content(
        [
            invoice.seller.name,
            invoice.seller.vat_number or "",
            f"{invoice.local_issued_at:%Y-%m-%dT%H:%M:%S}",
            f"{invoice.total:.2f}",
            f"{invoice.vat_total:.2f}",
        ]
    )
