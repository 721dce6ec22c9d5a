from tests.microsites.factories import build_microsite
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation

RECORDS = {}

OPERATIONS = {
    "GET /events/{event_id}/microsite": Operation(ALL_ROLES),
    "PUT /events/{event_id}/microsite": Operation(
        MANAGERS, body=lambda ids: build_microsite(logoId=ids["logo_id"], coverId=ids["cover_id"])
    ),
    "PATCH /events/{event_id}/microsite": Operation(
        MANAGERS, body=lambda ids: {"logoId": ids["logo_id"]}
    ),
    "GET /events/{event_id}/microsite/slug-availability": Operation(
        MANAGERS, query=lambda ids: {"slug": "gala"}
    ),
    "POST /events/{event_id}/microsite/preview-link": Operation(MANAGERS),
}
