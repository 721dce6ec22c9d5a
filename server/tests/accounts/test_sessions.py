from datetime import timedelta

from sqlalchemy import update

from tarhab.core.clock import get_now
from tarhab.workspaces.models import Member, Role
from tests.support.api import Api, create_user


def test_signing_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert owner.send("GET", "/me").json["code"] == "unauthorized"


def test_an_altered_token_is_refused(app, owner):
    header, claims, _signature = owner.token.split(".")

    assert Api(app, f"{header}.{claims}.AAAA").send("GET", "/me").status_code == 401


def test_a_session_expires_30_days_after_its_last_use(owner, time_machine):
    time_machine.move_to(get_now() + timedelta(days=30, minutes=1))

    assert owner.send("GET", "/me").status_code == 401


def test_use_extends_a_session(owner, time_machine):
    time_machine.move_to(get_now() + timedelta(days=20))
    owner.get("/me")
    time_machine.move_to(get_now() + timedelta(days=20))

    assert owner.send("GET", "/me").status_code == 200


def test_a_token_without_a_workspace_cannot_read_records(app):
    assert create_user(app).send("GET", "/events").json["code"] == "workspace_required"


def test_a_demotion_applies_to_the_next_request(owner, manager):
    with owner.open_session() as session:
        session.execute(update(Member).filter_by(role=Role.MANAGER).values(role=Role.STAFF))

    assert manager.send("POST", "/events", {}).status_code == 403


def test_switching_workspace_gives_a_token_for_it(app, owner):
    body = {"name": "Second Co", "country": "AE", "currency": "AED", "locale": "en"}
    workspace_id = owner.post("/workspaces", body)["workspace"]["id"]

    token = owner.post("/auth/switch-workspace", {"workspaceId": workspace_id})["token"]

    assert Api(app, token).get("/workspace")["name"] == "Second Co"


def test_a_new_name_becomes_the_display_name(owner):
    assert owner.patch("/me", {"name": "نورة"})["member"]["displayName"] == "نورة"
