"""The active workspace's production CSID in the configured environment."""

from sqlalchemy import select

from tarhab.adapters.zatca import Csid, ZatcaClient
from tarhab.config import get_settings
from tarhab.core.database import db
from tarhab.core.encryption import decrypt_secret
from tarhab.core.records import lock_record
from tarhab.einvoicing.models import EInvoiceCredential
from tarhab.workspaces.models import get_active_workspace


def get_environment() -> str:
    return get_settings().zatca_environment


def find_credential() -> EInvoiceCredential | None:
    return db.session.scalar(select(EInvoiceCredential).filter_by(environment=get_environment()))


def get_credential() -> EInvoiceCredential:
    credential = find_credential()
    if credential is None:
        raise LookupError(f"The workspace has no CSID in the {get_environment()} environment.")
    return credential


def lock_credential() -> EInvoiceCredential:
    """Lock the chain until the transaction ends."""
    return lock_record(EInvoiceCredential, get_credential().id)


def decrypt_csid(credential: EInvoiceCredential) -> Csid:
    return Csid(credential.token, decrypt_secret(credential.encrypted_secret))


def create_client() -> ZatcaClient:
    return ZatcaClient(get_settings(), get_active_workspace().locale)
