"""The seller and the buyer as a document names them."""

from dataclasses import asdict, dataclass

from tarhab.contacts.models import Contact
from tarhab.core.database import JsonObject
from tarhab.core.tenancy import get_tenant
from tarhab.workspaces.models import LegalIdentity, Workspace


@dataclass(frozen=True)
class Party:
    name: str
    is_business: bool = False
    vat_number: str | None = None
    cr_number: str | None = None
    street: str | None = None
    building_number: str | None = None
    district: str | None = None
    city: str | None = None
    postal_code: str | None = None
    # None for a consumer who is known only by name.
    country: str | None = None

    def to_json(self) -> JsonObject:
        return asdict(self)


def build_seller(workspace: Workspace) -> Party:
    name = workspace.legal_name or workspace.name
    return _build_party(name, workspace, is_business=True, country=workspace.country)


def build_buyer(contact: Contact) -> Party:
    name = contact.company or contact.name
    country = contact.country or get_tenant().country
    return _build_party(name, contact, is_business=contact.is_business, country=country)


def _build_party(name: str, identity: LegalIdentity, *, is_business: bool, country: str) -> Party:
    return Party(
        name=name,
        is_business=is_business,
        vat_number=identity.vat_number,
        cr_number=identity.cr_number,
        street=identity.street,
        building_number=identity.building_number,
        district=identity.district,
        city=identity.city,
        postal_code=identity.postal_code,
        country=country,
    )
