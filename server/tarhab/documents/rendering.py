"""The bilingual A4 page of a quotation, invoice or credit note, which the phone prints to PDF."""

from base64 import b64encode
from collections.abc import Sequence
from functools import cache, partial
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import segno
from flask import render_template
from flask_babel import force_locale
from flask_babel import gettext as _

from tarhab.core.errors import RuleError
from tarhab.core.i18n import Language
from tarhab.documents.formatting import format_amount, format_number
from tarhab.documents.lines import Line
from tarhab.documents.parties import build_buyer, build_seller
from tarhab.invoices.models import Invoice
from tarhab.media.operations import read_media
from tarhab.quotations.models import Quotation
from tarhab.workspaces.models import Workspace, get_active_workspace

_FONT_DIRECTORY = Path(__file__).parent.parent / "static" / "fonts"
_FONT_FILES = {400: "IBMPlexSansArabic-Regular.woff2", 600: "IBMPlexSansArabic-SemiBold.woff2"}


def render_quotation(quotation: Quotation) -> str:
    workspace = get_active_workspace()
    return _render_document(
        "documents/quotation.html",
        quotation,
        seller=build_seller(workspace),
        buyer=build_buyer(quotation.client),
        quotation_date=quotation.created_at.astimezone(ZoneInfo(workspace.timezone)).date(),
    )


def render_invoice(invoice: Invoice) -> str:
    if not invoice.is_shareable:
        raise RuleError("not_cleared", _("This document can be shared once ZATCA has cleared it."))
    einvoice = invoice.einvoice
    return _render_document(
        "documents/invoice.html",
        invoice,
        seller=invoice.seller,
        buyer=invoice.buyer,
        qr_code_url=_build_qr_code_url(einvoice.qr_base64) if einvoice else None,
    )


def _render_document(template: str, document: Quotation | Invoice, **context: Any) -> str:
    workspace = get_active_workspace()
    lines = document.lines
    return render_template(
        template,
        document=document,
        lines=lines,
        workspace=workspace,
        is_arabic_first=workspace.is_saudi or workspace.locale == Language.ARABIC,
        font_urls=_load_font_urls(),
        logo_url=_load_logo_url(workspace),
        exemption_texts=_list_exemption_texts(lines),
        format_amount=partial(format_amount, currency=workspace.currency),
        format_number=format_number,
        **context,
    )


def _list_exemption_texts(lines: Sequence[Line]) -> list[dict[str, str | None]]:
    """Return each line's exemption reason by language."""
    texts_by_language = []
    for language in Language:
        with force_locale(language):
            texts_by_language.append([line.exemption_text for line in lines])
    return [
        dict(zip(Language, texts, strict=True)) for texts in zip(*texts_by_language, strict=True)
    ]


def _build_qr_code_url(content: str) -> str:
    return segno.make_qr(content, error="m").svg_data_uri(border=4, light="#fff", omitsize=True)


def _load_logo_url(workspace: Workspace) -> str | None:
    return _build_data_url(*read_media(workspace.logo_id)) if workspace.logo_id else None


@cache
def _load_font_urls() -> dict[int, str]:
    return {
        weight: _build_data_url((_FONT_DIRECTORY / file_name).read_bytes(), "font/woff2")
        for weight, file_name in _FONT_FILES.items()
    }


def _build_data_url(content: bytes, content_type: str) -> str:
    """iOS cannot load a URL while it prints, so every asset is inlined."""
    return f"data:{content_type};base64,{b64encode(content).decode()}"
