from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.tenancy import activate_workspace
from tarhab.deletion.workspaces import PURGE_DELAY, purge_workspace
from tarhab.workspaces.models import Workspace


@schedule_job(timedelta(hours=1))
def purge_deleted_workspaces() -> None:
    is_due = Workspace.deleted_at <= get_now() - PURGE_DELAY
    for workspace_id in db.session.scalars(select(Workspace.id).where(is_due)).all():
        # A new context gives a new database session, which each workspace needs.
        with current_app.app_context():
            claim = select(Workspace).filter_by(id=workspace_id).with_for_update(skip_locked=True)
            workspace = db.session.scalar(claim)
            if workspace is not None:
                activate_workspace(workspace)
                purge_workspace(workspace)
                db.session.commit()
