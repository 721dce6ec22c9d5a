from sqlalchemy.exc import DBAPIError, OperationalError


def is_database_outage(error: BaseException | None) -> bool:
    """Return whether `error` is a lost or refused connection, so that a retry can succeed."""
    if isinstance(error, OperationalError):
        return True
    return isinstance(error, DBAPIError) and error.connection_invalidated
