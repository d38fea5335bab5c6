from decimal import Decimal
from functools import cache
from zoneinfo import available_timezones

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import select, text
from wtforms import BooleanField, SelectChoice, SelectField, ValidationError
from wtforms.validators import DataRequired

from samplecase.accounts.models import Company
from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, get_attribute_values
from samplecase.admin.forms.fields import (
    ColorField,
    MultilineField,
    NumberField,
    TextField,
)
from samplecase.admin.forms.numbers import parse_day_count
from samplecase.admin.forms.record_fields import CurrencyPickerField, MediaField
from samplecase.database import db
from samplecase.media.models import MediaKind


@cache
def list_time_zone_choices() -> list[SelectChoice]:
    """Returns the names that both Python and PostgreSQL know, since each converts dates."""
    names = set(db.session.scalars(text("SELECT name FROM pg_timezone_names")))
    regional_names = sorted(name for name in names & available_timezones() if "/" in name)
    return [SelectChoice(name, name.replace("_", " ")) for name in ("UTC", *regional_names)]


class SettingsForm(EditForm):
    # The fields whose data is stored as it is.
    PLAIN_FIELD_NAMES = (
        "name",
        "address",
        "contact",
        "time_zone",
        "quotation_terms",
        "allow_discount_edit",
    )

    name = TextField(lazy_gettext("Company name"), required=True, max_length=200)
    address = MultilineField(lazy_gettext("Address"))
    contact = MultilineField(lazy_gettext("Phone, email or website"))
    time_zone = SelectField(
        lazy_gettext("Time zone"),
        choices=list_time_zone_choices,
        description=lazy_gettext("Promotions start and end at midnight in this time zone."),
    )
    base_currency = CurrencyPickerField(
        lazy_gettext("Main currency"),
        multiple=False,
        validators=[DataRequired(lazy_gettext("Choose a currency."))],
    )
    other_currencies = CurrencyPickerField(
        lazy_gettext("Other currencies"),
        description=lazy_gettext("Prices in a currency that you remove are kept, but not offered."),
    )
    quotation_terms = MultilineField(
        lazy_gettext("Terms"),
        max_length=10_000,
        description=lazy_gettext("Printed on each new quotation: payment, delivery and the like."),
    )
    quotation_valid_days = NumberField(lazy_gettext("Valid for (days)"), parse_text=parse_day_count)
    allow_discount_edit = BooleanField(
        lazy_gettext("Salespeople may give discounts"),
        description=lazy_gettext("On a line, as an agreed price or on the whole order."),
    )

    def __init__(self, company: Company) -> None:
        values = get_attribute_values(company, *self.PLAIN_FIELD_NAMES, "base_currency")
        values["quotation_valid_days"] = Decimal(company.quotation_valid_days)
        values["other_currencies"] = [
            currency for currency in company.currencies if currency != company.base_currency
        ]
        super().__init__(values)

    def validate_name(self, field: TextField) -> None:
        query = select(Company.id).where(Company.name == field.data, Company.id != get_company().id)
        if db.session.scalar(query):
            raise ValidationError(_("This name is already in use."))

    def update_company(self, company: Company) -> None:
        for name in self.PLAIN_FIELD_NAMES:
            setattr(company, name, self[name].data)
        company.quotation_valid_days = int(self.quotation_valid_days.data)
        company.base_currency = self.base_currency.data[0]
        company.currencies = list(
            dict.fromkeys([company.base_currency, *self.other_currencies.data])
        )


class BrandingForm(EditForm):
    logo_id = MediaField(
        lazy_gettext("Logo"),
        multiple=False,
        description=lazy_gettext("A square picture works best. It also heads every quotation."),
    )
    bg_image_id = MediaField(
        lazy_gettext("Background"),
        multiple=False,
        description=lazy_gettext("A wide picture with its subject on the right."),
    )
    music_id = MediaField(lazy_gettext("Slideshow music"), kind=MediaKind.AUDIO, multiple=False)
    primary_color = ColorField(lazy_gettext("Header color"))
    button_color = ColorField(lazy_gettext("Button color"))

    def __init__(self, company: Company) -> None:
        names = ("logo_id", "bg_image_id", "music_id", "primary_color", "button_color")
        super().__init__(get_attribute_values(company, *names))

    def update_company(self, company: Company) -> None:
        company.logo_id = self.logo_id.first_id
        company.bg_image_id = self.bg_image_id.first_id
        company.music_id = self.music_id.first_id
        company.primary_color = self.primary_color.data.upper()
        company.button_color = self.button_color.data.upper()
