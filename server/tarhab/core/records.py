"""Loading, locking and saving single records."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from flask_babel import gettext as _
from psycopg2.errors import UniqueViolation
from sqlalchemy import Select, bindparam, select
from sqlalchemy.exc import IntegrityError

from tarhab.core.database import Base, db
from tarhab.core.errors import NotFoundError, RuleError

RecordT = TypeVar("RecordT", bound=Base)

# Validated request input, keyed by snake_case attribute name.
Values = dict[str, Any]


def get_record(model: type[RecordT], record_id: UUID) -> RecordT:
    """Raise `NotFoundError` when `record_id` is missing or belongs to another workspace."""
    record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError()
    return record


def lock_record(model: type[RecordT], record_id: UUID) -> RecordT:
    """Like `get_record`, with fresh values and a row lock until the transaction ends.

    To prevent deadlocks, take locks in this order: workspace, event, ticket type, quotation or
    invoice, number counter, e-invoice chain.
    """
    record: RecordT | None = db.session.scalar(_build_lock_statement(model), {"id": record_id})
    if record is None:
        raise NotFoundError()
    return record


def insert_record(record: RecordT) -> RecordT:
    """Insert `record` now, so that its defaults are set and later rows can reference it."""
    db.session.add(record)
    try:
        db.session.flush()
    except IntegrityError as error:
        primary_key_name = f"pk_{record.__tablename__}"
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == primary_key_name:
            raise RuleError("id_in_use", _("This was already saved."), field="id") from error
        raise
    return record


def assign_values(record: Base, values: Values) -> None:
    for name, value in values.items():
        setattr(record, name, value)


@cache
def _build_lock_statement(model: type[Base]) -> Select[Any]:
    return (
        select(model)
        .where(model.id == bindparam("id"))
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
