from sqlalchemy import select

from dev.stubs.zatca.checks import SubmittedDocument
from dev.stubs.zatca.zatca_stub import OTP
from tarhab.core.background import run_job
from tarhab.einvoicing.jobs import advance_due_onboardings, submit_due_documents
from tarhab.einvoicing.models import EInvoiceDocument, EInvoiceResponse
from tests.contacts.factories import create_contact
from tests.invoices.factories import create_invoice, get_invoice
from tests.support.api import SAUDI_LEGAL_DETAILS

SELLER_VAT_NUMBER = SAUDI_LEGAL_DETAILS["vatNumber"]
BUSINESS_DETAILS = {
    "company": "Najm Capital",
    "vatNumber": "310000000000003",
    "street": "King Fahd Road",
    "buildingNumber": "7755",
    "district": "Al Aqiq",
    "city": "Riyadh",
    "postalCode": "13519",
}


def onboard_workspace(owner, otp=OTP):
    """Onboard or renew, run the worker, and return the resulting setup."""
    owner.post("/einvoicing/onboarding", {"otp": otp})
    run_job(owner.app, advance_due_onboardings)
    return owner.get("/einvoicing")


def create_business(api, **overrides):
    return create_contact(api, **{**BUSINESS_DETAILS, **overrides})


def create_standard_invoice(api, **overrides):
    return create_invoice(api, clientId=create_business(api)["id"], **overrides)


def run_submissions(api, invoice):
    """Run the worker, and return the `einvoice` of `invoice`."""
    run_job(api.app, submit_due_documents)
    return get_invoice(api, invoice)["einvoice"]


def list_documents(api):
    """Every generated XML, in the order of generation."""
    with api.open_session() as session:
        statement = select(EInvoiceDocument.xml).order_by(EInvoiceDocument.created_at)
        return [SubmittedDocument(xml) for xml in session.scalars(statement)]


def list_response_statuses(api):
    with api.open_session() as session:
        statement = select(EInvoiceResponse.status_code).order_by(EInvoiceResponse.created_at)
        return list(session.scalars(statement))
