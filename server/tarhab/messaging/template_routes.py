from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.records import Values
from tarhab.messaging import schemas, templates
from tarhab.messaging.models import MessageTemplate
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("message_templates", __name__)


@blueprint.get("/message-templates")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.MessageTemplateListSchema)
def list_templates() -> Values:
    """List the templates of both channels, by name."""
    return {"items": templates.list_templates()}


@blueprint.post("/message-templates")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MessageTemplateCreateSchema)
@blueprint.response(201, schemas.MessageTemplateSchema)
def create_template(values: Values) -> MessageTemplate:
    """Add an email template."""
    return templates.create_template(values)


@blueprint.patch("/message-templates/<uuid:template_id>")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MessageTemplatePatchSchema)
@blueprint.response(200, schemas.MessageTemplateSchema)
def update_template(values: Values, template_id: UUID) -> MessageTemplate:
    """Change an email template. Messages that are already queued keep their text."""
    return templates.update_template(template_id, values)


@blueprint.delete("/message-templates/<uuid:template_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def delete_template(template_id: UUID) -> None:
    """Delete an email template."""
    templates.delete_template(template_id)


@blueprint.put("/message-templates/<uuid:template_id>/mapping")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ParameterMappingSchema)
@blueprint.response(200, schemas.MessageTemplateSchema)
def map_parameters(values: Values, template_id: UUID) -> MessageTemplate:
    """Name a WhatsApp template, and choose the variable for each of its parameters."""
    return templates.map_parameters(template_id, values)
