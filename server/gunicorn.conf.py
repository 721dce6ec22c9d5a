"""gunicorn reads this file from the working directory. Command-line options override it."""

import gc
import os

wsgi_app = "tarhab.wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep scans answered while another request waits for an import or a provider.
threads = 4
timeout = 60


def post_worker_init(_worker: object) -> None:
    """Exclude the start-up objects from garbage collection, whose full scan stalls a request."""
    gc.freeze()
