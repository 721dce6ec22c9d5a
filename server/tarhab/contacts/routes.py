from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.contacts import operations, schemas
from tarhab.contacts.models import Contact
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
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
    """Change a contact."""
    return operations.update_contact(contact_id, values)
