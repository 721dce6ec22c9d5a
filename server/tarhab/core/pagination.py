"""Keyset pagination: the last page costs the same as the first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, Generic, TypeVar

from flask import current_app
from flask_babel import gettext as _
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, literal, tuple_

from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError
from tarhab.core.records import Values

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT], sort_keys: Sequence[Any], query: Values, *, descending: bool = False
) -> Page[ItemT]:
    """Return the page of `statement` that `query`, a loaded `PageQuerySchema`, asks for.

    `sort_keys` are non-null column expressions that are unique together; end them with the id.
    """
    serializer = _create_serializer(sort_keys)
    if query.get("cursor"):
        position = tuple_(*sort_keys)
        boundary = tuple_(*_decode_cursor(serializer, query["cursor"], sort_keys))
        statement = statement.where(position < boundary if descending else position > boundary)
    ordering = [key.desc() for key in sort_keys] if descending else sort_keys
    limit = query["limit"]
    rows = db.session.execute(
        statement.add_columns(*sort_keys).order_by(*ordering).limit(limit + 1)
    ).all()
    has_more = len(rows) > limit
    return Page(
        items=[row[0] for row in rows[:limit]],
        next_cursor=serializer.dumps([str(key) for key in rows[limit - 1][1:]])
        if has_more
        else None,
    )


def _create_serializer(sort_keys: Sequence[Any]) -> URLSafeSerializer:
    # The salt makes a cursor invalid for a list whose keys have other types.
    key_types = ",".join(key.type.python_type.__name__ for key in sort_keys)
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt=f"cursor:{key_types}")


def _decode_cursor(
    serializer: URLSafeSerializer, cursor: str, sort_keys: Sequence[Any]
) -> list[Any]:
    try:
        texts = serializer.loads(cursor)
    except BadData:
        raise InvalidInputError({"cursor": _("This value isn’t valid.")}) from None
    return [
        literal(_parse_key(text, key.type.python_type), key.type)
        for text, key in zip(texts, sort_keys, strict=True)
    ]


def _parse_key(text: str, python_type: Any) -> Any:
    return python_type.fromisoformat(text) if python_type in (date, datetime) else python_type(text)
