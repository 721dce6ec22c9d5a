"""The declarative base and the column types that every model shares."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from typing import Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from psycopg2.extensions import new_type, register_type
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Numeric, Text, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from tarhab.core.clock import get_now

JsonObject = dict[str, Any]

_UUID_TYPE_OID = 2950


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(20, 3),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
        list[str]: ARRAY(Text()),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy maps `postgresql://` to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


@lru_cache(maxsize=1024)
def _parse_uuid(text: str | None) -> UUID | None:
    return None if text is None else UUID(text)


def memoize_uuid_parsing(engine: Engine) -> None:
    """The rows of a list repeat most of their ids, and parsing one is slow."""
    uuid_type = new_type((_UUID_TYPE_OID,), "UUID", lambda text, _cursor: _parse_uuid(text))
    event.listen(
        engine, "connect", lambda connection, _record: register_type(uuid_type, connection)
    )
