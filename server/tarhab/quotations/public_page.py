"""Renders the page on which a client reads and answers a quotation."""

from collections.abc import Mapping
from datetime import date
from functools import partial
from zoneinfo import ZoneInfo

from babel.dates import format_date
from flask import Response
from flask_babel import get_locale

from tarhab.config import get_settings
from tarhab.core.errors import ApiError
from tarhab.documents.formatting import format_amount, format_number
from tarhab.documents.parties import build_buyer, build_seller
from tarhab.media.schemas import build_media_url
from tarhab.pages.formatting import format_price, format_schedule
from tarhab.pages.rendering import render_page
from tarhab.quotations.models import Quotation
from tarhab.quotations.schemas import MAX_NAME_LENGTH, MAX_REASON_LENGTH
from tarhab.workspaces.models import get_active_workspace


def render_quotation_page(
    quotation: Quotation, form: Mapping[str, str] | None = None, error: ApiError | None = None
) -> Response:
    """`form` and `error` are a refused answer, which the page shows again."""
    workspace = get_active_workspace()
    logo_url = workspace.logo_id and build_media_url(workspace.logo_id)
    render_branded_page = partial(
        render_page,
        status=error.status if error else 200,
        workspace=workspace,
        logo_url=logo_url,
        error=error,
    )
    if quotation.sent_at is None:
        # The edited text is not approved or sent yet, so the client sees none of it.
        return render_branded_page("quotations/being_revised.html")
    answered_at = quotation.answered_at
    return render_branded_page(
        "quotations/quotation.html",
        quotation=quotation,
        seller=build_seller(workspace),
        buyer=build_buyer(quotation.client),
        schedule=format_schedule(quotation.event),
        valid_until=_format_day(quotation.valid_until),
        answered_on=answered_at
        and _format_day(answered_at.astimezone(ZoneInfo(workspace.timezone)).date()),
        link_image_url=logo_url or f"{get_settings().public_url}/static/link-preview.png",
        format_amount=partial(format_amount, currency=workspace.currency),
        format_number=format_number,
        format_price=format_price,
        max_name_length=MAX_NAME_LENGTH,
        max_reason_length=MAX_REASON_LENGTH,
        form=form or {},
    )


def _format_day(day: date) -> str:
    return format_date(day, "d MMMM y", locale=get_locale())
