from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.api import allow_upload
from tarhab.core.records import Values
from tarhab.guest_import import operations, schemas
from tarhab.guest_import.limits import MAX_FILE_MEGABYTES
from tarhab.guest_import.report import build_report
from tarhab.workspaces.models import ALL_ROLES

blueprint = Blueprint("guest_import", __name__)


@blueprint.post("/events/<uuid:event_id>/guests/import")
@allow_upload(MAX_FILE_MEGABYTES)
# A repeat adds nobody, and a stored report would outlive the erasure of the people in it.
@require_roles(ALL_ROLES, store_response=False)
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.arguments(schemas.ImportOptionsSchema, location="form")
@blueprint.arguments(schemas.ImportFileSchema, location="files")
@blueprint.response(200, schemas.ImportReportSchema)
def import_guests(query: Values, options: Values, files: Values, event_id: UUID) -> dict[str, Any]:
    """Import every accepted row of a CSV or .xlsx file, or none. `dryRun` only previews."""
    run_import = operations.preview_import if query["dry_run"] else operations.import_guests
    return build_report(run_import(event_id, files["file"].read(), options))
