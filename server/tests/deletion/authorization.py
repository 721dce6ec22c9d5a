from tests.support.matrix import ALL_ROLES, OWNERS, Operation

RECORDS = {}

OPERATIONS = {
    "GET /me/sole-owned-workspaces": Operation(ALL_ROLES),
    "DELETE /me": Operation(ALL_ROLES),
    "DELETE /workspaces/{workspace_id}": Operation(OWNERS),
}
