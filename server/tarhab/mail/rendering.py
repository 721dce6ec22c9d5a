from typing import Any

from flask import render_template

from tarhab.adapters.smtp import Email
from tarhab.core.i18n import get_language


def render_email(template: str, to: str, subject: str, **context: Any) -> Email:
    """Render `<template>.txt` and `<template>.html` in the current language.

    Add images or attachments to the result with `dataclasses.replace`.
    """
    context.update(subject=subject, language=get_language())
    return Email(
        to=to,
        subject=subject,
        text=render_template(f"{template}.txt", **context),
        html=render_template(f"{template}.html", **context),
    )
