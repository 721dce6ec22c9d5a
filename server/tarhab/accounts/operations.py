from uuid import UUID

from sqlalchemy import select, update

from tarhab.accounts.email_codes import consume_code
from tarhab.accounts.models import User
from tarhab.accounts.sessions import Principal, create_token, list_memberships, start_session
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.i18n import get_language
from tarhab.core.records import Values, assign_values, insert_record
from tarhab.core.tenancy import across_workspaces
from tarhab.workspaces.models import Member


def sign_in_with_code(email: str, code: str) -> str:
    consume_code(email, code)
    return start_session(get_or_create_user(email))


def get_or_create_user(email: str) -> User:
    user = db.session.scalar(select(User).filter_by(email=email))
    return user or insert_record(User(email=email, locale=get_language()))


def switch_workspace(principal: Principal, workspace_id: UUID) -> str:
    memberships = list_memberships(principal.user)
    if not any(workspace.id == workspace_id for _member, workspace in memberships):
        raise NotFoundError()
    return create_token(principal.session, workspace_id)


def get_profile(principal: Principal) -> Values:
    user = principal.user
    return {
        "id": user.id,
        "email": user.email,
        "name": user.name,
        "locale": user.locale,
        "member": principal.member,
        "memberships": [
            {"workspace_id": workspace.id, "workspace_name": workspace.name, "role": member.role}
            for member, workspace in list_memberships(user)
        ],
    }


def update_profile(principal: Principal, values: Values) -> Values:
    member_values = {}
    if "push_token" in values:
        member_values["push_token"] = values.pop("push_token")
    if "name" in values:
        member_values["display_name"] = values["name"]
    if member_values:
        statement = update(Member).where(Member.user_id == principal.user.id).values(member_values)
        db.session.execute(across_workspaces(statement))
    assign_values(principal.user, values)
    return get_profile(principal)
