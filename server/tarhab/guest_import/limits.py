from flask_babel import gettext as _

from tarhab.core.errors import ApiError

MAX_FILE_MEGABYTES = 20
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 200
MAX_SHEET_COUNT = 50
# Empty cells count too: a few bytes of a workbook can describe millions of them.
MAX_CELL_COUNT = 5_000_000
# The header may follow this many rows of titles and notes.
HEADER_SEARCH_ROW_COUNT = 30


class UnreadableFileError(ApiError):
    """The upload as a whole is not a guest list; `message` names the cause."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message, {"file": message})


class OversizedFileError(UnreadableFileError):
    def __init__(self) -> None:
        message = _(
            "This file holds too much to import. The limit is 100,000 rows of up to 200 columns."
            " Remove unused columns and sheets, or split the list."
        )
        super().__init__("too_large", message)
