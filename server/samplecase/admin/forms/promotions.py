from datetime import UTC, date, datetime, timedelta

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, true
from wtforms import RadioField, SelectChoice, SelectField, ValidationError

from samplecase import labels
from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, FilterForm, PageForm, get_attribute_values
from samplecase.admin.forms.fields import DateField, NumberField, TextField, build_choices
from samplecase.admin.forms.numbers import parse_price
from samplecase.admin.forms.record_fields import PickerField
from samplecase.catalog.models import Promotion
from samplecase.catalog.promotions import find_grouped_product_ids
from samplecase.catalog.schemas import PromotionType
from samplecase.dates import get_day_end, get_day_start, get_local_date, get_today


def get_promotion_days(promotion: Promotion) -> tuple[date, date]:
    """Returns the first and the last day on which promotion is active."""
    time_zone = get_company().time_zone
    last_instant = promotion.end_at - timedelta.resolution
    return get_local_date(promotion.start_at, time_zone), get_local_date(last_instant, time_zone)


class PromotionFilterForm(FilterForm):
    def build_conditions(self) -> list[ColumnElement[bool]]:
        return [Promotion.name.icontains(self.search, autoescape=True)]

    def build_subsets(self) -> dict[str, ColumnElement[bool]]:
        now = datetime.now(UTC)
        return {
            "": true(),
            "running": (Promotion.start_at <= now) & (Promotion.end_at > now),
            "scheduled": Promotion.start_at > now,
            "ended": Promotion.end_at <= now,
        }


class PromotionProductsForm(PageForm):
    """product_ids is what a promotion stores. The other fields add to it or remove from it."""

    category_ids = PickerField(lazy_gettext("Add from a category"), source_name="categories")
    tag_ids = PickerField(lazy_gettext("Add by tag"), source_name="tags")
    excluded_ids = PickerField(lazy_gettext("Remove a product"), source_name="products")
    # Last, because its validation reads the three fields above.
    product_ids = PickerField(lazy_gettext("Add a product"), source_name="products")

    def validate_product_ids(self, field: PickerField) -> None:
        self.merge_product_ids()
        if not field.data:
            raise ValidationError(_("Choose at least one product."))

    def merge_product_ids(self) -> None:
        """Applies the other fields to product_ids and empties them."""
        grouped_ids = find_grouped_product_ids(
            get_company().id, category_ids=self.category_ids.data, tag_ids=self.tag_ids.data
        )
        product_ids = dict.fromkeys([*self.product_ids.data, *grouped_ids])
        self.product_ids.data = [
            product_id for product_id in product_ids if product_id not in self.excluded_ids.data
        ]
        for field in (self.category_ids, self.tag_ids, self.excluded_ids):
            field.data = []


class PromotionForm(PromotionProductsForm, EditForm):
    name = TextField(
        lazy_gettext("Name"),
        required=True,
        description=lazy_gettext("Salespeople and clients see this next to the price."),
    )
    type = RadioField(
        lazy_gettext("Type"),
        coerce=PromotionType,
        choices=build_choices(labels.PROMOTION_TYPES),
        default=PromotionType.PERCENT,
    )
    value = NumberField(lazy_gettext("Reduction"), parse_text=parse_price)
    currency = SelectField(lazy_gettext("Currency"))
    first_day = DateField(
        lazy_gettext("First day"), required=True, default=lambda: get_today(get_company().time_zone)
    )
    last_day = DateField(lazy_gettext("Last day"), required=True)

    def __init__(self, promotion: Promotion | None) -> None:
        values: dict[str, object] = {}
        currencies = list(get_company().currencies)
        if promotion:
            names = ("name", "type", "value", "currency", "product_ids")
            values = get_attribute_values(promotion, *names)
            values["first_day"], values["last_day"] = get_promotion_days(promotion)
            if promotion.currency and promotion.currency not in currencies:
                currencies.append(promotion.currency)
        super().__init__(values)
        self.currency.choices = [SelectChoice(currency) for currency in currencies]

    def validate_value(self, field: NumberField) -> None:
        if field.errors:
            return
        if field.data == 0:
            raise ValidationError(_("Enter a number above 0."))
        is_percentage = field.data <= 100 and field.data == round(field.data, 2)
        if self.type.data == PromotionType.PERCENT and not is_percentage:
            raise ValidationError(_("Enter a percentage up to 100, with at most 2 decimals."))

    def validate_last_day(self, field: DateField) -> None:
        if field.data and self.first_day.data and field.data < self.first_day.data:
            raise ValidationError(_("Choose the first day or a later one."))

    def update_promotion(self, promotion: Promotion) -> None:
        time_zone = get_company().time_zone
        promotion.product_ids = self.product_ids.data
        promotion.name = self.name.data
        promotion.type = self.type.data
        promotion.value = self.value.data
        promotion.currency = (
            self.currency.data if self.type.data == PromotionType.FIXED_OFF else None
        )
        promotion.start_at = get_day_start(self.data["first_day"], time_zone)
        promotion.end_at = get_day_end(self.data["last_day"], time_zone)
