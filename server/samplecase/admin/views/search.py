"""One search over quotations, clients, products and documents."""

from collections.abc import Sequence

from flask import Blueprint, render_template
from sqlalchemy import Select

from samplecase.admin.access import get_company
from samplecase.admin.forms.base import FilterForm
from samplecase.catalog.models import Product
from samplecase.catalog.queries import matches_product_search
from samplecase.clients.models import Client
from samplecase.database import RecordT, db, select_records
from samplecase.documents.queries import matches_document_search, select_documents_by_title
from samplecase.queries import contains_terms
from samplecase.quotations.queries import matches_quotation_search, select_quotations

MAX_MATCH_COUNT = 5

blueprint = Blueprint("search", __name__)


def load_matches(query: Select[RecordT]) -> Sequence[RecordT]:
    return db.session.scalars(query.limit(MAX_MATCH_COUNT)).all()


def find_matches(search: str) -> dict[str, Sequence[object]]:
    company_id = get_company().id
    clients = select_records(Client, company_id).order_by(Client.name)
    # The exact code comes first. This order also keeps PostgreSQL from walking the sort_name
    # index, which takes twice as long as a scan when few products match.
    products = select_records(Product, company_id).order_by(
        Product.code != search, Product.sort_name
    )
    quotations = select_quotations(company_id)
    documents = select_documents_by_title(company_id)
    return {
        "clients": load_matches(clients.where(contains_terms(Client.search_text, search))),
        "products": load_matches(products.where(matches_product_search(company_id, search))),
        "quotations": load_matches(quotations.where(matches_quotation_search(company_id, search))),
        "documents": load_matches(documents.where(matches_document_search(company_id, search))),
    }


@blueprint.get("/search")
def search_records() -> str:
    filters = FilterForm()
    matches = find_matches(filters.search) if filters.search else {}
    return render_template("admin/search.html", filters=filters, matches=matches)
