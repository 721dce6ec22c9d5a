"""The production web entry: `gunicorn tarhab.wsgi:app`."""

import logging
import os

from tarhab.app import create_app
from tarhab.config import load_settings

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

app = create_app(load_settings(os.environ))
