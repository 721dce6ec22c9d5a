import pytest
from sqlalchemy import event

from tarhab.contacts.models import Contact
from tests.contacts.factories import build_contact
from tests.support.outages import cut_own_connection


@pytest.fixture
def response_to_cut_write(app, owner, monkeypatch):
    """The response to a write whose connection is cut after its INSERT."""

    def cut_connection(*_arguments):
        cut_own_connection()

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    event.listen(Contact, "after_insert", cut_connection)
    response = owner.send("POST", "/contacts", build_contact(), headers={"Idempotency-Key": "1"})
    event.remove(Contact, "after_insert", cut_connection)
    return response


def test_a_cut_connection_gets_503(response_to_cut_write):
    assert response_to_cut_write.status_code == 503


@pytest.mark.usefixtures("response_to_cut_write")
def test_the_repeated_write_is_stored_once(owner):
    owner.post("/contacts", build_contact(), headers={"Idempotency-Key": "1"})

    assert len(owner.get("/contacts")["items"]) == 1
