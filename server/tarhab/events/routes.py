from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.events import operations, schemas
from tarhab.events.models import Event
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("events", __name__)


@blueprint.get("/events")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.EventQuerySchema, location="query")
@blueprint.response(200, schemas.EventPageSchema)
def list_events(query: Values) -> Page[Event]:
    """List events."""
    return operations.list_events(query)


@blueprint.post("/events")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.EventCreateSchema)
@blueprint.response(201, schemas.EventSchema)
def create_event(values: Values) -> Event:
    """Create a draft event with one free ticket type."""
    return operations.create_event(values)


@blueprint.get("/events/<uuid:event_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.EventSchema)
def get_event(event_id: UUID) -> Event:
    """Get an event."""
    return get_record(Event, event_id)


@blueprint.patch("/events/<uuid:event_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.EventPatchSchema)
@blueprint.response(200, schemas.EventSchema)
def update_event(values: Values, event_id: UUID) -> Event:
    """Change an event or set its status."""
    return operations.update_event(event_id, values)
