from typing import Any

from alembic import context

from tarhab.core.database import db


def include_name(name: str | None, _type: str, _parent_names: Any) -> bool:
    """Leave out the tables of Celery's SQLAlchemy transport, which development uses."""
    return name not in ("kombu_queue", "kombu_message")


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=db.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
