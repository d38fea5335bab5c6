from flask import Blueprint, render_template, request

from samplecase.accounts.models import DEFAULT_BRAND_COLOR, Company, User
from samplecase.admin.access import get_company
from samplecase.catalog.models import Product
from samplecase.database import db, select_records
from samplecase.queries import count_rows, count_rows_by
from samplecase.quotations.models import Quotation
from samplecase.quotations.queries import SalesReport, select_quotations
from samplecase.quotations.schemas import QuotationStatus

WAITING_LIST_LENGTH = 5

blueprint = Blueprint("dashboard", __name__)


def check_setup_steps(company: Company) -> dict[str, bool]:
    """Returns whether each step of the checklist is done."""
    users = select_records(User, company.id)
    return {
        "settings": bool(company.address or company.contact),
        "products": count_rows(select_records(Product, company.id)) > 0,
        "branding": company.logo_id is not None or company.primary_color != DEFAULT_BRAND_COLOR,
        "team": count_rows(users) > 1,
        "app": count_rows(users.where(User.last_sync_at.is_not(None))) > 0,
    }


@blueprint.get("/")
def show_dashboard() -> str:
    company = get_company()
    status_counts = count_rows_by(select_records(Quotation, company.id), Quotation.status)
    if not status_counts:
        return render_template("admin/dashboard/setup.html", steps=check_setup_steps(company))

    report = SalesReport(company)
    currency_counts = report.count_by_currency()
    currency = request.args.get("currency", "")
    if currency not in currency_counts:
        currency = next(iter(currency_counts), company.base_currency)
    waiting_query = select_quotations(company.id).where(
        Quotation.status == QuotationStatus.SUBMITTED
    )
    oldest_first_query = waiting_query.order_by(None).order_by(Quotation.submitted_at)

    return render_template(
        "admin/dashboard/overview.html",
        status_counts=status_counts,
        waiting_quotations=db.session.scalars(oldest_first_query.limit(WAITING_LIST_LENGTH)).all(),
        currency=currency,
        currency_counts=currency_counts,
        currency_titles={code: code for code in currency_counts},
        weeks=report.sum_by_week(currency),
        top_products=report.rank_products(currency),
        top_salespeople=report.rank_salespeople(currency),
    )
