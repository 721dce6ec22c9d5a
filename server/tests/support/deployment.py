"""Runs the production entries as an operator would: gunicorn and Celery, on their own Redis."""

import os
import re
import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

import requests
from sqlalchemy import NullPool, create_engine, make_url, text

from dev.database import create_database_if_missing, drop_database
from dev.settings import SERVER_DIRECTORY
from dev.stubs.mail_stub import mailbox
from tarhab.core.database import parse_database_url
from tests.support.ports import find_free_port
from tests.support.processes import Service, wait_until

# The app gives up on a request after this long.
REQUEST_TIMEOUT_SECONDS = 15
# An allocation beyond this fails, so a request that needs more gets a 500.
WEB_WORKER_MEGABYTES = 1280


class ProxiedClient(requests.Session):
    """Sends requests as the TLS proxy forwards them."""

    def __init__(self, base_url, token=None):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False
        self.headers["X-Forwarded-Proto"] = "https"
        # Like nginx, which opens a connection to gunicorn for each request.
        self.headers["Connection"] = "close"
        self.use_token(token)

    def request(self, method, url, **options):
        options = {"timeout": REQUEST_TIMEOUT_SECONDS, **options, "allow_redirects": False}
        return super().request(method, self.base_url + url, **options)

    def use_token(self, token):
        self.token = token
        self.headers["Authorization"] = token and f"Bearer {token}"


class Deployment:
    """Its database and media directory start empty. Logs are written to `directory`."""

    def __init__(self, settings, directory):
        name = f"tarhab_deployment_{os.getpid()}_{uuid4().hex[:6]}"
        database_url = make_url(settings.database_url).set(database=name)
        self.database_url = database_url.render_as_string(hide_password=False)
        self.redis_url = f"redis://127.0.0.1:{(redis_port := find_free_port())}"
        address = f"127.0.0.1:{find_free_port()}"
        self.base_url = f"http://{address}"
        self.media_directory = directory / "media"
        self.media_directory.mkdir()
        self.environment = self._build_environment(settings)

        python = [sys.executable, "-m"]
        memory_cap = ["sh", "-c", f'ulimit -d {WEB_WORKER_MEGABYTES * 1024}; exec "$@"', "sh"]
        commands = {
            "redis": ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            "web": [*memory_cap, *python, "gunicorn", "--bind", address],
            "worker": [*python, "celery", "--app", "tarhab.worker", "worker", "--beat", "-c", "2"],
        }
        self.redis, self.web, self.worker = (
            Service(command, self.environment, directory / f"{service_name}.log")
            for service_name, command in commands.items()
        )

    def _build_environment(self, settings):
        return {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": settings.secret_key,
            "ENCRYPTION_KEY": settings.encryption_key,
            "PUBLIC_URL": "https://events.example.com",
            "MEDIA_DIRECTORY": str(self.media_directory),
            "MAIL_FROM": "tickets@example.com",
            "SMTP_HOST": settings.smtp_host,
            "SMTP_PORT": str(settings.smtp_port),
            "SMTP_SECURITY": "none",
            "PROXY_COUNT": "1",
        }

    def migrate_database(self):
        command = [sys.executable, "-m", "flask", "--app", "tarhab.wsgi", "db", "upgrade"]
        subprocess.run(command, env=self.environment, cwd=SERVER_DIRECTORY, check=True)

    def start_services(self):
        for service in (self.redis, self.web, self.worker):
            service.start()
        wait_until(lambda: self.create_client().get("/health").ok)

    def create_client(self, token=None):
        return ProxiedClient(self.base_url, token)

    def sign_in(self, email):
        """Return a client that signed in with the code emailed to `email`."""
        client = self.create_client()
        client.post("/auth/email-code", json={"email": email})
        code = re.search(r"\d{6}", mailbox.list_mails(email)[0].subject)[0]
        session = client.post("/auth/verify", json={"email": email, "code": code}).json()
        client.use_token(session["token"])
        return client

    def create_owner(self):
        client = self.sign_in(f"{uuid4().hex}@example.com")
        workspace = {"name": "Test Co", "country": "SA", "currency": "SAR", "locale": "en"}
        client.use_token(client.post("/workspaces", json=workspace).json()["token"])
        return client

    def open_transaction(self):
        return create_engine(parse_database_url(self.database_url), poolclass=NullPool).begin()

    def execute_sql(self, statement, **parameters):
        """Commit `statement` on a new connection, and return the first column of its rows."""
        with self.open_transaction() as connection:
            return connection.scalars(text(statement), parameters).all()


@contextmanager
def create_deployment(settings, directory):
    """Yield a `Deployment` that is not started. Its processes and database end with the block."""
    deployment = Deployment(settings, directory)
    create_database_if_missing(deployment.database_url)
    try:
        yield deployment
    finally:
        for service in (deployment.worker, deployment.web, deployment.redis):
            service.kill()
        drop_database(deployment.database_url)
