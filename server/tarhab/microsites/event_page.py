"""Renders the public page of an event."""

import secrets
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from flask import Response
from flask_babel import gettext as _
from flask_babel import ngettext

from tarhab.config import get_settings
from tarhab.core.errors import ApiError
from tarhab.events.models import Event
from tarhab.guests.models import MAX_NAME_LENGTH
from tarhab.media.schemas import build_media_url
from tarhab.microsites.operations import build_microsite_url
from tarhab.microsites.site import Site
from tarhab.pages.formatting import format_instant, format_price, format_schedule
from tarhab.pages.rendering import render_page
from tarhab.registration.answers import MAX_ANSWER_LENGTH
from tarhab.registration.availability import (
    SalesStatus,
    count_remaining_tickets,
    get_registration_status,
    get_sales_status,
)
from tarhab.registration.localized_text import get_localized_text
from tarhab.registration.models import TicketType
from tarhab.registration.ticket_types import calculate_ticket_price, list_public_ticket_types

# The page shows the remaining count only at or below this.
_LOW_STOCK_COUNT = 10


@dataclass(frozen=True)
class TicketOption:
    id: str
    name: str
    status: SalesStatus
    # None for a free ticket.
    price: str | None
    includes_vat: bool
    note: str | None


def render_event_page(
    site: Site, form: Mapping[str, str] | None = None, error: ApiError | None = None
) -> Response:
    """`form` and `error` are a refused submission, which the page shows again."""
    event, microsite = site.event, site.microsite
    ticket_types = list_public_ticket_types(event.id)
    logo_id = microsite.logo_id or site.workspace.logo_id
    cover_url = microsite.cover_id and build_media_url(microsite.cover_id)
    logo_url = logo_id and build_media_url(logo_id)
    default_image_url = f"{get_settings().public_url}/static/link-preview.png"
    return render_page(
        "microsites/event.html",
        error.status if error else 200,
        site=site,
        url=build_microsite_url(microsite.slug),
        logo_url=logo_url,
        cover_url=cover_url,
        link_image_url=cover_url or logo_url or default_image_url,
        schedule=format_schedule(event),
        description=get_localized_text(microsite.description),
        registration_status=get_registration_status(
            event, ticket_types, is_preview=site.is_preview
        ),
        tickets=[_build_ticket_option(event, ticket_type) for ticket_type in ticket_types],
        questions=[(field, get_localized_text(field.label)) for field in site.form_fields],
        submission_id=secrets.token_urlsafe(16),
        max_name_length=MAX_NAME_LENGTH,
        max_answer_length=MAX_ANSWER_LENGTH,
        form=form or {},
        error=error,
    )


def _build_ticket_option(event: Event, ticket_type: TicketType) -> TicketOption:
    status = get_sales_status(event, ticket_type)
    price = calculate_ticket_price(ticket_type)
    return TicketOption(
        id=str(ticket_type.id),
        name=ticket_type.name,
        status=status,
        price=format_price(price.total) if price.total else None,
        includes_vat=price.vat_total > 0,
        note=_describe_sales(event, ticket_type, status),
    )


def _describe_sales(event: Event, ticket_type: TicketType, status: SalesStatus) -> str | None:
    def format_time(instant: datetime) -> str:
        return format_instant(instant, event.timezone)

    if status == SalesStatus.SCHEDULED and ticket_type.sales_start:
        return str(_("On sale %(time)s", time=format_time(ticket_type.sales_start)))
    if status != SalesStatus.ON_SALE:
        return None
    remaining_count = count_remaining_tickets(event, ticket_type)
    if remaining_count <= _LOW_STOCK_COUNT:
        return str(ngettext("%(num)d ticket left", "%(num)d tickets left", remaining_count))
    if ticket_type.sales_end and ticket_type.sales_end < event.end_at:
        return str(_("Until %(time)s", time=format_time(ticket_type.sales_end)))
    return None
