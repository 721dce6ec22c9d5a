from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from tarhab.approvals.inbox import select_pending_items
from tarhab.approvals.operations import release_items_without_approver
from tarhab.core.background import schedule_job
from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.workspaces.models import Workspace


@schedule_job(timedelta(minutes=5))
def release_blocked_approvals() -> None:
    """Catch every way of losing the last approver, such as a submission during their removal."""
    has_pending_items = Workspace.id.in_(select(select_pending_items().c.workspace_id))
    statement = select(Workspace.id).where(has_pending_items, Workspace.deleted_at.is_(None))
    for workspace_id in db.session.scalars(across_workspaces(statement)).all():
        # A database session serves one workspace, and each app context has its own.
        with current_app.app_context():
            activate_workspace(db.session.get_one(Workspace, workspace_id))
            release_items_without_approver()
            db.session.commit()
