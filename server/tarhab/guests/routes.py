from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.csv_export import stream_csv
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.guests import badges, entry, erasure, export, invitations, operations, queries, schemas
from tarhab.guests.models import Guest
from tarhab.tickets.emails import resend_ticket
from tarhab.tickets.links import build_ticket_url
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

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
    return entry.create_guest(event_id, values)


@blueprint.get("/events/<uuid:event_id>/guests/contacts")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestContactListSchema)
def list_guest_contacts(event_id: UUID) -> dict[str, list[UUID]]:
    """List the CRM contacts who were added as guests."""
    return {"contact_ids": entry.list_guest_contact_ids(get_record(Event, event_id))}


@blueprint.post("/events/<uuid:event_id>/guests/contacts")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.ContactGuestsSchema)
@blueprint.response(200, schemas.ContactGuestsResultSchema)
def add_contacts_as_guests(values: Values, event_id: UUID) -> dict[str, int]:
    """Add CRM contacts as guests, except those who already are."""
    return entry.add_contacts_as_guests(event_id, values)


@blueprint.post("/events/<uuid:event_id>/guests/badges")
@require_roles(ALL_ROLES, store_response=False)
@blueprint.arguments(schemas.PrintedBadgesSchema)
@blueprint.response(204)
def record_printed_badges(values: Values, event_id: UUID) -> None:
    """Record that these guests' badges were printed."""
    badges.record_printed_badges(event_id, values["guest_ids"])


@blueprint.get("/events/<uuid:event_id>/guests/export")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.GuestExportQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_guests(query: Values, event_id: UUID) -> Response:
    """Download the guest list as a CSV file."""
    rows = export.iterate_export_rows(get_record(Event, event_id))
    return stream_csv("guests.csv", rows, query["separator"])


@blueprint.get("/guests/<uuid:guest_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def get_guest(guest_id: UUID) -> Guest:
    """Get a guest."""
    return operations.get_guest(guest_id)


@blueprint.patch("/guests/<uuid:guest_id>")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.GuestPatchSchema)
@blueprint.response(200, schemas.GuestSchema)
def edit_guest(values: Values, guest_id: UUID) -> Guest:
    """Change a guest. Answers that are not sent stay; a null answer is removed."""
    return entry.edit_guest(guest_id, values)


@blueprint.delete("/guests/<uuid:guest_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def erase_guest(guest_id: UUID) -> None:
    """Erase the personal data of a guest and their companions, from logs and phones too."""
    erasure.erase_guest(guest_id)


@blueprint.put("/guests/<uuid:guest_id>/rsvp")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.RsvpSchema)
@blueprint.response(200, schemas.GuestSchema)
def record_rsvp(values: Values, guest_id: UUID) -> Guest:
    """Record an invitee's answer and companions on their behalf."""
    return invitations.record_rsvp(guest_id, values["status"], values["companion_names"])


@blueprint.get("/guests/<uuid:guest_id>/ticket-link")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.TicketLinkSchema)
def get_ticket_link(guest_id: UUID) -> dict[str, str]:
    """Get the address of the guest's ticket page."""
    return {"url": build_ticket_url(operations.get_guest(guest_id))}


@blueprint.post("/guests/<uuid:guest_id>/resend-ticket")
@require_roles(ALL_ROLES)
@blueprint.response(204)
def resend_guest_ticket(guest_id: UUID) -> None:
    """Email the ticket to the guest."""
    resend_ticket(operations.get_guest(guest_id))


@blueprint.post("/guests/<uuid:guest_id>/cancel")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def cancel_guest(guest_id: UUID) -> Guest:
    """Cancel the tickets of a guest and their companions, and free the seats."""
    return operations.cancel_guest(guest_id)


@blueprint.post("/guests/<uuid:guest_id>/restore")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.GuestSchema)
def restore_guest(guest_id: UUID) -> Guest:
    """Restore a cancelled ticket, if a seat is free."""
    return operations.restore_guest(guest_id)
