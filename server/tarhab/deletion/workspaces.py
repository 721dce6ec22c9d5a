"""Deleting a workspace: access ends at once, and the records are purged a week later."""

from datetime import timedelta

from sqlalchemy import Table, delete, exists, func, select, update

from tarhab.accounts.models import User
from tarhab.adapters.media_storage import open_media_storage
from tarhab.core.background import trigger_job_after_commit
from tarhab.core.clock import get_now, get_today
from tarhab.core.database import db
from tarhab.core.records import insert_record, lock_record
from tarhab.core.tenancy import get_workspace_id
from tarhab.deletion.export import build_pending_exports
from tarhab.deletion.models import WorkspaceExport
from tarhab.deletion.tables import RETAINED_TABLES, SUBMISSION_TABLES, list_workspace_tables
from tarhab.einvoicing.models import SubmissionStatus
from tarhab.invoices.models import Invoice
from tarhab.microsites.models import Microsite
from tarhab.workspaces.models import Workspace

PURGE_DELAY = timedelta(days=7)

# Saudi VAT law keeps an invoice for 6 years after its tax period, which ends by 31 December.
_RETENTION_YEARS = 6
_OPTIONAL_DETAILS = (
    "legal_name", "vat_number", "cr_number", "street", "building_number", "district", "city",
    "postal_code", "payment_instructions", "logo_id",
)  # fmt: skip


def delete_workspace(owner: User) -> None:
    """End all access to the active workspace, and start its export."""
    workspace = lock_record(Workspace, get_workspace_id())
    if workspace.deleted_at is not None:
        return
    workspace.deleted_at = get_now()
    db.session.execute(update(Microsite).values(published=False))
    insert_record(WorkspaceExport(email=owner.email, language=owner.locale))
    trigger_job_after_commit(build_pending_exports)


def purge_workspace() -> None:
    """Delete whatever the active, deleted workspace no longer has to keep. Safe to repeat."""
    workspace = lock_record(Workspace, get_workspace_id())
    kept_tables = set(RETAINED_TABLES)
    is_pending = Invoice.submission_status == SubmissionStatus.PENDING
    if db.session.scalar(select(exists(select(Invoice.id).where(is_pending)))):
        kept_tables.update(SUBMISSION_TABLES)
    for table in reversed(list_workspace_tables()):
        if table.name not in kept_tables:
            _delete_rows(table, workspace)
    open_media_storage(workspace.id).delete_all_files()

    last_issue_date = db.session.scalar(select(func.max(Invoice.issue_date)))
    current_year = get_today(workspace.timezone).year
    if last_issue_date is None or current_year > last_issue_date.year + _RETENTION_YEARS:
        db.session.delete(workspace)
        return
    # The invoices hold their own copy of the seller's details.
    workspace.name = ""
    for name in _OPTIONAL_DETAILS:
        setattr(workspace, name, None)


def _delete_rows(table: Table, workspace: Workspace) -> None:
    db.session.execute(delete(table).where(table.c.workspace_id == workspace.id))
