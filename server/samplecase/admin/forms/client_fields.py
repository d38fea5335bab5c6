from flask_babel import gettext as _
from flask_babel import lazy_gettext
from wtforms import (
    BooleanField,
    Field,
    SelectChoice,
    SelectField,
    TextAreaField,
    ValidationError,
)

from samplecase import labels
from samplecase.accounts.schemas import ClientFieldDef, ClientFieldType
from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm
from samplecase.admin.forms.fields import TextField, build_choices, clean_form_text
from samplecase.database import generate_id


class FieldDefForm(EditForm):
    label = TextField(lazy_gettext("Name"), required=True, max_length=100)
    type = SelectField(
        lazy_gettext("Type"),
        choices=build_choices(labels.CLIENT_FIELD_TYPES),
        default=ClientFieldType.TEXT,
    )
    options = TextAreaField(
        lazy_gettext("Choices"),
        filters=[clean_form_text],
        description=lazy_gettext("One on each line."),
    )
    hideable = BooleanField(
        lazy_gettext("Can be hidden"),
        description=lazy_gettext("A hidden value is masked in the app and never printed."),
    )

    def __init__(self, field_def: ClientFieldDef | None) -> None:
        values = dict(field_def, options="\n".join(field_def.options)) if field_def else {}
        super().__init__(values)
        self.key = field_def.key if field_def else generate_id().hex
        if field_def:
            # The stored values would not fit another type.
            self.type.choices = [
                SelectChoice(field_def.type, labels.CLIENT_FIELD_TYPES[field_def.type])
            ]

    def list_options(self) -> list[str]:
        if self.type.data != ClientFieldType.CHOICE:
            return []
        lines = (line.strip() for line in (self.options.data or "").splitlines())
        return list(dict.fromkeys(line for line in lines if line))

    def validate_label(self, field: TextField) -> None:
        for field_def in get_company().client_field_defs:
            if field_def.key != self.key and field_def.label.lower() == field.data.lower():
                raise ValidationError(_("This name is already in use."))

    def validate_options(self, _field: Field) -> None:
        if self.type.data == ClientFieldType.CHOICE and not self.list_options():
            raise ValidationError(_("Enter at least one choice."))

    def build_field_def(self) -> ClientFieldDef:
        return ClientFieldDef(**self.data | {"key": self.key, "options": self.list_options()})
