"""Work that spans workspaces. A database session serves one, so each gets its own app context."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

from flask import current_app
from sqlalchemy import Select

from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.workspaces.models import Workspace

logger = logging.getLogger(__name__)


@contextmanager
def open_workspace_session(workspace_id: UUID) -> Iterator[Workspace]:
    """Run the block in a new database session with the workspace active, then commit."""
    with current_app.app_context():
        workspace = db.session.get_one(Workspace, workspace_id)
        activate_workspace(workspace)
        yield workspace
        db.session.commit()


def process_workspaces(workspace_ids: Select[UUID], process: Callable[[], None]) -> None:
    """Call `process` in each selected workspace. A failure is logged, and stops no other."""
    for workspace_id in db.session.scalars(across_workspaces(workspace_ids)).all():
        try:
            with open_workspace_session(workspace_id):
                process()
        except Exception:
            logger.exception("%s failed in workspace %s.", process.__name__, workspace_id)
