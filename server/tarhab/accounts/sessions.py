"""Session tokens, and the user and membership that a token stands for."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from flask_babel import gettext as _
from sqlalchemy import and_, bindparam, delete, select

from tarhab.accounts.models import User, UserSession
from tarhab.config import get_settings
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import ApiError, UnauthorizedError
from tarhab.core.records import insert_record
from tarhab.core.tenancy import across_workspaces
from tarhab.workspaces.models import Member, Workspace

_SESSION_LIFETIME = timedelta(days=30)
# `last_used_at` is written at most this often, so that most requests write nothing.
_LAST_USE_RESOLUTION = timedelta(hours=1)
_ALGORITHM = "HS256"

_PRINCIPAL_STATEMENT = across_workspaces(
    select(UserSession, User, Member, Workspace)
    .join(User, User.id == UserSession.user_id)
    .outerjoin(
        Member, and_(Member.user_id == User.id, Member.workspace_id == bindparam("workspace_id"))
    )
    .outerjoin(Workspace, Workspace.id == Member.workspace_id)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    """Who is calling. `member` and `workspace` are None until the token names a workspace."""

    session: UserSession
    user: User
    member: Member | None
    workspace: Workspace | None


def list_memberships(user: User) -> list[tuple[Member, Workspace]]:
    statement = (
        select(Member, Workspace)
        .join(Workspace, Workspace.id == Member.workspace_id)
        .where(Member.user_id == user.id, Workspace.deleted_at.is_(None))
        .order_by(Member.created_at)
    )
    return [
        (member, workspace)
        for member, workspace in db.session.execute(across_workspaces(statement))
    ]


def start_session(user: User) -> str:
    """Return the token of a new session, scoped to the user's workspace if there is only one."""
    session = insert_record(UserSession(user_id=user.id))
    workspace_ids = [workspace.id for _member, workspace in list_memberships(user)]
    return create_token(session, workspace_ids[0] if len(workspace_ids) == 1 else None)


def create_token(session: UserSession, workspace_id: UUID | None) -> str:
    claims = {"sessionId": str(session.id), "userId": str(session.user_id)}
    if workspace_id is not None:
        claims["workspaceId"] = str(workspace_id)
    return jwt.encode(claims, _load_signing_key(), _ALGORITHM)


def authenticate_token(token: str) -> Principal:
    try:
        claims = jwt.decode(token, _load_signing_key(), [_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError() from None
    parameters = {"session_id": claims["sessionId"], "workspace_id": claims.get("workspaceId")}
    row = db.session.execute(_PRINCIPAL_STATEMENT, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError()
    session, user, member, workspace = row
    _extend_session(session)
    if "workspaceId" in claims and (member is None or workspace.deleted_at is not None):
        raise ApiError(401, "membership_revoked", _("You no longer have access to this workspace."))
    return Principal(session, user, member, workspace)


def end_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))


def delete_expired_sessions() -> None:
    expired = UserSession.last_used_at < get_now() - _SESSION_LIFETIME
    db.session.execute(delete(UserSession).where(expired))


def _extend_session(session: UserSession) -> None:
    idle_time = get_now() - session.last_used_at
    if idle_time > _SESSION_LIFETIME:
        raise UnauthorizedError()
    if idle_time > _LAST_USE_RESOLUTION:
        session.last_used_at = get_now()
        # Committing now keeps this row lock out of the lock order of the request.
        db.session.commit()


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key, _ALGORITHM)
