from io import BytesIO
from pathlib import Path

from openpyxl import Workbook

FILES_DIRECTORY = Path(__file__).parent / "files"


def build_upload(content, **options):
    data = content.encode() if isinstance(content, str) else content
    return {"file": (BytesIO(data), "guests.csv"), **options}


def build_workbook(**sheets):
    """Return an .xlsx file with one sheet of rows per keyword."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def send_import(api, event_id, content, *, dry_run=False, **options):
    path = f"/events/{event_id}/guests/import?dryRun={str(dry_run).lower()}"
    return api.send("POST", path, data=build_upload(content, **options))


def import_guests(api, event_id, content, **options):
    response = send_import(api, event_id, content, **options)
    assert response.status_code == 200, response.text
    return response.json


def preview_import(api, event_id, content, **options):
    return import_guests(api, event_id, content, dry_run=True, **options)
