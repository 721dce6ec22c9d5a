_ASCII_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫", "01234567890123456789.")


def convert_to_ascii_digits(text: str) -> str:
    """Replace Arabic-Indic and Persian digits and the Arabic decimal separator."""
    return text.translate(_ASCII_DIGITS)
