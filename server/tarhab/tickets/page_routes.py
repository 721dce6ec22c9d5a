from collections.abc import Mapping
from typing import Any

from flask import Response, redirect, request, url_for
from werkzeug import Response as BaseResponse

from tarhab.core.database import db
from tarhab.core.errors import ApiError, InvalidInputError, NotFoundError, RuleError
from tarhab.guests.models import MAX_NAME_LENGTH, RsvpStatus
from tarhab.media.schemas import build_media_url
from tarhab.pages.rendering import create_page_blueprint, render_page, use_page_language
from tarhab.registration.answers import MAX_ANSWER_LENGTH
from tarhab.registration.form_fields import list_form_fields
from tarhab.registration.localized_text import get_localized_text
from tarhab.tickets.calendar_file import CALENDAR_FILENAME, build_calendar_file
from tarhab.tickets.operations import cancel_ticket, open_ticket, opt_in_guest, opt_out_guest
from tarhab.tickets.rsvp import answer_invitation, build_saved_form
from tarhab.tickets.ticket import Ticket, render_qr_png

blueprint = create_page_blueprint("ticket_pages", __name__)


@blueprint.get("/t/<token>")
def show_ticket(token: str) -> Response:
    ticket = open_ticket(token)
    if ticket.is_answerable and ticket.guest.rsvp_status != RsvpStatus.ACCEPTED:
        return _render_invitation(ticket, build_saved_form(ticket))
    return _render_ticket_page("ticket", ticket)


@blueprint.get("/t/<token>/rsvp")
def show_rsvp(token: str) -> BaseResponse:
    ticket = open_ticket(token)
    if not ticket.is_answerable:
        return _redirect_to_ticket(token)
    return _render_invitation(ticket, build_saved_form(ticket))


@blueprint.post("/t/<token>/rsvp")
def submit_rsvp(token: str) -> BaseResponse:
    ticket = open_ticket(token)
    form = request.form.to_dict()
    try:
        # The savepoint undoes a partly seated party before the page is rendered again.
        with use_page_language(ticket.language), db.session.begin_nested():
            answer_invitation(ticket, form)
    except (InvalidInputError, RuleError) as error:
        if not ticket.is_answerable:
            raise
        return _render_invitation(ticket, form, error)
    return _redirect_to_ticket(token)


@blueprint.get("/t/<token>/qr.png")
def get_qr_image(token: str) -> Response:
    ticket = open_ticket(token)
    if not ticket.is_valid:
        raise NotFoundError()
    return Response(render_qr_png(ticket.guest), mimetype="image/png")


@blueprint.get(f"/t/<token>/{CALENDAR_FILENAME}")
def get_calendar_file(token: str) -> Response:
    ticket = open_ticket(token)
    with use_page_language(ticket.language):
        response = Response(build_calendar_file(ticket), mimetype="text/calendar")
    response.headers.set("Content-Disposition", "attachment", filename=CALENDAR_FILENAME)
    return response


@blueprint.get("/t/<token>/cancel")
def show_cancellation(token: str) -> BaseResponse:
    ticket = open_ticket(token)
    if not ticket.is_cancellable:
        return _redirect_to_ticket(token)
    return _render_ticket_page("cancel", ticket)


@blueprint.post("/t/<token>/cancel")
def submit_cancellation(token: str) -> BaseResponse:
    ticket = open_ticket(token)
    with use_page_language(ticket.language):
        cancel_ticket(ticket)
    return _redirect_to_ticket(token)


@blueprint.get("/t/<token>/opt-out")
def show_message_settings(token: str) -> Response:
    """Changes nothing, because mail scanners follow links."""
    return _render_ticket_page("messages", open_ticket(token))


@blueprint.post("/t/<token>/opt-out")
def submit_opt_out(token: str) -> Response:
    """Also the target of one-click unsubscribe (RFC 8058), which forbids a redirect."""
    ticket = open_ticket(token)
    opt_out_guest(ticket.guest)
    return _render_ticket_page("messages", ticket)


@blueprint.post("/t/<token>/opt-in")
def submit_opt_in(token: str) -> BaseResponse:
    opt_in_guest(open_ticket(token).guest)
    return _redirect_to_ticket(token)


def _render_invitation(
    ticket: Ticket, form: Mapping[str, str | bool], error: ApiError | None = None
) -> Response:
    with use_page_language(ticket.language):
        fields = list_form_fields(ticket.event.id)
        questions = [(field, get_localized_text(field.label)) for field in fields]
    return _render_ticket_page(
        "invitation",
        ticket,
        error.status if error else 200,
        questions=questions,
        max_name_length=MAX_NAME_LENGTH,
        max_answer_length=MAX_ANSWER_LENGTH,
        form=form,
        error=error,
    )


def _render_ticket_page(name: str, ticket: Ticket, status: int = 200, **context: Any) -> Response:
    logo_id = (ticket.microsite and ticket.microsite.logo_id) or ticket.workspace.logo_id
    with use_page_language(ticket.language):
        return render_page(
            f"tickets/{name}.html",
            status,
            ticket=ticket,
            token=ticket.guest.ticket_token,
            logo_url=logo_id and build_media_url(logo_id),
            **context,
        )


def _redirect_to_ticket(token: str) -> BaseResponse:
    return redirect(url_for(".show_ticket", token=token, lang=request.args.get("lang")), 303)
