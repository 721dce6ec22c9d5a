from uuid import UUID

import pytest
from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.exc import IntegrityError, StatementError

from tarhab.contacts.models import Contact
from tarhab.core.database import Base, db
from tarhab.core.tenancy import TenancyError, WorkspaceScoped, activate_workspace
from tarhab.events.models import Event
from tarhab.workspaces.models import Workspace
from tests.contacts.factories import create_contact
from tests.events.factories import create_event


@pytest.fixture
def foreign_contact(other_owner):
    return create_contact(other_owner)


@pytest.mark.parametrize(
    "statement",
    [
        select(Contact),
        select(Contact.name),
        select(func.count()).select_from(Contact),
        select(exists(select(Contact.id))),
        select(select(Contact).subquery().c.name),
    ],
)
def test_a_select_sees_no_row_of_another_workspace(owner, foreign_contact, statement):
    with owner.open_session() as session:
        assert not session.scalar(statement)


@pytest.mark.parametrize("statement", [update(Contact).values(name="Changed"), delete(Contact)])
def test_a_write_changes_no_row_of_another_workspace(owner, foreign_contact, statement):
    with owner.open_session() as session:
        assert session.execute(statement).rowcount == 0


def test_a_select_fails_when_no_workspace_is_active(app):
    with app.app_context(), pytest.raises((TenancyError, StatementError), match="No workspace"):
        db.session.scalars(select(Contact)).all()


def test_a_session_refuses_a_second_workspace(owner, other_owner):
    other_id = UUID(other_owner.get("/workspace")["id"])

    with owner.open_session() as session, pytest.raises(TenancyError):
        activate_workspace(session.get(Workspace, other_id))


def test_the_database_refuses_a_reference_to_another_workspace(owner, foreign_contact):
    create_event(owner)

    with pytest.raises(IntegrityError), owner.open_session() as session:
        session.execute(update(Event).values(client_id=foreign_contact["id"]))


def test_every_model_with_a_workspace_id_is_filtered(app):
    models = [mapper.class_ for mapper in Base.registry.mappers]

    assert [
        model
        for model in models
        if hasattr(model, "workspace_id") and not issubclass(model, WorkspaceScoped)
    ] == []
