from collections.abc import Mapping
from hashlib import sha256

from flask import request
from flask_wtf import FlaskForm
from pydantic_core import to_json
from wtforms import Form, HiddenField, ValidationError

from samplecase.admin.forms.fields import TextField

MAX_SEARCH_LENGTH = 200


class PageForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # guard_request checks the token of every POST.
        csrf = False


class EditForm(PageForm):
    """Refuses a save when stored_values changed after the form was opened.

    The version is a hash of the values that the form edits, so a change to another part of the
    record, such as a client's new visit note, is no conflict.
    """

    version = HiddenField()
    # The newer version that the administrator has agreed to overwrite.
    overwritten_version = HiddenField()

    def __init__(self, stored_values: Mapping[str, object]) -> None:
        self.stored_version = sha256(to_json(stored_values)).hexdigest()
        super().__init__(data={**stored_values, "version": self.stored_version})

    def validate_version(self, field: HiddenField) -> None:
        if self.overwritten_version.data == self.stored_version:
            field.data = self.stored_version
        if field.data != self.stored_version:
            raise ValidationError(f"version={field.data} is not {self.stored_version}")


class FilterForm(Form):
    """The filters of a list, read from the query string. An invalid value does not filter."""

    q = TextField()

    def __init__(self) -> None:
        super().__init__(request.args)

    @property
    def search(self) -> str:
        return self.q.data[:MAX_SEARCH_LENGTH]


def get_attribute_values(record: object, *names: str) -> dict[str, object]:
    return {name: getattr(record, name) for name in names}
