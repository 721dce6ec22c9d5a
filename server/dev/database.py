"""Creates and drops development and test databases on the server in `DATABASE_URL`."""

import getpass
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg2.errors import InsufficientPrivilege
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from tarhab.core.database import parse_database_url


def create_database_if_missing(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        name = make_url(database_url).database
        if connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            return
        quoted_name = _quote_name(connection, database_url)
        try:
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
        except ProgrammingError as error:
            if not isinstance(error.orig, InsufficientPrivilege):
                raise
            role = _get_role(database_url)
            sys.exit(
                f"PostgreSQL role {role} may not create databases. "
                f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
            )


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url).set(database="postgres")
    try:
        connection = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
    except OperationalError as error:
        sys.exit(_describe_connection_error(str(error.orig), _get_role(database_url)))
    with connection:
        yield connection


def _describe_connection_error(cause: str, role: str) -> str:
    if "does not exist" in cause:
        return f"PostgreSQL has no role {role}. Run: sudo -u postgres createuser --createdb {role}"
    if "authentication failed" in cause or "no password supplied" in cause:
        return f"PostgreSQL refused role {role}. Put a valid user and password in DATABASE_URL."
    return "No PostgreSQL server answers. Start it, or set DATABASE_URL to its address."


def _get_role(database_url: str) -> str:
    return make_url(database_url).username or getpass.getuser()


def _quote_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
