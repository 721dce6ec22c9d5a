from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.registration import form_fields, schemas, ticket_types
from tarhab.registration.availability import get_sales_status
from tarhab.registration.models import FormField, TicketType
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("registration", __name__)


@blueprint.get("/events/<uuid:event_id>/ticket-types")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.TicketTypePageSchema)
def list_ticket_types(event_id: UUID) -> Values:
    """List all of an event's ticket types, oldest first."""
    event = get_record(Event, event_id)
    items = [
        _describe_ticket_type(event, item) for item in ticket_types.list_ticket_types(event_id)
    ]
    return {"items": items, "next_cursor": None}


@blueprint.post("/events/<uuid:event_id>/ticket-types")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.TicketTypeCreateSchema)
@blueprint.response(201, schemas.TicketTypeSchema)
def create_ticket_type(values: Values, event_id: UUID) -> Values:
    """Add a ticket type."""
    ticket_type = ticket_types.create_ticket_type(event_id, values)
    return _describe_ticket_type(get_record(Event, event_id), ticket_type)


@blueprint.patch("/ticket-types/<uuid:ticket_type_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.TicketTypePatchSchema)
@blueprint.response(200, schemas.TicketTypeSchema)
def update_ticket_type(values: Values, ticket_type_id: UUID) -> Values:
    """Change a ticket type. Its price is fixed while any guest holds it."""
    ticket_type = ticket_types.update_ticket_type(ticket_type_id, values)
    return _describe_ticket_type(get_record(Event, ticket_type.event_id), ticket_type)


@blueprint.delete("/ticket-types/<uuid:ticket_type_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def delete_ticket_type(ticket_type_id: UUID) -> None:
    """Delete a ticket type that no guest has registered with."""
    ticket_types.delete_ticket_type(ticket_type_id)


@blueprint.get("/events/<uuid:event_id>/form-fields")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.FormFieldPageSchema)
def list_form_fields(event_id: UUID) -> Values:
    """List all fields of the registration form, in order."""
    return {**form_fields.get_form(event_id), "next_cursor": None}


@blueprint.post("/events/<uuid:event_id>/form-fields")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.FormFieldCreateSchema)
@blueprint.response(201, schemas.FormFieldSchema)
def create_form_field(values: Values, event_id: UUID) -> FormField:
    """Add a field at the end of the registration form."""
    return form_fields.create_form_field(event_id, values)


@blueprint.put("/events/<uuid:event_id>/form-fields/order")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.FormFieldOrderSchema)
@blueprint.response(204)
def reorder_form_fields(values: Values, event_id: UUID) -> None:
    """Set the order of the registration form's fields."""
    form_fields.reorder_form_fields(event_id, values["ids"])


@blueprint.patch("/form-fields/<uuid:form_field_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.FormFieldPatchSchema)
@blueprint.response(200, schemas.FormFieldSchema)
def update_form_field(values: Values, form_field_id: UUID) -> FormField:
    """Change a form field."""
    return form_fields.update_form_field(form_field_id, values)


@blueprint.delete("/form-fields/<uuid:form_field_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def remove_form_field(form_field_id: UUID) -> None:
    """Stop asking a question. The answers already given are kept."""
    form_fields.remove_form_field(form_field_id)


def _describe_ticket_type(event: Event, ticket_type: TicketType) -> Values:
    return {
        "id": ticket_type.id,
        "event_id": event.id,
        "name": ticket_type.name,
        "price": ticket_type.price if get_current_member().is_manager else None,
        "is_paid": ticket_type.price > 0,
        "is_public": ticket_type.is_public,
        "quantity": ticket_type.quantity,
        "sold": ticket_type.sold,
        "sales_start": ticket_type.sales_start,
        "sales_end": ticket_type.sales_end,
        "sales_status": get_sales_status(event, ticket_type),
    }
