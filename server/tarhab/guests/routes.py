from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.pagination import Page
from tarhab.core.records import Values, lock_record
from tarhab.events.models import Event
from tarhab.guests import operations, queries, schemas
from tarhab.guests.models import Guest
from tarhab.workspaces.models import ALL_ROLES

blueprint = Blueprint("guests", __name__)


@blueprint.get("/events/<uuid:event_id>/guests")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.GuestQuerySchema, location="query")
@blueprint.response(200, schemas.GuestPageSchema)
def list_guests(query: Values, event_id: UUID) -> Page[Guest]:
    """List an event's guests by name."""
    return queries.list_guests(event_id, query)


@blueprint.post("/events/<uuid:event_id>/guests")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.GuestCreateSchema)
@blueprint.response(201, schemas.GuestSchema)
def create_guest(values: Values, event_id: UUID) -> Guest:
    """Add a guest. Only the name is required."""
    return operations.add_guest(lock_record(Event, event_id), values)


@blueprint.get("/guests/<uuid:guest_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def get_guest(guest_id: UUID) -> Guest:
    """Get a guest."""
    return operations.get_guest(guest_id)


@blueprint.post("/guests/<uuid:guest_id>/cancel")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def cancel_guest(guest_id: UUID) -> Guest:
    """Cancel a guest's ticket and free the seat."""
    return operations.cancel_guest(guest_id)


@blueprint.post("/guests/<uuid:guest_id>/restore")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def restore_guest(guest_id: UUID) -> Guest:
    """Restore a cancelled ticket, if a seat is free."""
    return operations.restore_guest(guest_id)
