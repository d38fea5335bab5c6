from flask_babel import lazy_gettext
from wtforms.validators import DataRequired

from samplecase.admin.forms.base import SelectionForm
from samplecase.admin.forms.record_fields import PickerField
from samplecase.catalog.drafts import ProductDraft


class BulkEditForm(SelectionForm):
    """A change to each selected product."""

    title: str
    advice = ""

    def update_draft(self, draft: ProductDraft) -> None:
        raise NotImplementedError


class ActivationForm(BulkEditForm):
    title = lazy_gettext("Activate")
    advice = lazy_gettext("Active products appear in the app at the next sync.")

    def update_draft(self, draft: ProductDraft) -> None:
        draft.active = True


class DeactivationForm(BulkEditForm):
    title = lazy_gettext("Deactivate")
    advice = lazy_gettext("Inactive products leave the app at the next sync, and stay here.")

    def update_draft(self, draft: ProductDraft) -> None:
        draft.active = False


class CategoryChangeForm(BulkEditForm):
    title = lazy_gettext("Move to category")
    category_id = PickerField(
        lazy_gettext("Category"),
        source_name="categories",
        multiple=False,
        validators=[DataRequired(lazy_gettext("Choose a category."))],
    )

    def update_draft(self, draft: ProductDraft) -> None:
        draft.category_id = self.category_id.first_id


class TagAdditionForm(BulkEditForm):
    title = lazy_gettext("Add tags")
    tag_ids = PickerField(
        lazy_gettext("Tags"),
        source_name="tags",
        validators=[DataRequired(lazy_gettext("Choose a tag."))],
    )

    def update_draft(self, draft: ProductDraft) -> None:
        draft.tag_ids = list(dict.fromkeys([*draft.tag_ids, *self.tag_ids.data]))


class TagRemovalForm(TagAdditionForm):
    title = lazy_gettext("Remove tags")

    def update_draft(self, draft: ProductDraft) -> None:
        draft.tag_ids = [tag_id for tag_id in draft.tag_ids if tag_id not in self.tag_ids.data]


BULK_EDIT_FORMS: dict[str, type[BulkEditForm]] = {
    "activate": ActivationForm,
    "deactivate": DeactivationForm,
    "move": CategoryChangeForm,
    "tag": TagAdditionForm,
    "untag": TagRemovalForm,
}
