"""The production job entry: `celery --app tarhab.worker worker --beat`."""

from celery import Celery

from tarhab.wsgi import app as flask_app

celery: Celery = flask_app.extensions["celery"]
