from dataclasses import dataclass

from flask import request, url_for
from flask_babel import gettext as _

from samplecase.admin.access import get_admin
from samplecase.database import select_records
from samplecase.queries import count_rows
from samplecase.quotations.models import Quotation
from samplecase.quotations.schemas import QuotationStatus

HOME_ENDPOINT = "admin.dashboard.show_dashboard"


@dataclass(frozen=True)
class MenuItem:
    label: str
    # The name of a Bootstrap icon.
    icon: str
    endpoint: str
    badge_count: int = 0

    @property
    def is_current(self) -> bool:
        if self.endpoint == HOME_ENDPOINT:
            return request.endpoint == HOME_ENDPOINT
        return request.path.startswith(url_for(self.endpoint))


def count_waiting_quotations() -> int:
    query = select_records(Quotation, get_admin().company_id)
    return count_rows(query.where(Quotation.status == QuotationStatus.SUBMITTED))


def build_menu() -> list[MenuItem]:
    return [
        MenuItem(_("Dashboard"), "speedometer2", HOME_ENDPOINT),
    ]
