from typing import Any
from uuid import UUID

import click
from flask import Response, jsonify
from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.checkin import guest_changes, history, live, scanners, schemas, uploads
from tarhab.core.database import db
from tarhab.core.pagination import Page
from tarhab.core.records import Values
from tarhab.core.schemas import PageQuerySchema
from tarhab.workspaces.models import ALL_ROLES

blueprint = Blueprint("checkin", __name__)


@blueprint.post("/scans/sync")
@require_roles(ALL_ROLES, store_response=False)
@blueprint.arguments(schemas.ScanUploadSchema)
@blueprint.response(200, schemas.ScanUploadResultSchema)
def upload_scans(values: Values) -> Values:
    """Upload up to 500 scans and undos, with their walk-ins. A repeat changes nothing."""
    return {"results": uploads.upload_scans(values["scans"], get_current_member())}


@blueprint.get("/events/<uuid:event_id>/guests/changes")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.GuestChangesQuerySchema, location="query")
@blueprint.response(200, schemas.GuestChangesSchema)
def list_guest_changes(query: Values, event_id: UUID) -> Response:
    """List the guests that changed after a cursor."""
    return jsonify(guest_changes.list_guest_changes(event_id, query.get("cursor")))


@blueprint.post("/events/<uuid:event_id>/ticket-lookup")
@require_roles(ALL_ROLES, store_response=False)
@blueprint.arguments(schemas.TicketLookupSchema)
@blueprint.response(200, schemas.TicketLookupResultSchema)
def look_up_ticket(values: Values, event_id: UUID) -> Response:
    """Identify a code that a phone does not know. It is a POST to keep the token out of URLs."""
    return jsonify(guest_changes.look_up_ticket(event_id, values["qr_token"]))


@blueprint.post("/events/<uuid:event_id>/scanners")
@require_roles(ALL_ROLES, store_response=False)
@blueprint.arguments(schemas.ScannerReportSchema)
@blueprint.response(204)
def report_scanner(values: Values, event_id: UUID) -> None:
    """Record that a phone has its scanner open and is in sync."""
    scanners.report_scanner(event_id, values, get_current_member())


@blueprint.get("/events/<uuid:event_id>/live")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.LiveFiguresSchema)
def get_live_figures(event_id: UUID) -> Values:
    """Get the command center's figures."""
    return live.get_live_figures(event_id, get_current_member())


@blueprint.get("/guests/<uuid:guest_id>/scans")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ScanPageSchema)
def list_guest_scans(query: Values, guest_id: UUID) -> Page[Any]:
    """List a guest's scans and undos, newest first."""
    return history.list_guest_scans(guest_id, query)


@blueprint.cli.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make every phone download its guest lists again. Run it after restoring a backup."""
    guest_changes.rotate_sync_epoch()
    db.session.commit()
    click.echo("The sync epoch has changed. Phones will download their guest lists again.")
