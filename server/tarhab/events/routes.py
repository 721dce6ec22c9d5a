from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.records import Values, get_record
from tarhab.core.schemas import SuggestionListSchema
from tarhab.events import duplication, listing, operations, overview, schemas
from tarhab.events.models import Event
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("events", __name__)


@blueprint.get("/events")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.EventQuerySchema, location="query")
@blueprint.response(200, schemas.EventPageSchema)
def list_events(query: Values) -> listing.EventPage:
    """List events: live, then upcoming, past and cancelled."""
    return listing.list_events(query, get_current_member())


@blueprint.get("/venues")
@require_roles(MANAGERS)
@blueprint.response(200, SuggestionListSchema)
def list_venues() -> Values:
    """List the venues of earlier events, most used first."""
    return {"items": listing.list_venues()}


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


@blueprint.post("/events/<uuid:event_id>/duplicate")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.EventDuplicateSchema)
@blueprint.response(201, schemas.EventSchema)
def duplicate_event(values: Values, event_id: UUID) -> Event:
    """Copy an event's set-up into a new draft on another date."""
    return duplication.duplicate_event(event_id, values, get_current_member())


@blueprint.delete("/events/<uuid:event_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def delete_event(event_id: UUID) -> None:
    """Delete an event that has no invoices and no arrivals."""
    operations.delete_event(event_id)


@blueprint.get("/events/<uuid:event_id>/overview")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.EventOverviewSchema)
def get_event_overview(event_id: UUID) -> Values:
    """Get an event's figures and what needs attention."""
    return overview.build_overview(event_id, get_current_member())
