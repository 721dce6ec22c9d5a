"""Text that organizers write in Arabic, English or both, stored as `{"ar": ..., "en": ...}`."""

from tarhab.core.database import JsonObject
from tarhab.core.i18n import get_language


def get_localized_text(texts: JsonObject) -> str:
    """Return the text in the current language, or in the other one when it is blank."""
    return texts.get(get_language()) or next(filter(None, texts.values()), "")
