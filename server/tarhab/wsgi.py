"""The production web entry: what `gunicorn` serves."""

import logging
import os

from tarhab.app import create_app
from tarhab.config import load_settings
from tarhab.core.https import enforce_https

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

app = create_app(load_settings(os.environ))
enforce_https(app)
