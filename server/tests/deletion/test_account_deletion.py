import re

import pytest

from tests.deletion.inspection import read_all_rows
from tests.quotations.factories import create_quotation
from tests.support.api import Api, add_member


def test_the_last_owner_must_first_release_the_workspace(owner):
    assert owner.send("DELETE", "/me").json["code"] == "last_owner"


def test_a_sole_owned_workspace_is_listed_with_its_other_members(owner, staff):
    [workspace] = owner.get("/me/sole-owned-workspaces")["items"]

    assert [member["id"] for member in workspace["otherMembers"]] == [staff.member_id]


def test_one_of_two_owners_can_delete_their_account(owner):
    add_member(owner, "owner")

    assert owner.send("DELETE", "/me").status_code == 204


def test_the_last_owner_can_delete_their_account_after_the_workspace(app, owner):
    token = owner.delete(f"/workspaces/{owner.get('/workspace')['id']}")["token"]

    assert Api(app, token).send("DELETE", "/me").status_code == 204


def test_deletion_ends_the_session(staff):
    staff.delete("/me")

    assert staff.send("GET", "/me").status_code == 401


def test_no_table_keeps_the_name_or_email(app, staff, other_owner):
    email = staff.patch("/me", {"name": "Omar Saleh"})["email"]
    other_owner.post("/invitations", {"email": email, "role": "staff"})

    staff.delete("/me")

    assert re.findall(f"Omar Saleh|{email}", repr(read_all_rows(app))) == []


def test_no_stored_response_keeps_an_invited_address(app, staff, other_owner):
    email = staff.get("/me")["email"]
    body = {"email": email, "role": "staff"}
    other_owner.post("/invitations", body, headers={"Idempotency-Key": "invite"})

    staff.delete("/me")

    assert email not in repr(read_all_rows(app))


def test_no_stored_response_keeps_the_name_of_an_approver(app, owner, manager):
    manager.patch("/me", {"name": "عمر صالح"})
    path = f"/quotations/{create_quotation(owner)['id']}"
    owner.post(f"{path}/submit")
    manager.post(f"{path}/approve")
    owner.post(f"{path}/send", headers={"Idempotency-Key": "send"})

    manager.delete("/me")

    assert read_all_rows(app)["stored_responses"] == []


def test_an_earlier_membership_is_anonymized_too(app, staff):
    staff.patch("/me", {"name": "Omar Saleh"})
    token = staff.post("/workspace/leave")["token"]

    Api(app, token).delete("/me")

    assert "Omar Saleh" not in repr(read_all_rows(app))


class TestPublicPage:
    @pytest.fixture(autouse=True)
    def keep_fixtures(self, anonymous, mailbox):
        self.anonymous = anonymous
        self.mailbox = mailbox

    def submit_form(self, step, **form):
        return self.anonymous.send("POST", f"/account/delete{step}", data=form)

    def verify_email(self, email):
        self.submit_form("", email=email)
        code = re.search(r"\d{6}", self.mailbox.list_mails(email)[0].subject)[0]
        page = self.submit_form("/verify", email=email, code=code).text
        return re.search(r'name="proof" value="([^"]+)"', page)[1]

    def test_the_emailed_code_and_typed_email_delete_the_account(self, staff):
        email = staff.get("/me")["email"]

        self.submit_form("/confirm", proof=self.verify_email(email), confirmation=email)

        assert staff.send("GET", "/me").status_code == 401

    def test_a_wrong_code_shows_the_form_again(self, staff):
        email = staff.get("/me")["email"]
        self.submit_form("", email=email)

        page = self.submit_form("/verify", email=email, code="wrong").text

        assert "That code isn’t right" in page
        assert 'name="proof"' not in page

    def test_a_wrong_confirmation_deletes_nothing(self, staff):
        proof = self.verify_email(staff.get("/me")["email"])

        self.submit_form("/confirm", proof=proof, confirmation="someone@example.com")

        assert staff.send("GET", "/me").status_code == 200

    def test_an_invented_proof_is_refused(self, staff):
        profile = staff.get("/me")

        response = self.submit_form("/confirm", proof=profile["id"], confirmation=profile["email"])

        assert response.status_code == 403

    def test_the_last_owner_can_transfer_the_workspace(self, owner, staff):
        self.submit_form(
            "/confirm",
            proof=self.verify_email(owner.get("/me")["email"]),
            workspace=owner.get("/workspace")["id"],
            successor=staff.member_id,
        )

        assert staff.get("/me")["member"]["role"] == "owner"

    def test_the_last_owner_can_delete_the_workspace(self, owner):
        self.submit_form(
            "/confirm",
            proof=self.verify_email(owner.get("/me")["email"]),
            workspace=owner.get("/workspace")["id"],
            confirmation="Test Co",
        )

        assert owner.send("GET", "/workspace").json["code"] == "membership_revoked"
