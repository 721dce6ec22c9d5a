"""gunicorn reads this file from the working directory. Command-line options override it."""

import os

wsgi_app = "tarhab.wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep scans answered while another request waits for an import or a provider.
threads = 4
timeout = 60
