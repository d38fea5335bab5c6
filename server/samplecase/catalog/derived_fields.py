from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from samplecase.catalog.drafts import ProductDraft
from samplecase.pricing import find_base_price
from samplecase.schemas import format_decimal
from samplecase.search_text import build_search_text, build_sort_name

# Keeps an entry of the sort_name index below PostgreSQL's limit of 2,704 bytes.
MAX_SORT_NAME_LENGTH = 200


class DerivedFields(TypedDict):
    search_text: str
    sort_name: str
    list_prices: dict[str, str]
    # The currencies in which every SKU can be quoted.
    priced_currencies: list[str]


def collect_base_prices(product: ProductDraft) -> dict[str, list[Decimal]]:
    """Returns by currency the SKUs' prices for one minimum batch."""
    amounts = defaultdict(list)
    for sku in product.skus:
        for currency in sku.collect_currencies():
            amount = find_base_price(sku, product.min_batch, currency)
            if amount is not None:
                amounts[currency].append(amount)
    return amounts


def find_list_prices(base_prices: Mapping[str, list[Decimal]]) -> dict[str, str]:
    return {currency: format_decimal(min(amounts)) for currency, amounts in base_prices.items()}


def derive_product_fields(product: ProductDraft, tag_names: Mapping[UUID, str]) -> DerivedFields:
    """Returns the values with which a device searches and sorts without reading SKUs or tags."""
    searched_values = [
        product.name,
        product.secondary_name,
        product.code,
        *(tag_names[tag_id] for tag_id in product.tag_ids if tag_id in tag_names),
        *(sku.code for sku in product.skus),
        *(sku.name for sku in product.skus),
    ]
    base_prices = collect_base_prices(product)
    return DerivedFields(
        search_text=build_search_text(searched_values),
        sort_name=build_sort_name(product.name)[:MAX_SORT_NAME_LENGTH],
        list_prices=find_list_prices(base_prices),
        priced_currencies=sorted(
            currency
            for currency, amounts in base_prices.items()
            if len(amounts) == len(product.skus)
        ),
    )
