"""Form fields whose errors say what to change."""

from collections.abc import Callable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

import wtforms
from flask_babel import gettext as _
from flask_babel import lazy_gettext
from wtforms import widgets
from wtforms.validators import DataRequired, InputRequired, Length, Optional, Regexp

from samplecase.admin.forms.numbers import format_number_input
from samplecase.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from samplecase.schemas import COLOR_PATTERN, EMAIL_PATTERN, UNSTORABLE_CHARACTERS

REQUIRED_MESSAGE = lazy_gettext("Fill in this field.")
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2999, 12, 31)


def clean_form_text(text: str | None) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text or "").replace("\r\n", "\n").strip()


def build_choices(labels_by_value: Mapping[Any, str]) -> list[wtforms.SelectChoice]:
    return [wtforms.SelectChoice(str(value), label) for value, label in labels_by_value.items()]


def add_error(field: wtforms.Field, message: str) -> None:
    """Shows a service's refusal at field."""
    field.errors = [*field.errors, message]


class TextField(wtforms.StringField):
    data: str

    def __init__(
        self,
        label: str | None = None,
        validators: Sequence[Any] = (),
        *,
        required: bool = False,
        max_length: int = MAX_NAME_LENGTH,
        **options: Any,
    ) -> None:
        length_message = _("Use at most %(count)d characters.", count=max_length)
        presence = DataRequired(REQUIRED_MESSAGE) if required else Optional()
        all_validators = [presence, Length(max=max_length, message=length_message), *validators]
        super().__init__(label, all_validators, filters=[clean_form_text], **options)


class MultilineField(TextField):
    widget = widgets.TextArea()


class EmailField(TextField):
    widget = widgets.EmailInput()

    def __init__(self, label: str, **options: Any) -> None:
        message = _("Enter an email address, such as name@example.com.")
        validators = [Regexp(EMAIL_PATTERN, message=message)]
        super().__init__(label, validators, required=True, max_length=MAX_EMAIL_LENGTH, **options)


class ColorField(TextField):
    def __init__(self, label: str | None = None, **options: Any) -> None:
        validators = [Regexp(COLOR_PATTERN, message=_("Enter a color such as #0F766E."))]
        super().__init__(label, validators, required=True, **options)


class NumberField(wtforms.Field):
    """A required decimal, which parse_text reads."""

    data: Decimal
    widget = widgets.TextInput()

    def __init__(self, label: str, *, parse_text: Callable[[str], Decimal], **options: Any) -> None:
        validators = [InputRequired(REQUIRED_MESSAGE)]
        super().__init__(label, validators, render_kw={"inputmode": "decimal"}, **options)
        self.parse_text = parse_text

    def process_formdata(self, valuelist: list[str]) -> None:
        if valuelist:
            self.data = self.parse_text(valuelist[0])

    def _value(self) -> str:
        return self.raw_data[0] if self.raw_data else format_number_input(self.data)


class DateField(wtforms.DateField):
    def __init__(self, label: str, *, required: bool = False, **options: Any) -> None:
        presence = InputRequired(REQUIRED_MESSAGE) if required else Optional()
        super().__init__(label, [presence], render_kw={"min": MIN_DATE, "max": MAX_DATE}, **options)

    def process_formdata(self, valuelist: list[str]) -> None:
        super().process_formdata(valuelist)
        if self.data and not MIN_DATE <= self.data <= MAX_DATE:
            self.data = None
            raise ValueError(_("Check the year."))
