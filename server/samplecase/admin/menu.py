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
    waiting_count = count_waiting_quotations()
    return [
        MenuItem(_("Dashboard"), "speedometer2", HOME_ENDPOINT),
        MenuItem(_("Search"), "search", "admin.search.search_records"),
        MenuItem(_("Quotations"), "file-text", "admin.quotations.list_quotations", waiting_count),
        MenuItem(_("Products"), "box-seam", "admin.products.list_products"),
        MenuItem(_("Categories and tags"), "diagram-3", "admin.categories.list_categories"),
        MenuItem(_("Promotions"), "tags", "admin.promotions.list_promotions"),
        MenuItem(_("Import"), "cloud-arrow-up", "admin.imports.show_upload"),
        MenuItem(_("Clients"), "people", "admin.clients.list_clients"),
        MenuItem(_("Library"), "journals", "admin.library.show_folder"),
        MenuItem(_("Team"), "person-badge", "admin.team.list_members"),
        MenuItem(_("Branding"), "palette", "admin.company.edit_branding"),
        MenuItem(_("Settings"), "gear", "admin.company.edit_settings"),
    ]
