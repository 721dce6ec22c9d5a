"""The zip archive that the owner of a deleted workspace gets by email."""

import json
import logging
import mimetypes
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import ColumnElement, Table, select

from tarhab.adapters.media_storage import open_media_storage
from tarhab.adapters.smtp import Email
from tarhab.config import get_settings
from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.core.csv_export import CsvCell, encode_csv
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError
from tarhab.core.records import get_record
from tarhab.core.tenancy import across_workspaces
from tarhab.deletion.models import WorkspaceExport
from tarhab.deletion.tables import EXPORTED_TABLES
from tarhab.einvoicing.models import EInvoiceDocument
from tarhab.invoices.models import Invoice
from tarhab.mail.jobs import queue_email, register_composer
from tarhab.mail.rendering import render_email
from tarhab.media.models import Media
from tarhab.media.operations import get_media_path
from tarhab.workspaces.iteration import process_workspaces
from tarhab.workspaces.models import get_active_workspace

_EMAIL_KIND = "workspace_export"
_INTERNAL_COLUMNS = ("workspace_id", "user_id", "former_user_id", "search_text", "revision")
_ROWS_PER_FETCH = 2000
_IS_PENDING = WorkspaceExport.ready_at.is_(None)

logger = logging.getLogger(__name__)


@schedule_job(timedelta(minutes=5))
def build_pending_exports() -> None:
    process_workspaces(select(WorkspaceExport.workspace_id).where(_IS_PENDING), _build_export)


def find_export_path(token: str) -> Path:
    statement = select(WorkspaceExport).where(
        WorkspaceExport.token == token, WorkspaceExport.ready_at.is_not(None)
    )
    export = db.session.scalar(across_workspaces(statement))
    if export is None:
        raise NotFoundError()
    return open_media_storage(export.workspace_id).get_path(export.id)


def _build_export() -> None:
    claim = select(WorkspaceExport).where(_IS_PENDING).with_for_update(skip_locked=True)
    export = db.session.scalar(claim)
    if export is None:
        return
    path = open_media_storage(export.workspace_id).prepare_path(export.id)
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        workspaces = db.metadata.tables["workspaces"]
        _write_table(archive, workspaces, workspaces.c.id == export.workspace_id)
        for name in EXPORTED_TABLES:
            table = db.metadata.tables[name]
            _write_table(archive, table, table.c.workspace_id == export.workspace_id)
        _write_images(archive)
        _write_einvoices(archive)
    export.ready_at = get_now()
    queue_email(_EMAIL_KIND, export.id)


def _write_table(archive: ZipFile, table: Table, condition: ColumnElement[bool]) -> None:
    with archive.open(f"{table.name}.csv", "w", force_zip64=True) as target:
        target.writelines(encode_csv(_iterate_rows(table, condition)))


def _iterate_rows(table: Table, condition: ColumnElement[bool]) -> Iterator[list[CsvCell]]:
    columns = [
        column
        for column in table.c
        if column.name not in _INTERNAL_COLUMNS and not column.name.endswith("token")
    ]
    yield [column.name for column in columns]
    statement = select(*columns).where(condition).order_by(table.c.created_at)
    for row in db.session.execute(statement.execution_options(yield_per=_ROWS_PER_FETCH)):
        yield [_convert_to_cell(value) for value in row]


def _convert_to_cell(value: Any) -> CsvCell:
    if value is None or isinstance(value, int | Decimal):
        return value
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False)
    return str(value)


def _write_images(archive: ZipFile) -> None:
    for media in db.session.scalars(select(Media)):
        name = f"{media.purpose}s/{media.id}{mimetypes.guess_extension(media.content_type)}"
        try:
            archive.write(get_media_path(media), name, ZIP_STORED)
        except FileNotFoundError:
            logger.error("The export omits media %s, whose file is missing.", media.id)


def _write_einvoices(archive: ZipFile) -> None:
    statement = select(Invoice.xml_file_name, EInvoiceDocument).join(
        EInvoiceDocument, EInvoiceDocument.id == Invoice.einvoice_uuid
    )
    rows = db.session.execute(statement.execution_options(yield_per=_ROWS_PER_FETCH))
    for file_name, document in rows:
        archive.writestr(f"e-invoices/{file_name}", document.legal_xml)


@register_composer(_EMAIL_KIND)
def _compose_export_email(export_id: UUID) -> Email:
    export = get_record(WorkspaceExport, export_id)
    workspace_name = get_active_workspace().name
    with force_locale(export.language):
        return render_email(
            "deletion/export",
            export.email,
            _("Your export of %(workspace)s is ready", workspace=workspace_name),
            workspace=workspace_name,
            url=f"{get_settings().public_url}/exports/{export.token}",
        )
