from collections.abc import Sequence

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, true

from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, FilterForm, SelectionForm
from samplecase.admin.forms.fields import DateField, MultilineField, TextField
from samplecase.admin.forms.record_fields import UserField
from samplecase.dates import get_day_end, get_day_start
from samplecase.limits import MAX_CODE_LENGTH
from samplecase.quotations.models import Quotation
from samplecase.quotations.queries import matches_quotation_search
from samplecase.quotations.schemas import QuotationStatus


class QuotationFilterForm(FilterForm):
    owner = UserField(
        lazy_gettext("Salesperson"),
        blank_label=lazy_gettext("All salespeople"),
        include_inactive=True,
    )
    first_day = DateField(lazy_gettext("First day"))
    last_day = DateField(lazy_gettext("Last day"))

    def build_conditions(self) -> list[ColumnElement[bool]]:
        company = get_company()
        conditions = []
        if self.search:
            conditions.append(matches_quotation_search(company.id, self.search))
        if self.owner.data:
            conditions.append(Quotation.owner_id == self.owner.data)
        if first_day := self.first_day.data:
            conditions.append(Quotation.submitted_at >= get_day_start(first_day, company.time_zone))
        if last_day := self.last_day.data:
            conditions.append(Quotation.submitted_at < get_day_end(last_day, company.time_zone))
        return conditions

    def build_subsets(self) -> dict[str, ColumnElement[bool]]:
        return {"": true(), **{status: Quotation.status == status for status in QuotationStatus}}


class StatusForm(SelectionForm):
    def get_note(self, quotation: Quotation) -> str | None:
        return None


class RejectionForm(StatusForm):
    reason = MultilineField(
        lazy_gettext("Reason"),
        required=True,
        max_length=2000,
        description=lazy_gettext("The salesperson sees this in the app."),
    )

    def get_note(self, quotation: Quotation) -> str:
        return self.reason.data


class ShippingForm(StatusForm):
    """create_status_form adds a tracking number field for each quotation."""

    def get_note(self, quotation: Quotation) -> str | None:
        return self[f"tracking_{quotation.id}"].data or None


class TrackingNumberForm(EditForm):
    tracking_number = TextField(
        lazy_gettext("Tracking number"),
        max_length=MAX_CODE_LENGTH,
        description=lazy_gettext("The salesperson sees this in the app."),
    )


def create_status_form(status: QuotationStatus, quotations: Sequence[Quotation]) -> StatusForm:
    quotation_ids = [quotation.id for quotation in quotations]
    if status == QuotationStatus.REJECTED:
        return RejectionForm(quotation_ids)
    if status == QuotationStatus.SHIPPED:
        fields = {
            f"tracking_{quotation.id}": TextField(
                _("Tracking number for %(number)s", number=quotation.number),
                max_length=MAX_CODE_LENGTH,
                description=quotation.client_snapshot.name if len(quotations) > 1 else "",
            )
            for quotation in quotations
        }
        return ShippingForm.add_fields(fields)(quotation_ids)
    return StatusForm(quotation_ids)
