from datetime import timedelta

from sqlalchemy import select

from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.deletion.workspaces import PURGE_DELAY, purge_workspace
from tarhab.workspaces.iteration import process_workspaces
from tarhab.workspaces.models import Workspace


@schedule_job(timedelta(hours=1))
def purge_deleted_workspaces() -> None:
    is_due = Workspace.deleted_at <= get_now() - PURGE_DELAY
    process_workspaces(select(Workspace.id).where(is_due), purge_workspace)
