"""The form on which an import's columns are matched."""

from decimal import Decimal

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from wtforms import (
    FieldList,
    Form,
    FormField,
    IntegerField,
    SelectChoice,
    SelectField,
    SelectMultipleField,
)
from wtforms.validators import NumberRange, ValidationError
from wtforms.widgets import CheckboxInput

from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.fields import REQUIRED_MESSAGE, TextField, add_error
from samplecase.admin.forms.numbers import format_number_input, parse_quantity
from samplecase.imports.fields import PRICE_FIELDS, Field, Target, format_header, parse_header
from samplecase.imports.messages import FIELD_LABELS, PROBLEM_MESSAGES, describe_failure
from samplecase.imports.models import ImportJob
from samplecase.imports.parsing.column_matching import validate_mapping
from samplecase.imports.parsing.currencies import is_currency_code
from samplecase.imports.problems import ImportFailedError, ProblemCode
from samplecase.imports.reading.table import ENCODINGS, ReadOptions
from samplecase.imports.schemas import Preview
from samplecase.limits import MAX_IMPORT_ROWS, MAX_NAME_LENGTH

OPTION_FIELDS = {Field.OPTION_NAME, Field.OPTION_VALUE}
# These belong to one web shop's layout, so they are offered only where they were recognized.
SHOP_FIELDS = {*OPTION_FIELDS, Field.CATEGORY_LIST, Field.ROW_ID, Field.GROUP_MEMBERS}


class ColumnForm(Form):
    field = SelectField(default="")
    attribute_name = TextField(lazy_gettext("Attribute's name"))
    currency = TextField(lazy_gettext("Currency"))
    min_qty = TextField(lazy_gettext("From quantity"))

    def set_matched_target(self, target: Target | None) -> None:
        self.matched_target = target
        self.field.choices = [
            SelectChoice("", _("Do not import")),
            *(
                SelectChoice(field.value, label)
                for field, label in FIELD_LABELS.items()
                if field not in SHOP_FIELDS or (target and field == target.field)
            ),
        ]

    def parse_min_qty(self) -> Decimal | None:
        try:
            return parse_quantity(self.min_qty.data)
        except ValueError as error:
            add_error(self.min_qty, str(error))
            return None

    def parse_target(self) -> Target | None:
        """Adds an error to each input that the chosen field needs and that is invalid."""
        if not self.field.data:
            return None
        field = Field(self.field.data)
        if field in OPTION_FIELDS:
            return self.matched_target
        if field == Field.ATTRIBUTE:
            if not self.attribute_name.data:
                add_error(self.attribute_name, REQUIRED_MESSAGE)
            return Target(field, " ".join(self.attribute_name.data.split()))
        if field in PRICE_FIELDS:
            currency = self.currency.data.upper()
            if not is_currency_code(currency):
                add_error(self.currency, PROBLEM_MESSAGES[ProblemCode.UNKNOWN_CURRENCY])
            min_qty = self.parse_min_qty() if field == Field.RANGE_PRICE else None
            return Target(field, currency=currency, min_qty=min_qty)
        return Target(field)


def build_column_values(label: str, header: str, base_currency: str) -> dict[str, str]:
    target = parse_header(header)
    is_attribute = target and target.field == Field.ATTRIBUTE
    return {
        "field": target.field.value if target else "",
        "attribute_name": target.name if target and is_attribute else label[:MAX_NAME_LENGTH],
        "currency": target.currency if target and target.currency else base_currency,
        "min_qty": format_number_input(target.min_qty if target else None),
    }


class ColumnsForm(PageForm):
    sheet_names = SelectMultipleField(lazy_gettext("Sheets"), option_widget=CheckboxInput())
    header_row_number = IntegerField(
        lazy_gettext("Header row"),
        [
            NumberRange(
                1,
                MAX_IMPORT_ROWS,
                lazy_gettext("Enter the number of the row that has the column names."),
            )
        ],
    )
    encoding = SelectField(
        lazy_gettext("Text encoding"),
        description=lazy_gettext("Change this if the text below is garbled."),
    )
    decimal_separator = SelectField(lazy_gettext("Decimal separator"))
    columns = FieldList(FormField(ColumnForm))

    def __init__(self, job: ImportJob, preview: Preview, base_currency: str) -> None:
        self.preview = preview
        self.stored_options = job.read_options
        self.mapping_error: str | None = None
        headers = {column.label: column.matched_header for column in preview.columns}
        headers |= job.column_mapping or {}
        super().__init__(
            data={
                "sheet_names": preview.chosen_sheet_names,
                "header_row_number": preview.header_row_number,
                "encoding": job.read_options.encoding or "",
                "decimal_separator": job.read_options.decimal_separator or "",
                "columns": [build_column_values(*pair, base_currency) for pair in headers.items()],
            }
        )
        automatic = SelectChoice("", _("Automatic"))
        self.sheet_names.choices = [SelectChoice(name, name) for name in preview.sheet_names]
        self.encoding.choices = [automatic, *(SelectChoice(*pair) for pair in ENCODINGS.items())]
        self.decimal_separator.choices = [
            automatic,
            SelectChoice(".", _("Point: 1,234.50")),
            SelectChoice(",", _("Comma: 1.234,50")),
        ]
        self.column_forms: list[ColumnForm] = [entry.form for entry in self.columns]
        for column_form, column in zip(self.column_forms, preview.columns, strict=False):
            column_form.set_matched_target(parse_header(column.matched_header))

    def is_outdated(self) -> bool:
        """True when another tab has had the file read with other options since this form opened."""
        return len(self.columns) != len(self.preview.columns)

    def validate_sheet_names(self, field: SelectMultipleField) -> None:
        if len(self.preview.sheet_names) > 1 and not field.data:
            raise ValidationError(_("Choose at least one sheet."))

    def has_other_sheets(self) -> bool:
        return self.sheet_names.data not in ([], None, self.preview.chosen_sheet_names)

    def choose_header_row_number(self) -> int | None:
        """Each sheet's header row is detected until the administrator enters one for all."""
        if self.has_other_sheets():
            return None
        if self.header_row_number.data == self.preview.header_row_number:
            return self.stored_options.header_row_number
        return self.header_row_number.data

    def build_read_options(self) -> ReadOptions:
        return ReadOptions(
            sheet_names=tuple(self.sheet_names.data or ()),
            header_row_number=self.choose_header_row_number(),
            encoding=self.encoding.data or None,
            decimal_separator=self.decimal_separator.data or None,
        )

    def needs_new_preview(self) -> bool:
        return (
            self.has_other_sheets()
            or self.header_row_number.data != self.preview.header_row_number
            or (self.encoding.data or None) != self.stored_options.encoding
        )

    def parse_mapping(self) -> dict[str, str] | None:
        """Returns None when the form has errors to show."""
        targets = [column_form.parse_target() for column_form in self.column_forms]
        if any(column_form.errors for column_form in self.column_forms):
            return None
        mapping = {
            column.label: format_header(target) if target else ""
            for column, target in zip(self.preview.columns, targets, strict=True)
        }
        try:
            for labels in self.preview.list_labels_by_sheet():
                validate_mapping({label: mapping[label] for label in labels})
        except ImportFailedError as error:
            self.mapping_error = describe_failure(error.failure)
            return None
        return mapping
