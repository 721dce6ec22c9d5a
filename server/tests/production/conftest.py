"""Runs the production entries as an operator would: gunicorn and Celery, on a real Redis."""

import os
import subprocess
import sys

import pytest
import requests

from dev.settings import SERVER_DIRECTORY
from tests.support.ports import find_free_port
from tests.support.processes import run_process, wait_until


@pytest.fixture(scope="session")
def environment(settings):
    redis_port = find_free_port()
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]):
        yield {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SECRET_KEY": "production-test-secret-key-0123456789",
            "ENCRYPTION_KEY": "production-test-encryption-key-0123456789",
            "PUBLIC_URL": "https://events.example.com",
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "MAIL_FROM": "tickets@example.com",
            "SMTP_HOST": settings.smtp_host,
            "SMTP_PORT": str(settings.smtp_port),
            "SMTP_SECURITY": "none",
            "PROXY_COUNT": "1",
        }


@pytest.fixture(scope="session")
def base_url(environment):
    python = [sys.executable, "-m"]
    migrate = [*python, "flask", "--app", "tarhab.wsgi", "db", "upgrade"]
    subprocess.run(migrate, env=environment, cwd=SERVER_DIRECTORY, check=True)
    address = f"127.0.0.1:{find_free_port()}"
    web = [*python, "gunicorn", "--workers", "2", "--bind", address]
    worker = [*python, "celery", "--app", "tarhab.worker", "worker", "--beat", "--concurrency", "2"]
    with run_process(web, environment), run_process(worker, environment):
        wait_until(lambda: requests.get(f"http://{address}/health").ok)
        yield f"http://{address}"
