from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.microsites import operations, schemas
from tarhab.microsites.models import Microsite
from tarhab.microsites.site import build_preview_url
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("microsites", __name__)


@blueprint.get("/events/<uuid:event_id>/microsite")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.MicrositeSchema)
def get_microsite(event_id: UUID) -> Microsite:
    """Get an event's microsite. Before the first save it holds a suggested slug."""
    return operations.get_microsite(get_record(Event, event_id))


@blueprint.put("/events/<uuid:event_id>/microsite")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MicrositeInputSchema)
@blueprint.response(200, schemas.MicrositeSchema)
def save_microsite(values: Values, event_id: UUID) -> Microsite:
    """Save, publish or unpublish the microsite. Publishing it publishes a draft event."""
    return operations.save_microsite(event_id, values)


@blueprint.patch("/events/<uuid:event_id>/microsite")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MicrositePatchSchema)
@blueprint.response(200, schemas.MicrositeSchema)
def update_microsite(values: Values, event_id: UUID) -> Microsite:
    """Change some fields of the microsite. A first save takes the suggested slug."""
    return operations.save_microsite(event_id, values)


@blueprint.get("/events/<uuid:event_id>/microsite/slug-availability")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.SlugQuerySchema, location="query")
@blueprint.response(200, schemas.SlugAvailabilitySchema)
def get_slug_availability(query: Values, event_id: UUID) -> Values:
    """Check whether this event can use a slug."""
    return {"available": operations.is_slug_available(get_record(Event, event_id), query["slug"])}


@blueprint.post("/events/<uuid:event_id>/microsite/preview-link")
@require_roles(MANAGERS, store_response=False)
@blueprint.response(200, schemas.PreviewLinkSchema)
def create_preview_link(event_id: UUID) -> Values:
    """Get a link that shows the saved page for an hour, whether or not it is published."""
    return {"url": build_preview_url(get_record(Event, event_id))}
