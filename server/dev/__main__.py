"""Prepares the development database, then runs the API, the job worker and the provider stubs."""

import argparse
import os
import shutil
import signal
import subprocess
import sys
import time

from flask_migrate import upgrade

from dev.database import create_database_if_missing, drop_database
from dev.seed import seed_database_once
from dev.settings import API_PORT, HOST, SMTP_PORT, STUB_PORT, build_dev_settings
from dev.stubs.server import run_stubs
from tarhab.app import create_app
from tarhab.config import Settings

_POLL_SECONDS = 0.2


def prepare_database(settings: Settings, *, reset: bool) -> None:
    if reset:
        drop_database(settings.database_url)
        shutil.rmtree(settings.media_directory, ignore_errors=True)
    create_database_if_missing(settings.database_url)
    app = create_app(settings)
    with app.app_context():
        upgrade()
    seed_database_once(app)


def run_processes() -> None:
    """Run the API and the worker until one of them exits or this process is interrupted."""
    reload_flag = "--no-reload" if os.environ.get("CI") else "--reload"
    commands = [
        f"flask --app dev.app run --host {HOST} --port {API_PORT} {reload_flag}",
        "celery --quiet --app dev.app:celery worker --beat --pool solo --loglevel warning",
    ]
    processes = [subprocess.Popen([sys.executable, "-m", *line.split()]) for line in commands]
    print(f"API: http://localhost:{API_PORT}  Inbox: http://localhost:{STUB_PORT}", flush=True)
    try:
        while all(process.poll() is None for process in processes):
            time.sleep(_POLL_SECONDS)
        sys.exit("The API or the job worker stopped.")
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and media first")
    arguments = parser.parse_args()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with run_stubs(STUB_PORT, SMTP_PORT, HOST):
        prepare_database(build_dev_settings(), reset=arguments.reset)
        run_processes()


if __name__ == "__main__":
    main()
