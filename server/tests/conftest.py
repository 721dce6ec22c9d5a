import os
from dataclasses import replace
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import make_url, text

from dev.database import create_database_if_missing, drop_database
from dev.settings import DATABASE_URL, build_dev_settings
from dev.stubs import mail_stub
from dev.stubs.server import run_stubs
from tarhab.app import create_app
from tarhab.core.database import db
from tarhab.core.rate_limits import limiter
from tests.events.factories import create_event
from tests.support.api import Api, add_member, create_owner
from tests.support.ports import find_free_port


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Settings for one test process, with its own database, media directory and stubs."""
    name = f"tarhab_test_{os.getpid()}_{uuid4().hex[:6]}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    stub_port, smtp_port = find_free_port(), find_free_port()
    create_database_if_missing(database_url)
    with run_stubs(stub_port, smtp_port):
        yield replace(
            build_dev_settings(database_url, stub_port, smtp_port),
            broker_url="memory://",
            public_url="https://tarhab.example",
            media_directory=tmp_path_factory.mktemp("media"),
        )
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The app on an empty database. Tests commit for real, so the rows are deleted afterwards."""
    yield migrated_app
    with migrated_app.app_context(), db.engine.begin() as connection:
        tables = reversed(db.metadata.sorted_tables)
        connection.execute(text("UPDATE workspaces SET deleted_at = now()"))
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        limiter.reset()
    mail_stub.mailbox.mails.clear()


@pytest.fixture
def override_settings(app, monkeypatch):
    """Change settings for one test: `override_settings(smtp_port=1)`."""

    def apply_changes(**changes):
        monkeypatch.setitem(app.config, "SETTINGS", replace(app.config["SETTINGS"], **changes))

    return apply_changes


@pytest.fixture
def mailbox(app):
    return mail_stub.mailbox


@pytest.fixture
def anonymous(app):
    return Api(app)


@pytest.fixture
def owner(app):
    """The only member of a Saudi workspace with complete legal details."""
    return create_owner(app)


@pytest.fixture
def manager(owner):
    return add_member(owner, "manager")


@pytest.fixture
def staff(owner):
    return add_member(owner, "staff")


@pytest.fixture
def other_owner(app):
    """The owner of a second workspace."""
    return create_owner(app, name="Other Co")


@pytest.fixture
def event_id(owner):
    return create_event(owner)["id"]
