"""Finds the event behind a public address or a preview link, and activates its workspace."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import bindparam, select

from tarhab.config import get_settings
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.events.models import Event
from tarhab.microsites.models import SLUG_PATTERN, Microsite
from tarhab.microsites.operations import get_microsite
from tarhab.registration.form_fields import list_form_fields
from tarhab.registration.models import FormField
from tarhab.workspaces.models import Workspace

_PREVIEW_LIFETIME = timedelta(hours=1)

_SELECT_PUBLISHED_SITE = (
    select(Workspace, Event, Microsite)
    .select_from(Microsite)
    .join(Event, Event.id == Microsite.event_id)
    .join(Workspace, Workspace.id == Microsite.workspace_id)
    .where(Microsite.slug == bindparam("slug"), Microsite.published, Workspace.deleted_at.is_(None))
)


@dataclass(frozen=True)
class Site:
    workspace: Workspace
    event: Event
    microsite: Microsite
    form_fields: list[FormField]
    is_preview: bool = False


def open_published_site(slug: str) -> Site:
    if not SLUG_PATTERN.fullmatch(slug):
        raise NotFoundError()
    row = db.session.execute(across_workspaces(_SELECT_PUBLISHED_SITE), {"slug": slug}).first()
    if row is None:
        raise NotFoundError()
    workspace, event, microsite = row
    activate_workspace(workspace)
    return Site(workspace, event, microsite, list_form_fields(event.id))


def build_preview_url(event: Event) -> str:
    """Return a short-lived link that shows this event's page and grants nothing else."""
    return f"{get_settings().public_url}/preview/{_create_serializer().dumps(event.id.hex)}"


def open_preview_site(token: str) -> Site:
    try:
        event_id = _create_serializer().loads(token, int(_PREVIEW_LIFETIME.total_seconds()))
    except BadData:
        raise NotFoundError() from None
    statement = (
        select(Workspace, Event)
        .join(Event, Event.workspace_id == Workspace.id)
        .where(Event.id == UUID(event_id), Workspace.deleted_at.is_(None))
    )
    row = db.session.execute(across_workspaces(statement)).first()
    if row is None:
        raise NotFoundError()
    workspace, event = row
    activate_workspace(workspace)
    return Site(workspace, event, get_microsite(event), list_form_fields(event.id), is_preview=True)


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key, salt="microsite-preview")
