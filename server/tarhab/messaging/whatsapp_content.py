"""Reads a WhatsApp template's components, and builds the parameters that fill them."""

from dataclasses import dataclass
from enum import StrEnum

from tarhab.config import get_settings
from tarhab.core.database import JsonObject
from tarhab.messaging.models import MessageContent
from tarhab.messaging.variables import (
    PLACEHOLDER_PATTERN,
    Variable,
    VariableValues,
    get_ticket_url_prefix,
    list_placeholders,
)

_STATIC_BUTTON_TYPES = ("QUICK_REPLY", "PHONE_NUMBER")


class TextComponent(StrEnum):
    HEADER = "header"
    BODY = "body"


@dataclass(frozen=True)
class Parameter:
    component: TextComponent
    # A number in a positional template, and a word in a named one.
    name: str
    variable: Variable | None

    @property
    def key(self) -> str:
        return f"{self.component}.{self.name}"


@dataclass(frozen=True)
class WhatsAppContent:
    """The template's own wording, with WhatsApp's placeholders."""

    header: str | None
    body: str
    footer: str | None
    buttons: list[str]
    # An image header shows the guest's QR code.
    has_image: bool
    parameters: list[Parameter]
    is_supported: bool


def read_content(content: MessageContent) -> WhatsAppContent:
    header, body, footer = (_find_component(content, kind) for kind in ("HEADER", "BODY", "FOOTER"))
    texts = {TextComponent.HEADER: header.get("text", ""), TextComponent.BODY: body.get("text", "")}
    return WhatsAppContent(
        header=header.get("text"),
        body=body.get("text", ""),
        footer=footer.get("text"),
        buttons=[button.get("text", "") for button in _list_buttons(content)],
        has_image=header.get("format") == "IMAGE",
        parameters=[
            Parameter(component, name, _get_variable(content, component, name))
            for component, text in texts.items()
            # Positional values are sent in numeric order, whatever their order in the text.
            for name in sorted(list_placeholders(text), key=_get_position)
        ],
        is_supported=all(map(_is_supported_component, content.provider_components)),
    )


def copy_mapped_text(content: MessageContent) -> None:
    """Set `subject` and `body` to WhatsApp's wording, with mapped parameters as variables."""
    source = read_content(content)
    content.subject = source.header and _rename_placeholders(
        content, TextComponent.HEADER, source.header
    )
    content.body = _rename_placeholders(content, TextComponent.BODY, source.body)


def build_template_payload(content: MessageContent, values: VariableValues) -> JsonObject:
    """Return the `template` object of a send request."""
    source = read_content(content)
    ticket_token = values.qr_link.removeprefix(get_ticket_url_prefix())
    components: list[JsonObject] = []
    if source.has_image:
        link = f"{get_settings().public_url}/whatsapp/qr/{ticket_token}.png"
        image = {"type": "image", "image": {"link": link}}
        components.append({"type": "header", "parameters": [image]})
    for component in TextComponent:
        parameters = [
            _build_text_parameter(parameter.name, values.get_value(parameter.variable))
            for parameter in source.parameters
            if parameter.component == component and parameter.variable
        ]
        if parameters:
            components.append({"type": component, "parameters": parameters})
    for index, button in enumerate(_list_buttons(content)):
        # WhatsApp appends the value to the button's own URL, so it is only the token.
        components += [
            {
                "type": "button",
                "sub_type": "url",
                "index": str(index),
                "parameters": [_build_text_parameter(name, ticket_token)],
            }
            for name in list_placeholders(button.get("url", ""))
        ]
    return {
        "name": content.provider_template_name,
        "language": {"code": content.provider_language},
        "components": components,
    }


def _build_text_parameter(name: str, text: str) -> JsonObject:
    parameter = {"type": "text", "text": text}
    return parameter if name.isdecimal() else {**parameter, "parameter_name": name}


def _find_component(content: MessageContent, kind: str) -> JsonObject:
    return next((item for item in content.provider_components if item["type"] == kind), {})


def _list_buttons(content: MessageContent) -> list[JsonObject]:
    buttons: list[JsonObject] = _find_component(content, "BUTTONS").get("buttons", [])
    return buttons


def _get_position(name: str) -> int:
    return int(name) if name.isdecimal() else 0


def _get_variable(content: MessageContent, component: TextComponent, name: str) -> Variable | None:
    """A parameter that is named after a variable needs no mapping."""
    variable = content.parameter_mapping.get(f"{component}.{name}", name)
    return Variable(variable) if variable in list(Variable) else None


def _rename_placeholders(content: MessageContent, component: TextComponent, text: str) -> str:
    return PLACEHOLDER_PATTERN.sub(
        lambda match: "{{" + (_get_variable(content, component, match[1]) or match[1]) + "}}", text
    )


def _is_supported_component(component: JsonObject) -> bool:
    if component["type"] == "HEADER":
        return component.get("format") in ("TEXT", "IMAGE")
    if component["type"] == "BUTTONS":
        return all(map(_is_supported_button, component["buttons"]))
    return component["type"] in ("BODY", "FOOTER")


def _is_supported_button(button: JsonObject) -> bool:
    if button["type"] != "URL":
        return button["type"] in _STATIC_BUTTON_TYPES
    prefix, *placeholders = PLACEHOLDER_PATTERN.split(button["url"])
    return not placeholders or prefix == get_ticket_url_prefix()
