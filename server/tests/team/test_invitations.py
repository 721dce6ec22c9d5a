import pytest

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.support.api import Api, create_user
from tests.support.concurrency import run_concurrently

EMAIL = "reem@example.com"


@pytest.fixture
def invitation(owner):
    return owner.post("/invitations", {"email": EMAIL, "role": "manager"})


@pytest.fixture
def invitee(app):
    return create_user(app, EMAIL)


def accept_invitation(invitee, invitation):
    return invitee.send("POST", f"/me/invitations/{invitation['id']}/accept")


def test_an_invitation_is_emailed(app, invitation, mailbox):
    run_job(app, send_queued_emails)

    assert [mail.subject for mail in mailbox.list_mails(EMAIL)] == ["Join Test Co on Tarhab"]


def test_resending_emails_it_again(app, owner, invitation, mailbox):
    owner.post(f"/invitations/{invitation['id']}/resend")
    run_job(app, send_queued_emails)

    assert len(mailbox.list_mails(EMAIL)) == 2


def test_an_invitation_appears_after_sign_in(invitation, invitee):
    [received] = invitee.get("/me/invitations")["items"]

    assert (received["workspaceName"], received["role"]) == ("Test Co", "manager")


def test_an_invitation_gives_no_access_until_it_is_accepted(invitation, invitee):
    assert invitee.get("/me")["memberships"] == []


def test_accepting_gives_the_invited_role(app, invitation, invitee):
    token = accept_invitation(invitee, invitation).json["token"]

    assert Api(app, token).get("/me")["member"]["role"] == "manager"


def test_concurrent_acceptances_make_one_member(owner, invitation, invitee):
    run_concurrently([lambda: accept_invitation(invitee, invitation)] * 4)

    assert len(owner.get("/team")["members"]) == 2


def test_an_acceptance_can_be_repeated_after_a_lost_response(invitation, invitee):
    accept_invitation(invitee, invitation)

    assert accept_invitation(invitee, invitation).status_code == 200


def test_a_removed_member_cannot_accept_again(app, owner, invitation, invitee):
    member = Api(app, accept_invitation(invitee, invitation).json["token"])
    owner.delete(f"/members/{member.member_id}")

    assert accept_invitation(invitee, invitation).status_code == 404


def test_a_revoked_invitation_cannot_be_accepted(owner, invitation, invitee):
    owner.delete(f"/invitations/{invitation['id']}")

    assert accept_invitation(invitee, invitation).status_code == 404


def test_a_declined_invitation_is_no_longer_open(owner, invitation, invitee):
    invitee.post(f"/me/invitations/{invitation['id']}/decline")

    assert owner.get("/team")["invitations"] == []


def test_a_member_cannot_be_invited(owner, staff):
    body = {"email": staff.get("/me")["email"], "role": "owner"}

    assert owner.send("POST", "/invitations", body).json["code"] == "already_member"


def test_an_address_is_invited_once(owner, invitation):
    response = owner.send("POST", "/invitations", {"email": EMAIL, "role": "staff"})

    assert response.json["code"] == "already_invited"


def test_invitation_emails_are_limited_to_100_an_hour(owner, invitation):
    path = f"/invitations/{invitation['id']}/resend"

    statuses = [owner.send("POST", path).status_code for _ in range(100)]

    assert statuses == [200] * 99 + [429]


def test_a_member_of_another_workspace_can_be_invited(owner, other_owner):
    owner.post("/invitations", {"email": other_owner.get("/me")["email"], "role": "staff"})

    assert len(other_owner.get("/me/invitations")["items"]) == 1


def test_an_invitation_to_a_deleted_workspace_cannot_be_accepted(owner, other_owner):
    body = {"email": other_owner.get("/me")["email"], "role": "staff"}
    invitation = owner.post("/invitations", body)
    owner.delete(f"/workspaces/{owner.get('/workspace')['id']}")

    response = other_owner.send("POST", f"/me/invitations/{invitation['id']}/accept")

    assert response.status_code == 404
