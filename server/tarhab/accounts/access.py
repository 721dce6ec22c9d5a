"""Route decorators that authenticate the caller. Place them directly under the route."""

from collections.abc import Callable, Collection
from functools import wraps
from typing import Any

from flask import g, make_response, request
from flask_babel import gettext as _
from flask_smorest import Blueprint

from tarhab.accounts.sessions import Principal, authenticate_token
from tarhab.core.api import View
from tarhab.core.errors import ApiError, ForbiddenError, UnauthorizedError
from tarhab.core.idempotency import get_idempotency_key, run_once
from tarhab.core.tenancy import activate_workspace
from tarhab.workspaces.models import Member, Role

_document_security = Blueprint.doc(security=[{"session": []}])


def get_principal() -> Principal:
    principal: Principal = g.principal
    return principal


def get_current_member() -> Member:
    member = get_principal().member
    if member is None:
        raise ApiError(403, "workspace_required", _("Choose a workspace first."))
    return member


def require_user(view: View) -> View:
    """Admit any signed-in user. No workspace is active, and no response is stored."""

    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        _authenticate_request()
        return view(*args, **kwargs)

    documented_view: View = _document_security(call_view)
    return documented_view


def require_roles(
    roles: Collection[Role], *, store_response: bool = True
) -> Callable[[View], View]:
    """Admit members with one of `roles`, and activate their workspace.

    Pass `store_response=False` for a write that is safe to repeat, or that returns a secret.
    """

    def decorate(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            member = get_current_member()
            if member.role not in roles:
                raise ForbiddenError()
            activate_workspace(member.workspace)
            key = get_idempotency_key()
            if not key or not store_response:
                return view(*args, **kwargs)
            user_id = get_principal().user.id
            return run_once(user_id, key, lambda: make_response(view(*args, **kwargs)))

        return require_user(call_view)

    return decorate


def _authenticate_request() -> None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError()
    g.principal = authenticate_token(authorization.token)
