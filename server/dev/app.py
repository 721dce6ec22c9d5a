"""The development app, for `flask --app dev.app` and `celery --app dev.app:celery`."""

import logging
import os

from kombu.transport.sqlalchemy import Transport

from dev.settings import build_dev_settings
from tarhab.app import create_app

logging.basicConfig(level=os.environ.get("LOG_LEVEL", "INFO"), format="%(message)s")
# Werkzeug's own request log would print URLs, which hold ticket tokens.
logging.getLogger("werkzeug").setLevel(logging.WARNING)
Transport.polling_interval = 0.2

app = create_app(build_dev_settings())
celery = app.extensions["celery"]
