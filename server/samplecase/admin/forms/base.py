from collections.abc import Iterable, Mapping
from hashlib import sha256
from typing import Self
from uuid import UUID

from flask import request
from flask_babel import gettext as _
from flask_wtf import FlaskForm
from pydantic_core import to_json
from sqlalchemy import ColumnElement, and_, true
from wtforms import Field, Form, HiddenField, ValidationError

from samplecase.admin.forms.fields import TextField

MAX_SEARCH_LENGTH = 200


def calculate_version(values: object) -> str:
    return sha256(to_json(values)).hexdigest()


class PageForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # guard_request checks the token of every POST.
        csrf = False

    @classmethod
    def add_fields(cls, fields: Mapping[str, Field]) -> type[Self]:
        """Returns a subclass that also has fields, for a form whose fields depend on data."""
        return type(cls.__name__, (cls,), dict(fields))


class EditForm(PageForm):
    """Refuses a save when stored_values changed after the form was opened.

    The version is a hash of the values that the form edits, so a change to another part of the
    record, such as a client's new visit note, is no conflict.
    """

    version = HiddenField()
    # The newer version that the administrator has agreed to overwrite.
    overwritten_version = HiddenField()

    def __init__(self, stored_values: Mapping[str, object]) -> None:
        self.stored_version = calculate_version(stored_values)
        super().__init__(data={**stored_values, "version": self.stored_version})

    def validate_version(self, field: HiddenField) -> None:
        if self.overwritten_version.data == self.stored_version:
            field.data = self.stored_version
        if field.data != self.stored_version:
            raise ValidationError(f"version={field.data} is not {self.stored_version}")


class SelectionForm(PageForm):
    """Confirms an action on selected_ids, and asks again if they changed while it was open.

    Otherwise "Select all" would reach rows that the administrator has not seen.
    """

    selection_version = HiddenField()

    def __init__(self, selected_ids: Iterable[UUID], **defaults: object) -> None:
        self.current_version = calculate_version(sorted(selected_ids))
        super().__init__(selection_version=self.current_version, **defaults)

    @property
    def visible_fields(self) -> list[Field]:
        return [field for field in self if field is not self.selection_version]

    def validate_selection_version(self, field: HiddenField) -> None:
        if field.data != self.current_version:
            field.data = self.current_version
            raise ValidationError(_("The list has changed meanwhile. Check and confirm again."))


class FilterForm(Form):
    """The filters of a list, read from the query string. An invalid value does not filter."""

    q = TextField()
    # The key of the subset whose chip is selected.
    show = TextField()

    def __init__(self) -> None:
        super().__init__(request.args)

    @property
    def search(self) -> str:
        return self.q.data[:MAX_SEARCH_LENGTH]

    def build_conditions(self) -> list[ColumnElement[bool]]:
        """Returns the conditions of the filter bar, which apply to every subset."""
        return []

    def build_subsets(self) -> dict[str, ColumnElement[bool]]:
        """Returns the condition of each chip by key. The key "" is the default."""
        return {"": true()}

    @property
    def subset_key(self) -> str:
        return self.show.data if self.show.data in self.build_subsets() else ""

    def build_list_condition(self) -> ColumnElement[bool]:
        return and_(self.build_subsets()[self.subset_key], *self.build_conditions())


def get_attribute_values(record: object, *names: str) -> dict[str, object]:
    return {name: getattr(record, name) for name in names}
