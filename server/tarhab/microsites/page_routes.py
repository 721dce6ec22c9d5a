from flask import redirect, request, url_for
from werkzeug import Response

from tarhab.config import get_settings
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.i18n import get_language
from tarhab.core.rate_limits import limiter
from tarhab.microsites.event_page import render_event_page
from tarhab.microsites.public_registration import register_guest
from tarhab.microsites.site import open_preview_site, open_published_site
from tarhab.pages.rendering import create_page_blueprint, render_page, use_page_language

blueprint = create_page_blueprint("microsite_pages", __name__)


@blueprint.get("/e/<slug>")
def show_event_page(slug: str) -> Response:
    site = open_published_site(slug.lower())
    with use_page_language(site.microsite.language):
        return render_event_page(site)


@blueprint.post("/e/<slug>")
@limiter.limit(lambda: f"{get_settings().registrations_per_minute}/minute")
def submit_registration(slug: str) -> Response:
    site = open_published_site(slug.lower())
    form = request.form.to_dict()
    with use_page_language(site.microsite.language):
        try:
            guest = register_guest(site, form)
        except (InvalidInputError, RuleError) as error:
            return render_event_page(site, form, error)
        if guest is None:
            return redirect(url_for(".show_resend_notice", slug=slug, lang=get_language()), 303)
    return redirect(url_for("ticket_pages.show_ticket", token=guest.ticket_token), 303)


@blueprint.get("/e/<slug>/already-registered")
def show_resend_notice(slug: str) -> Response:
    site = open_published_site(slug.lower())
    with use_page_language(site.microsite.language):
        return render_page("microsites/already_registered.html", site=site)


@blueprint.get("/preview/<token>")
def show_preview(token: str) -> Response:
    site = open_preview_site(token)
    with use_page_language(site.microsite.language):
        return render_event_page(site)
