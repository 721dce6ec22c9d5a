"""Workspace isolation: every ORM statement on a `WorkspaceScoped` model is filtered or fails.

`docs/architecture.md` lists the statement forms that the filter does not reach.
"""

from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import (
    Executable,
    ForeignKey,
    ForeignKeyConstraint,
    UniqueConstraint,
    Uuid,
    bindparam,
    event,
)
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, mapped_column, with_loader_criteria

from tarhab.core.database import db

StatementT = TypeVar("StatementT", bound=Executable)


class Tenant(Protocol):
    """The attributes of a workspace that `core` needs."""

    @property
    def id(self) -> UUID: ...
    @property
    def country(self) -> str: ...
    @property
    def currency(self) -> str: ...


class TenancyError(RuntimeError):
    """A statement ran with no active workspace, or a session was given a second one."""


def activate_workspace(workspace: Tenant) -> None:
    """Bind the current database session to `workspace` for the rest of its life."""
    active = db.session.info.setdefault("tenant", workspace)
    if active.id != workspace.id:
        raise TenancyError(f"The session serves workspace {active.id}, not {workspace.id}.")


def get_tenant() -> Tenant:
    tenant: Tenant | None = db.session.info.get("tenant")
    if tenant is None:
        raise TenancyError("No workspace is active; call activate_workspace first.")
    return tenant


def get_workspace_id() -> UUID:
    return get_tenant().id


def across_workspaces(statement: StatementT) -> StatementT:
    """Lift the filter from `statement`. Only for lookups whose job is to find the workspace."""
    return statement.execution_options(across_workspaces=True)


class WorkspaceScoped:
    """Mixin for a table whose rows belong to one workspace."""

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), default=get_workspace_id, sort_order=-2
    )


def build_reference(column: str, table: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Return a foreign key from `column` to `table.id` that cannot cross workspaces."""
    if ondelete == "SET NULL":
        ondelete = f"SET NULL ({column})"
    return ForeignKeyConstraint(
        ["workspace_id", column], [f"{table}.workspace_id", f"{table}.id"], ondelete=ondelete
    )


@event.listens_for(WorkspaceScoped, "instrument_class", propagate=True)
def _add_reference_target(mapper: Any, _model: type) -> None:
    mapper.local_table.append_constraint(UniqueConstraint("workspace_id", "id"))


# The callable runs, and so can raise, only when a statement involves a scoped table.
_active_id = bindparam("active_workspace_id", callable_=get_workspace_id, type_=Uuid)
_WORKSPACE_FILTER = with_loader_criteria(
    WorkspaceScoped, lambda model: model.workspace_id == _active_id, include_aliases=True
)


@event.listens_for(Session, "do_orm_execute")
def _apply_workspace_filter(state: ORMExecuteState) -> None:
    if state.execution_options.get("across_workspaces"):
        return
    if state.is_select or state.is_update or state.is_delete:
        state.statement = state.statement.options(_WORKSPACE_FILTER)
