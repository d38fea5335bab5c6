from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, func
from wtforms import ValidationError

from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, get_attribute_values
from samplecase.admin.forms.fields import ColorField, TextField
from samplecase.admin.forms.record_fields import PickerField
from samplecase.catalog.models import Category, Tag
from samplecase.catalog.tags import DEFAULT_TAG_COLOR
from samplecase.database import db, select_records


def validate_unique_name(
    model: type[Category] | type[Tag],
    name: str,
    edited_record: Category | Tag | None,
    *conditions: ColumnElement[bool],
) -> None:
    query = select_records(model, get_company().id).where(
        func.lower(model.name) == func.lower(name), *conditions
    )
    if any(record is not edited_record for record in db.session.scalars(query)):
        raise ValidationError(_("This name is already in use."))


class CategoryForm(EditForm):
    # First, because the name is unique among the children of the validated parent.
    parent_id = PickerField(
        lazy_gettext("Inside"),
        source_name="categories",
        multiple=False,
        description=lazy_gettext("Leave empty for the top level."),
    )
    name = TextField(lazy_gettext("Name"), required=True)

    def __init__(self, category: Category | None) -> None:
        super().__init__(get_attribute_values(category, "name", "parent_id") if category else {})
        self.category = category

    def validate_name(self, field: TextField) -> None:
        is_sibling = Category.parent_id == self.parent_id.first_id
        validate_unique_name(Category, field.data, self.category, is_sibling)


class TagForm(EditForm):
    name = TextField(lazy_gettext("Name"), required=True)
    color = ColorField(lazy_gettext("Color"), default=DEFAULT_TAG_COLOR)

    def __init__(self, tag: Tag | None) -> None:
        super().__init__(get_attribute_values(tag, "name", "color") if tag else {})
        self.tag = tag

    def validate_name(self, field: TextField) -> None:
        validate_unique_name(Tag, field.data, self.tag)
