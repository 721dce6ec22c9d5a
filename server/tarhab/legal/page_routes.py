from flask import Response

from tarhab.config import get_settings
from tarhab.core.i18n import get_language
from tarhab.pages.rendering import create_page_blueprint, render_page, use_page_language

blueprint = create_page_blueprint("legal_pages", __name__)


@blueprint.get("/privacy")
def show_privacy_policy() -> Response:
    settings = get_settings()
    with use_page_language(get_language()):
        return render_page(
            "legal/privacy.html", contact=settings.privacy_email or settings.mail_from
        )
