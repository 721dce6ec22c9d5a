"""Editing and publishing an event's microsite."""

import re
from uuid import UUID

from flask_babel import gettext as _
from psycopg2.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tarhab.config import get_settings
from tarhab.core.database import db
from tarhab.core.errors import RuleError
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import normalize_search_text
from tarhab.core.tenancy import across_workspaces
from tarhab.events.models import Event
from tarhab.events.operations import publish_event
from tarhab.media.models import Media, MediaPurpose
from tarhab.microsites.models import MAX_SLUG_LENGTH, SLUG_PATTERN, Microsite
from tarhab.workspaces.models import get_active_workspace

_SLUG_SUFFIX_LENGTH = 6
_IMAGE_FIELDS = {"logo_id": "logoId", "cover_id": "coverId"}


def build_microsite_url(slug: str) -> str:
    return f"{get_settings().public_url}/e/{slug}"


def get_microsite(event: Event) -> Microsite:
    """Return the saved microsite, or an unsaved one that holds the defaults."""
    return db.session.scalar(select(Microsite).filter_by(event_id=event.id)) or Microsite(
        event_id=event.id,
        slug=_suggest_slug(event),
        description={},
        language=get_active_workspace().locale,
        published=False,
    )


def save_microsite(event_id: UUID, values: Values) -> Microsite:
    event = lock_record(Event, event_id)
    _require_public_images(values)
    microsite = get_microsite(event)
    assign_values(microsite, values)
    try:
        insert_record(microsite)
    except IntegrityError as error:
        # The event's lock rules out a second microsite, so only the slug can be a duplicate.
        if isinstance(error.orig, UniqueViolation):
            raise RuleError("slug_in_use", _("Slug in use"), field="slug") from error
        raise
    if microsite.published:
        publish_event(event)
    return microsite


def is_slug_available(event: Event, slug: str) -> bool:
    """Slugs are public addresses, so they are unique across workspaces."""
    statement = select(Microsite.id).where(Microsite.slug == slug, Microsite.event_id != event.id)
    return db.session.scalar(across_workspaces(statement)) is None


def _suggest_slug(event: Event) -> str:
    words = re.findall("[a-z0-9]+", normalize_search_text(event.name))
    stem = "-".join(words)[: MAX_SLUG_LENGTH - _SLUG_SUFFIX_LENGTH - 1].rstrip("-")
    if SLUG_PATTERN.fullmatch(stem) and not stem.isdigit() and is_slug_available(event, stem):
        return stem
    return f"{stem or event.type}-{event.id.hex[:_SLUG_SUFFIX_LENGTH]}"


def _require_public_images(values: Values) -> None:
    for name, json_name in _IMAGE_FIELDS.items():
        if values.get(name) and get_record(Media, values[name]).purpose == MediaPurpose.RECEIPT:
            raise RuleError("image_not_public", _("A receipt can’t be published."), json_name)
