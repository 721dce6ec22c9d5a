from typing import Any

from flask_smorest import Blueprint

from tarhab.accounts.access import get_principal, require_roles, require_user
from tarhab.accounts.sessions import create_token
from tarhab.core.i18n import get_language
from tarhab.core.idempotency import get_idempotency_key
from tarhab.core.pagination import Page
from tarhab.core.records import Values
from tarhab.core.schemas import PageQuerySchema
from tarhab.workspaces import operations, regions, schemas
from tarhab.workspaces.models import ALL_ROLES, OWNERS, Member, Workspace, get_active_workspace

blueprint = Blueprint("workspaces", __name__)


@blueprint.get("/regions")
@require_user
@blueprint.response(200, schemas.RegionsSchema)
def list_regions() -> Any:
    """List the countries, currencies and time zones, named in the request's language."""
    return regions.list_regions(get_language())


@blueprint.post("/workspaces")
@require_user
@blueprint.arguments(schemas.WorkspaceCreateSchema)
@blueprint.response(201, schemas.WorkspaceWithTokenSchema)
def create_workspace(values: Values) -> Values:
    """Create a workspace, and get a token for it."""
    principal = get_principal()
    workspace = operations.create_workspace(principal.user, values, get_idempotency_key())
    return {"token": create_token(principal.session, workspace.id), "workspace": workspace}


@blueprint.get("/workspace")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.WorkspaceSchema)
def get_workspace() -> Workspace:
    """Get the token's workspace."""
    return get_active_workspace()


@blueprint.patch("/workspace")
@require_roles(OWNERS)
@blueprint.arguments(schemas.WorkspacePatchSchema)
@blueprint.response(200, schemas.WorkspaceSchema)
def update_workspace(values: Values) -> Workspace:
    """Change the workspace's settings and legal details."""
    return operations.update_workspace(values)


@blueprint.get("/members")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MemberPageSchema)
def list_members(query: Values) -> Page[Member]:
    """List the current members by name."""
    return operations.list_members(query)
