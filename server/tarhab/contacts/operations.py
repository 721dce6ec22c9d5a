from uuid import UUID

from sqlalchemy import select

from tarhab.contacts.models import Contact
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, insert_record, lock_record
from tarhab.core.search import build_search_filter, build_search_text
from tarhab.workspaces.models import get_active_workspace
from tarhab.workspaces.operations import require_valid_vat_number


def list_contacts(query: Values) -> Page[Contact]:
    statement = select(Contact)
    if "kind" in query:
        statement = statement.where(Contact.kind == query["kind"])
    if query.get("search"):
        statement = statement.where(build_search_filter(Contact.search_text, query["search"]))
    return fetch_page(statement, [Contact.search_text, Contact.id], query)


def create_contact(values: Values) -> Contact:
    contact = Contact(tags=[])
    _apply_values(contact, values)
    return insert_record(contact)


def update_contact(contact_id: UUID, values: Values) -> Contact:
    contact = lock_record(Contact, contact_id)
    _apply_values(contact, values)
    return contact


def _apply_values(contact: Contact, values: Values) -> None:
    if values.get("vat_number"):
        require_valid_vat_number(get_active_workspace().country, values["vat_number"])
    assign_values(contact, values)
    if contact.vat_number:
        contact.is_business = True
    contact.search_text = build_search_text(
        contact.name, contact.company, contact.email, *contact.tags, phone=contact.phone
    )
