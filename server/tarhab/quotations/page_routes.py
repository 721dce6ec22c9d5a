from flask import redirect, request, url_for
from werkzeug import Response

from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.i18n import Language, get_language
from tarhab.pages.rendering import create_page_blueprint, use_page_language
from tarhab.quotations.client_answers import open_quotation, record_answer
from tarhab.quotations.public_page import render_quotation_page
from tarhab.workspaces.models import get_active_workspace

blueprint = create_page_blueprint("quotation_pages", __name__)


@blueprint.get("/q/<token>")
def show_quotation(token: str) -> Response:
    quotation = open_quotation(token)
    with use_page_language(_get_default_language()):
        return render_quotation_page(quotation)


@blueprint.post("/q/<token>")
def submit_answer(token: str) -> Response:
    # Read the body first, so that a slow upload does not hold the row lock.
    form = request.form.to_dict()
    quotation = open_quotation(token, should_lock=True)
    with use_page_language(_get_default_language()):
        try:
            record_answer(quotation, form)
        except (InvalidInputError, RuleError) as error:
            return render_quotation_page(quotation, form, error)
        return redirect(url_for(".show_quotation", token=token, lang=get_language()), 303)


def _get_default_language() -> Language:
    """Return the browser's language if it is supported, or else the workspace's."""
    fallback = get_active_workspace().locale
    return Language(request.accept_languages.best_match(list(Language), default=fallback))
