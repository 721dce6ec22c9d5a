"""Runs the provider stubs: SMTP, and one HTTP server for the `blueprint` of each `*_stub.py`."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from aiosmtpd.controller import Controller
from flask import Flask
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.stubs.mail_stub import mailbox
from tarhab.core.discovery import import_matching_modules


@contextmanager
def run_stubs(http_port: int, smtp_port: int, host: str = "127.0.0.1") -> Iterator[None]:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = Flask(__name__)
    CORS(app)
    for module in import_matching_modules("dev.stubs", "**/*_stub.py"):
        app.register_blueprint(module.blueprint)
    http_server = make_server(host, http_port, app, threaded=True)
    smtp_server = Controller(mailbox, hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    smtp_server.start()
    Thread(target=http_server.serve_forever, daemon=True).start()
    try:
        yield
    finally:
        http_server.shutdown()
        smtp_server.stop()
