from tests.support.api import add_member
from tests.support.matrix import ALL_ROLES, OWNERS, Operation

RECORDS = {
    "workspace_id": lambda owner, ids: owner.get("/workspace")["id"],
    "member_id": lambda owner, ids: add_member(owner, "staff").member_id,
}

OPERATIONS = {
    "GET /regions": Operation(ALL_ROLES),
    "POST /workspaces": Operation(
        ALL_ROLES,
        body=lambda ids: {"name": "New Co", "country": "AE", "currency": "AED", "locale": "ar"},
    ),
    "GET /workspace": Operation(ALL_ROLES),
    "PATCH /workspace": Operation(OWNERS, body=lambda ids: {"logoId": ids["logo_id"]}),
    "GET /members": Operation(ALL_ROLES),
}
