from io import BytesIO
from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values, get_record
from tarhab.einvoicing import operations, schemas
from tarhab.invoices.models import Invoice
from tarhab.invoices.schemas import InvoiceSchema
from tarhab.workspaces.models import MANAGERS, OWNERS

blueprint = Blueprint("einvoicing", __name__)

_XML_MIME_TYPE = "application/xml"


@blueprint.get("/einvoicing")
@require_roles(OWNERS)
@blueprint.response(200, schemas.EInvoicingSetupSchema)
def get_setup() -> operations.EInvoicingSetup:
    """Get the checklist, the onboarding's progress and the certificate's status."""
    return operations.get_setup()


@blueprint.post("/einvoicing/onboarding")
@require_roles(OWNERS)
@blueprint.arguments(schemas.OnboardingCreateSchema)
@blueprint.response(202, schemas.EInvoicingSetupSchema)
def start_onboarding(values: Values) -> operations.EInvoicingSetup:
    """Start onboarding, or renew the certificate, with an OTP from the Fatoora portal."""
    operations.start_onboarding(values["otp"])
    return operations.get_setup()


@blueprint.post("/einvoicing/onboarding/resume")
@require_roles(OWNERS)
@blueprint.response(202, schemas.EInvoicingSetupSchema)
def resume_onboarding() -> operations.EInvoicingSetup:
    """Continue an onboarding that stopped because ZATCA was unavailable."""
    operations.resume_onboarding()
    return operations.get_setup()


@blueprint.post("/invoices/<uuid:invoice_id>/resubmit")
@require_roles(MANAGERS)
@blueprint.response(200, InvoiceSchema)
def resubmit_invoice(invoice_id: UUID) -> Invoice:
    """Send a rejected invoice with the current seller and buyer, or a delayed one unchanged."""
    return operations.resubmit_invoice(invoice_id)


@blueprint.get("/invoices/<uuid:invoice_id>/xml")
@require_roles(MANAGERS)
@blueprint.response(200, {"type": "string"}, content_type=_XML_MIME_TYPE)
def get_invoice_xml(invoice_id: UUID) -> Response:
    """Get ZATCA's copy of a cleared document, or the signed XML of any other."""
    invoice = get_record(Invoice, invoice_id)
    xml = BytesIO(operations.read_shareable_xml(invoice))
    response = send_file(
        xml, _XML_MIME_TYPE, as_attachment=True, download_name=invoice.xml_file_name, max_age=0
    )
    response.cache_control.no_store = True
    return response
