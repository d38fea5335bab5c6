from collections.abc import Iterable

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement
from wtforms import SelectChoice, SelectField, ValidationError

from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, FilterForm, SelectionForm, get_attribute_values
from samplecase.admin.forms.fields import TextField, build_choices
from samplecase.admin.forms.record_fields import PickerField
from samplecase.catalog.models import Product
from samplecase.catalog.queries import select_product_ids
from samplecase.database import db
from samplecase.documents.models import Document, Folder
from samplecase.documents.queries import has_attachment, list_folders, matches_document_search

MAX_FOLDER_NAME_LENGTH = 100


def list_folder_choices(excluded_tree: Folder | None = None) -> list[SelectChoice]:
    labels_by_path = {
        folder.path: folder.path.replace("/", " / ")
        for folder in list_folders(get_company().id)
        if not (excluded_tree and excluded_tree.contains_path(folder.path))
    }
    return build_choices({"": _("Library (top level)")} | labels_by_path)


class DocumentFilterForm(FilterForm):
    """Lists the documents directly in folder_path, or searches the whole library."""

    def __init__(self, folder_path: str) -> None:
        super().__init__()
        self.condition = (
            matches_document_search(get_company().id, self.search)
            if self.search
            else Document.folder == folder_path
        )

    def build_conditions(self) -> list[ColumnElement[bool]]:
        return [self.condition]


class DocumentForm(EditForm):
    title = TextField(lazy_gettext("Title"), required=True)
    folder = SelectField(lazy_gettext("Folder"))
    product_ids = PickerField(lazy_gettext("Products"), source_name="products")

    def __init__(self, document: Document) -> None:
        query = select_product_ids(document.company_id, has_attachment([document.id]))
        values = get_attribute_values(document, "title", "folder")
        values["product_ids"] = db.session.scalars(query.order_by(Product.code)).all()
        super().__init__(values)
        self.folder.choices = list_folder_choices()


class MoveDocumentsForm(SelectionForm):
    folder = SelectField(lazy_gettext("Folder"))

    def __init__(self, documents: Iterable[Document], folder_path: str) -> None:
        super().__init__((document.id for document in documents), folder=folder_path)
        self.folder.choices = list_folder_choices()


class FolderForm(EditForm):
    name = TextField(lazy_gettext("Name"), required=True, max_length=MAX_FOLDER_NAME_LENGTH)
    parent_path = SelectField(lazy_gettext("Location"))

    def __init__(self, folder: Folder | None, *, parent_path: str) -> None:
        super().__init__({"name": folder.name if folder else "", "parent_path": parent_path})
        self.parent_path.choices = list_folder_choices(excluded_tree=folder)

    def validate_name(self, field: TextField) -> None:
        if "/" in field.data:
            raise ValidationError(_("Use a name without a slash (/)."))
