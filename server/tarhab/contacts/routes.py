from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.contacts import operations, schemas, timeline
from tarhab.contacts.models import ActivityNote, Contact
from tarhab.contacts.totals import ContactTotals, calculate_contact_totals
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.core.schemas import PageQuerySchema, SuggestionListSchema
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("contacts", __name__)


@blueprint.get("/contacts")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.ContactQuerySchema, location="query")
@blueprint.response(200, schemas.ContactPageSchema)
def list_contacts(query: Values) -> Page[Contact]:
    """List contacts by name."""
    return operations.list_contacts(query)


@blueprint.post("/contacts")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.ContactCreateSchema)
@blueprint.response(201, schemas.ContactSchema)
def create_contact(values: Values) -> Contact:
    """Add a lead, client or vendor."""
    return operations.create_contact(values)


@blueprint.get("/contacts/<uuid:contact_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.ContactSchema)
def get_contact(contact_id: UUID) -> Contact:
    """Get a contact."""
    return get_record(Contact, contact_id)


@blueprint.patch("/contacts/<uuid:contact_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ContactPatchSchema)
@blueprint.response(200, schemas.ContactSchema)
def update_contact(values: Values, contact_id: UUID) -> Contact:
    """Change a contact. Setting `kind` to `client` converts a lead."""
    return operations.update_contact(contact_id, values)


@blueprint.delete("/contacts/<uuid:contact_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def delete_contact(contact_id: UUID) -> None:
    """Delete a contact that no event, quotation, invoice or expense refers to."""
    operations.delete_contact(contact_id)


@blueprint.get("/contact-tags")
@require_roles(ALL_ROLES)
@blueprint.response(200, SuggestionListSchema)
def list_tags() -> dict[str, list[str]]:
    """List the tags in use, most frequent first."""
    return {"items": operations.list_tags()}


@blueprint.get("/contacts/<uuid:contact_id>/totals")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.ContactTotalsSchema)
def get_contact_totals(contact_id: UUID) -> ContactTotals:
    """Get what a contact was invoiced, still owes, and was paid as a vendor."""
    return calculate_contact_totals(contact_id)


@blueprint.get("/contacts/<uuid:contact_id>/timeline")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TimelinePageSchema)
def list_timeline(query: Values, contact_id: UUID) -> Page[Any]:
    """List a contact's history, newest first. Staff get no financial record but their expenses."""
    return timeline.list_timeline(get_current_member(), contact_id, query)


@blueprint.post("/contacts/<uuid:contact_id>/notes")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.NoteCreateSchema)
@blueprint.response(201, schemas.NoteSchema)
def create_note(values: Values, contact_id: UUID) -> ActivityNote:
    """Add a note to a contact's timeline."""
    return operations.create_note(get_current_member(), contact_id, values)


@blueprint.delete("/notes/<uuid:note_id>")
@require_roles(ALL_ROLES)
@blueprint.response(204)
def delete_note(note_id: UUID) -> None:
    """Delete a note. Staff delete only their own."""
    operations.delete_note(get_current_member(), note_id)
