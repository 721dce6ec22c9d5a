"""What happens around every request: the transaction, security headers and the log line."""

import logging
import time

from flask import Flask, Response, g, request

from tarhab.core.database import db

logger = logging.getLogger("tarhab.requests")


def register_request_hooks(app: Flask) -> None:
    app.before_request(_start_timer)
    # Flask calls these in reverse order, so the log line includes the commit.
    app.after_request(_log_request)
    app.after_request(_add_security_headers)
    app.after_request(_end_transaction)


def _start_timer() -> None:
    g.started_at = time.perf_counter()


def _end_transaction(response: Response) -> Response:
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("Referrer-Policy", "no-referrer")
    return response


def _log_request(response: Response) -> Response:
    # The route pattern stands for the URL, which can hold a ticket token or a searched name.
    route = request.url_rule.rule if request.url_rule else "(no route)"
    milliseconds = (time.perf_counter() - g.started_at) * 1000
    logger.info("%s %s %d %.1f ms", request.method, route, response.status_code, milliseconds)
    return response
