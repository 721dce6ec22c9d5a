from tests.support.api import add_member, create_owner
from tests.support.matrix import ALL_ROLES, OWNERS, Operation

INVITATION = {"email": "new@example.com", "role": "staff"}


def create_received_invitation(owner, ids):
    body = {"email": owner.get("/me")["email"], "role": "staff"}
    return create_owner(owner.app).post("/invitations", body)["id"]


RECORDS = {
    "invitation_id": lambda owner, ids: owner.post("/invitations", INVITATION)["id"],
    "received_invitation_id": create_received_invitation,
    "successor_id": lambda owner, ids: add_member(owner, "manager").member_id,
}

RECEIVED = {"invitation_id": "received_invitation_id"}

OPERATIONS = {
    "GET /team": Operation(OWNERS),
    "PATCH /members/{member_id}": Operation(OWNERS, body=lambda ids: {"role": "manager"}),
    "DELETE /members/{member_id}": Operation(
        OWNERS, query=lambda ids: {"reassignTo": ids["successor_id"]}
    ),
    "POST /workspace/leave": Operation(ALL_ROLES),
    "POST /workspaces/{workspace_id}/transfer-ownership": Operation(
        OWNERS, body=lambda ids: {"memberId": ids["successor_id"]}
    ),
    "POST /invitations": Operation(OWNERS, body=lambda ids: INVITATION),
    "POST /invitations/{invitation_id}/resend": Operation(OWNERS),
    "DELETE /invitations/{invitation_id}": Operation(OWNERS),
    "GET /me/invitations": Operation(ALL_ROLES),
    "POST /me/invitations/{invitation_id}/accept": Operation(ALL_ROLES, path_ids=RECEIVED),
    "POST /me/invitations/{invitation_id}/decline": Operation(ALL_ROLES, path_ids=RECEIVED),
}
