"""Replays the stored response when a write is repeated under the same `Idempotency-Key`."""

import hashlib
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from flask import Response, request
from flask_babel import gettext as _
from sqlalchemy import ForeignKey, UniqueConstraint, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.clock import get_now
from tarhab.core.database import Base, db
from tarhab.core.errors import InvalidInputError
from tarhab.core.tenancy import WorkspaceScoped, across_workspaces

_RETENTION = timedelta(days=7)
_HEADER = "Idempotency-Key"


class StoredResponse(WorkspaceScoped, Base):
    __tablename__ = "stored_responses"
    __table_args__ = (UniqueConstraint("user_id", "workspace_id", "key_hash"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    key_hash: Mapped[bytes]
    request_hash: Mapped[bytes]
    status: Mapped[int]
    body: Mapped[str]


def get_idempotency_key() -> str | None:
    return None if request.method in ("GET", "HEAD") else request.headers.get(_HEADER)


def run_once(user_id: UUID, key: str, handle_request: Callable[[], Response]) -> Response:
    """Call `handle_request`, unless this user's `key` already has a stored response."""
    key_hash = hashlib.sha256(f"{user_id}:{key}".encode()).digest()
    request_hash = _hash_request()
    # A concurrent repeat waits here until the first request commits or rolls back.
    lock_id = int.from_bytes(key_hash[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    stored = db.session.scalar(select(StoredResponse).filter_by(user_id=user_id, key_hash=key_hash))
    if stored is not None:
        if stored.request_hash != request_hash:
            raise InvalidInputError({_HEADER: _("This key was used for a different request.")})
        return Response(stored.body, stored.status, mimetype="application/json")

    response = handle_request()
    if response.status_code < 300:
        db.session.add(
            StoredResponse(
                user_id=user_id,
                key_hash=key_hash,
                request_hash=request_hash,
                status=response.status_code,
                body=response.get_data(as_text=True),
            )
        )
    return response


def delete_responses_containing(text: str) -> None:
    """Delete the workspace's stored responses that mention `text`, such as an erased id."""
    mentions_text = StoredResponse.body.contains(text, autoescape=True)
    db.session.execute(delete(StoredResponse).where(mentions_text))


def delete_expired_responses() -> None:
    expired = StoredResponse.created_at < get_now() - _RETENTION
    db.session.execute(across_workspaces(delete(StoredResponse).where(expired)))


def _hash_request() -> bytes:
    digest = hashlib.sha256(f"{request.method} {request.full_path}\n".encode())
    if request.mimetype != "multipart/form-data":
        digest.update(request.get_data())
        return digest.digest()
    # The raw body is not comparable, because each attempt picks a new multipart boundary.
    digest.update(repr(sorted(request.form.items())).encode())
    for upload in request.files.values():
        digest.update(upload.stream.read())
        upload.stream.seek(0)
    return digest.digest()
