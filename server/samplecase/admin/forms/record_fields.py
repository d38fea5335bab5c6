"""Form fields that refer to the company's records. Another company's id is never accepted."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from wtforms import Field, SelectChoice, SelectField, ValidationError
from wtforms.form import BaseForm

from samplecase.accounts.models import User
from samplecase.admin.access import get_admin
from samplecase.admin.forms.fields import build_choices
from samplecase.admin.picker_options import OPTION_SOURCES, PickerOption
from samplecase.database import db, matches_any, select_records
from samplecase.media.models import Media, MediaKind
from samplecase.queries import count_rows


class IdListField(Field):
    """An ordered list of ids. A submitted value holds one id, or several separated by spaces."""

    data: list[Any]
    id_type: type[UUID] | type[str] = UUID

    def __init__(self, label: str | None = None, *, multiple: bool = True, **options: Any) -> None:
        super().__init__(label, **options)
        self.multiple = multiple

    @property
    def first_id(self) -> UUID | None:
        return self.data[0] if self.data else None

    def process_data(self, value: Sequence[UUID | str] | UUID | None) -> None:
        self.data = [value] if isinstance(value, UUID | str) else list(value or [])

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = list(dict.fromkeys(self.id_type(text) for text in " ".join(valuelist).split()))


class PickerField(IdListField):
    """Rendered by the picker macro. source_name is a key of OPTION_SOURCES."""

    def __init__(self, label: str, *, source_name: str, **options: Any) -> None:
        super().__init__(label, **options)
        self.source_name = source_name

    def load_selected_options(self, limit: int) -> list[PickerOption]:
        ids = self.data[:limit]
        if not ids:
            return []
        options = OPTION_SOURCES[self.source_name].load_options(get_admin().company_id, ids)
        options_by_id = {option.id: option for option in options}
        return [options_by_id[record_id] for record_id in ids if record_id in options_by_id]

    def pre_validate(self, form: BaseForm) -> None:
        # Drops a record that was deleted while the form was open.
        if self.data:
            source = OPTION_SOURCES[self.source_name]
            missing_ids = source.find_missing_ids(get_admin().company_id, self.data)
            self.data = [record_id for record_id in self.data if record_id not in missing_ids]


class CurrencyPickerField(PickerField):
    id_type = str

    def __init__(self, label: str, **options: Any) -> None:
        super().__init__(label, source_name="currencies", **options)


class MediaField(IdListField):
    """Rendered by the uploader macro, which uploads each file as soon as it is chosen."""

    def __init__(self, label: str, *, kind: MediaKind = MediaKind.IMAGE, **options: Any) -> None:
        super().__init__(label, **options)
        self.kind = kind

    def pre_validate(self, form: BaseForm) -> None:
        query = select_records(Media, get_admin().company_id).where(
            Media.kind == self.kind, matches_any(Media.id, self.data)
        )
        if count_rows(query) != len(self.data):
            raise ValidationError(_("Upload this file again."))


def parse_optional_id(value: UUID | str | None) -> UUID | None:
    return UUID(str(value)) if value else None


class UserField(SelectField):
    """A choice of one team member. The first option, blank_label, stands for None."""

    def __init__(
        self, label: str, *, blank_label: str, include_inactive: bool = False, **options: Any
    ) -> None:
        query = select_records(User, get_admin().company_id).order_by(User.name)
        self.users = list(
            db.session.scalars(query if include_inactive else query.where(User.active))
        )
        self.blank_label = blank_label
        super().__init__(label, coerce=parse_optional_id, choices=self.list_choices(), **options)

    def list_choices(self) -> list[SelectChoice]:
        return build_choices({"": self.blank_label} | {user.id: user.name for user in self.users})

    def exclude_user(self, excluded_user: User) -> None:
        self.users = [user for user in self.users if user != excluded_user]
        self.choices = self.list_choices()
