"""Display names of enum members."""

from flask_babel import lazy_gettext

from samplecase.accounts.schemas import ClientFieldType, Role
from samplecase.catalog.schemas import PromotionType
from samplecase.quotations.schemas import QuotationStatus

QUOTATION_STATUSES = {
    QuotationStatus.SUBMITTED: lazy_gettext("Submitted"),
    QuotationStatus.ACCEPTED: lazy_gettext("Accepted"),
    QuotationStatus.SHIPPED: lazy_gettext("Shipped"),
    QuotationStatus.REJECTED: lazy_gettext("Rejected"),
}

ROLES = {
    Role.SALESPERSON: lazy_gettext("Salesperson"),
    Role.ADMIN: lazy_gettext("Administrator"),
}

CLIENT_FIELD_TYPES = {
    ClientFieldType.TEXT: lazy_gettext("Text"),
    ClientFieldType.NUMBER: lazy_gettext("Number"),
    ClientFieldType.DATE: lazy_gettext("Date"),
    ClientFieldType.CHOICE: lazy_gettext("Choice"),
}

PROMOTION_TYPES = {
    PromotionType.PERCENT: lazy_gettext("Percentage off"),
    PromotionType.FIXED_OFF: lazy_gettext("Amount off each unit"),
}
