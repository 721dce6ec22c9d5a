from dataclasses import dataclass
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, exists, func, or_, select

from tarhab.contacts.models import ActivityNote, Contact, ContactKind
from tarhab.core.database import db
from tarhab.core.errors import ForbiddenError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import build_search_filter, build_search_text
from tarhab.events.models import Event
from tarhab.expenses.models import Expense
from tarhab.invoices.models import Invoice
from tarhab.quotations.models import Quotation
from tarhab.workspaces.models import Member, get_active_workspace
from tarhab.workspaces.operations import require_valid_vat_number

_MAX_SUGGESTED_TAGS = 50


@dataclass(frozen=True)
class ContactPage(Page[Contact]):
    counts: dict[str, int]


def list_contacts(query: Values) -> ContactPage:
    """`counts` follows the `search` and `tag` of `query`, and ignores its `kind`."""
    filters: list[ColumnElement[bool]] = []
    if query.get("search"):
        filters.append(build_search_filter(Contact.search_text, query["search"]))
    if query.get("tag"):
        filters.append(Contact.tags.contains([query["tag"]]))
    count_rows = db.session.execute(
        select(Contact.kind, func.count()).where(*filters).group_by(Contact.kind)
    )
    counts = dict.fromkeys(map(str, ContactKind), 0) | dict(count_rows.all())
    if "kind" in query:
        filters.append(Contact.kind.in_(query["kind"]))
    page = fetch_page(select(Contact).where(*filters), [Contact.search_text, Contact.id], query)
    return ContactPage(page.items, page.next_cursor, counts)


def list_tags() -> list[str]:
    """Return the workspace's tags, most used first."""
    tags = select(func.unnest(Contact.tags).label("tag")).select_from(Contact).subquery()
    statement = select(tags.c.tag).group_by(tags.c.tag).order_by(func.count().desc(), tags.c.tag)
    return list(db.session.scalars(statement.limit(_MAX_SUGGESTED_TAGS)))


def create_contact(values: Values) -> Contact:
    contact = Contact(tags=[])
    _apply_values(contact, values)
    return insert_record(contact)


def update_contact(contact_id: UUID, values: Values) -> Contact:
    contact = lock_record(Contact, contact_id)
    _apply_values(contact, values)
    return contact


def delete_contact(contact_id: UUID) -> None:
    """Delete an unreferenced contact with its notes."""
    # Unlike `lock_record`, FOR UPDATE also waits for transactions that are adding a reference.
    contact = get_record(Contact, contact_id)
    db.session.execute(select(Contact.id).where(Contact.id == contact.id).with_for_update())
    columns = (Event.client_id, Quotation.client_id, Invoice.client_id, Expense.vendor_id)
    references = [exists(select(column).where(column == contact.id)) for column in columns]
    if db.session.scalar(select(or_(*references))):
        message = _("A contact with events, quotations, invoices or expenses can’t be deleted.")
        raise RuleError("contact_in_use", message)
    db.session.delete(contact)


def create_note(member: Member, contact_id: UUID, values: Values) -> ActivityNote:
    contact = lock_record(Contact, contact_id)
    return insert_record(ActivityNote(contact_id=contact.id, author_id=member.id, **values))


def delete_note(member: Member, note_id: UUID) -> None:
    note = lock_record(ActivityNote, note_id)
    if note.author_id != member.id and not member.is_manager:
        raise ForbiddenError()
    db.session.delete(note)


def _apply_values(contact: Contact, values: Values) -> None:
    assign_values(contact, values)
    contact.tags = list(dict.fromkeys(contact.tags))
    if contact.vat_number:
        country = contact.country or get_active_workspace().country
        require_valid_vat_number(country, contact.vat_number)
        contact.is_business = True
    contact.search_text = build_search_text(
        contact.name, contact.company, contact.email, *contact.tags, phone=contact.phone
    )
