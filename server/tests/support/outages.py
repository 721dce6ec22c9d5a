from sqlalchemy import func, select

from tarhab.core.database import db


def cut_own_connection():
    """Make PostgreSQL close the connection of `db.session`, which raises the driver's error."""
    db.session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))
