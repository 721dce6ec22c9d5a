from datetime import timedelta

from sqlalchemy import select

from tarhab.approvals.inbox import select_pending_items
from tarhab.approvals.operations import release_items_without_approver
from tarhab.core.background import schedule_job
from tarhab.workspaces.iteration import process_workspaces
from tarhab.workspaces.models import Workspace


@schedule_job(timedelta(minutes=5))
def release_blocked_approvals() -> None:
    """Catch every way of losing the last approver, such as a submission during their removal."""
    has_pending_items = Workspace.id.in_(select(select_pending_items().c.workspace_id))
    statement = select(Workspace.id).where(has_pending_items, Workspace.deleted_at.is_(None))
    process_workspaces(statement, release_items_without_approver)
