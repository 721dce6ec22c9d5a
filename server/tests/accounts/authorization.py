from tests.support.matrix import ALL_ROLES, ANYONE, Operation

RECORDS = {}

OPERATIONS = {
    "POST /auth/email-code": Operation(ANYONE),
    "POST /auth/verify": Operation(ANYONE),
    "POST /auth/switch-workspace": Operation(
        ALL_ROLES, body=lambda ids: {"workspaceId": ids["workspace_id"]}
    ),
    "POST /auth/sign-out": Operation(ALL_ROLES),
    "GET /me": Operation(ALL_ROLES),
    "PATCH /me": Operation(ALL_ROLES, body=lambda ids: {"name": "Noura"}),
}
