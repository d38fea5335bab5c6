from datetime import date

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, true
from wtforms import (
    BooleanField,
    Field,
    Form,
    SelectChoice,
    SelectField,
    ValidationError,
    widgets,
)
from wtforms.validators import DataRequired

from samplecase.accounts.schemas import ClientFieldDef, ClientFieldType
from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, FilterForm, SelectionForm, get_attribute_values
from samplecase.admin.forms.fields import MultilineField, TextField
from samplecase.admin.forms.numbers import format_number_input, parse_number
from samplecase.admin.forms.record_fields import UserField
from samplecase.clients.models import Client
from samplecase.clients.schemas import ClientFieldValues
from samplecase.limits import MAX_CLIENT_TEXT_LENGTH
from samplecase.queries import contains_terms


class ClientFilterForm(FilterForm):
    owner = UserField(
        lazy_gettext("Salesperson"),
        blank_label=lazy_gettext("All salespeople"),
        include_inactive=True,
    )

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [contains_terms(Client.search_text, self.search)]
        if self.owner.data:
            conditions.append(Client.owner_id == self.owner.data)
        return conditions

    def build_subsets(self) -> dict[str, ColumnElement[bool]]:
        return {"": true(), "important": Client.important.is_(True), "inactive": ~Client.active}


def create_owner_field() -> UserField:
    return UserField(
        lazy_gettext("Salesperson"),
        blank_label=lazy_gettext("Choose…"),
        validators=[DataRequired(lazy_gettext("Choose a salesperson."))],
    )


class AssignmentForm(SelectionForm):
    owner_id = create_owner_field()


def normalize_number(_form: Form, field: TextField) -> None:
    sign = "-" if field.data.startswith("-") else ""
    try:
        field.data = sign + format_number_input(parse_number(field.data.removeprefix(sign)))
    except ValueError as error:
        raise ValidationError(str(error)) from error


def normalize_date(_form: Form, field: TextField) -> None:
    try:
        field.data = date.fromisoformat(field.data).isoformat()
    except ValueError as error:
        raise ValidationError(_("Choose a date.")) from error


def build_custom_field(field_def: ClientFieldDef, stored_value: str) -> Field:
    match field_def.type:
        case ClientFieldType.NUMBER:
            return TextField(field_def.label, [normalize_number])
        case ClientFieldType.DATE:
            return TextField(field_def.label, [normalize_date], widget=widgets.DateInput())
        case ClientFieldType.CHOICE:
            # The stored value stays valid after its option is removed.
            options = dict.fromkeys(["", *field_def.options, stored_value])
            choices = [SelectChoice(option) for option in options]
            return SelectField(field_def.label, choices=choices, default="")
        case ClientFieldType.TEXT:
            # A single-line input would drop the line breaks of a value from the app.
            field_class = MultilineField if "\n" in stored_value else TextField
            return field_class(field_def.label, max_length=MAX_CLIENT_TEXT_LENGTH)


class ClientForm(EditForm):
    """create_client_form adds custom_<key> for each client field, and hide_<key> if it can hide."""

    name = TextField(lazy_gettext("Name"), required=True)
    contact = TextField(lazy_gettext("Contact person"))
    owner_id = create_owner_field()
    important = BooleanField(lazy_gettext("Important"))
    active = BooleanField(lazy_gettext("Active"), default=True)

    def get_values_by_key(self, prefix: str) -> dict[str, str]:
        return {
            name.removeprefix(prefix): value
            for name, value in self.data.items()
            if name.startswith(prefix) and value
        }

    def build_field_values(self) -> ClientFieldValues:
        return ClientFieldValues(**self.data, custom=self.get_values_by_key("custom_"))

    def list_hidden_keys(self) -> list[str]:
        return list(self.get_values_by_key("hide_"))


def create_client_form(client: Client | None) -> ClientForm:
    names = ("name", "contact", "important", "active", "owner_id")
    values = get_attribute_values(client, *names) if client else {}
    fields: dict[str, Field] = {}
    for field_def in get_company().client_field_defs:
        key = field_def.key
        stored_value = client.custom.get(key, "") if client else ""
        is_hidden = client is not None and key in client.hidden_keys
        values |= {f"custom_{key}": stored_value, f"hide_{key}": is_hidden}
        fields[f"custom_{key}"] = build_custom_field(field_def, stored_value)
        if field_def.hideable or is_hidden:
            fields[f"hide_{key}"] = BooleanField(_("Hide"))
    return ClientForm.add_fields(fields)(values)
