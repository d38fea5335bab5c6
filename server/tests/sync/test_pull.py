import gzip
import json
from dataclasses import replace
from unittest.mock import patch

import pytest

from samplecase.accounts.schemas import Role
from samplecase.catalog.services import delete_products, save_products
from samplecase.database import db
from samplecase.documents.services import delete_documents
from samplecase.sync.queries import read_page
from samplecase.sync.schemas import SyncResponse
from samplecase.sync.tables import list_sync_tables
from tests import factories
from tests.api_requests import get_row_ids, post_quotation, pull_tables


def create_one_row_per_table(company, salesperson):
    product = factories.create_product(
        company,
        category_id=factories.create_category(company).id,
        tag_ids=[factories.create_tag(company).id],
        image_ids=[factories.create_image(company).id],
        attachment_ids=[factories.create_document(company).id],
    )
    factories.create_promotion(company, products=[product])
    factories.create_quotation(salesperson, lines=[factories.build_quote_line(product.skus[0])])


def count_changes(tables):
    return sum(len(page["rows"]) + len(page["removedIds"]) for page in tables.values())


def test_first_pull_returns_every_table_in_the_documented_shape(api, company, salesperson):
    create_one_row_per_table(company, salesperson)

    response = SyncResponse.model_validate_json(
        api.get("/sync").data, by_name=False, extra="forbid"
    )

    assert {len(page.rows) for _, page in response.tables} == {1}


def test_pulled_rows_equal_the_output_of_their_schemas(api, company, salesperson):
    create_one_row_per_table(company, salesperson)

    pages = pull_tables(api)

    for table in list_sync_tables(salesperson.role):
        [row] = pages[table.name]["rows"]
        record = db.session.get(table.model, row["id"])
        assert row == table.schema.model_validate(record).model_dump(mode="json")


def test_pull_without_changes_is_empty_and_keeps_the_cursors(api, company, salesperson):
    create_one_row_per_table(company, salesperson)
    first_tables = pull_tables(api)

    tables = pull_tables(api, first_tables)

    assert count_changes(tables) == 0
    assert tables["skus"]["cursor"] == first_tables["skus"]["cursor"]


def test_pull_returns_nothing_of_another_company(api, company):
    other_company = factories.create_company()
    create_one_row_per_table(other_company, factories.create_salesperson(other_company))

    tables = pull_tables(factories.create_api_client(factories.create_admin(company)))

    assert get_row_ids(tables["company"]) == [str(company.id)]
    assert count_changes(tables) == 1


def test_product_row_has_decimal_strings_and_ordered_image_urls(api, company):
    red_image = factories.create_image(company, color="red")
    blue_image = factories.create_image(company, color="blue")
    factories.create_product(company, min_batch="0.5", image_ids=[blue_image.id, red_image.id])

    [row] = pull_tables(api)["products"]["rows"]

    assert row["minBatch"] == "0.5"
    assert row["imageUrls"] == [f"/media/{blue_image.id}", f"/media/{red_image.id}"]


def test_pull_returns_only_the_changed_row(api, company):
    product = factories.create_product(company)
    factories.create_product(company)
    first_tables = pull_tables(api)

    factories.update_product(product, description="Now in sage")
    tables = pull_tables(api, first_tables)

    assert get_row_ids(tables["products"]) == [str(product.id)]
    assert count_changes(tables) == 1


def test_response_has_at_most_2000_rows_and_the_next_one_continues(api, company):
    save_products(company.id, [factories.build_product_draft() for _ in range(1100)])

    first_tables = pull_tables(api)
    second_tables = pull_tables(api, first_tables)

    assert count_changes(first_tables) == 2000
    assert (first_tables["skus"]["hasMore"], first_tables["skus"]["remainingCount"]) == (True, 201)
    assert len({*get_row_ids(first_tables["skus"]), *get_row_ids(second_tables["skus"])}) == 1100
    assert not second_tables["skus"]["hasMore"]


def test_table_that_did_not_fit_in_the_response_has_more(api, company, salesperson):
    factories.create_client(salesperson)
    save_products(company.id, [factories.build_product_draft() for _ in range(1000)])

    page = pull_tables(api)["clients"]

    assert page == {
        "rows": [],
        "removedIds": [],
        "cursor": None,
        "hasMore": True,
        "remainingCount": 1,
    }


def test_quotation_page_ends_with_the_row_that_passes_two_megabytes(api, company, salesperson):
    line = factories.build_quote_line(factories.create_sku(company))
    long_line = line.model_copy(update={"note": "n" * 1_200_000})
    quotations = [factories.create_quotation(salesperson, lines=[long_line]) for _ in range(3)]

    first_tables = pull_tables(api)
    second_tables = pull_tables(api, first_tables)

    assert get_row_ids(first_tables["quotations"]) == [str(row.id) for row in quotations[:2]]
    assert get_row_ids(second_tables["quotations"]) == [str(quotations[2].id)]


def test_page_ends_at_the_row_limit_of_its_table(api, company, salesperson):
    for name in ("Bestseller", "New"):
        factories.create_tag(company, name=name)
    tables = [replace(table, max_rows=1) for table in list_sync_tables(salesperson.role)]

    with patch("samplecase.sync.services.list_sync_tables", return_value=tables):
        page = pull_tables(api)["tags"]

    assert (len(page["rows"]), page["remainingCount"]) == (1, 1)


def test_row_above_two_megabytes_is_still_pulled(api, quotation):
    factories.update_record(quotation, notes="n" * 2_100_000)

    assert get_row_ids(pull_tables(api)["quotations"]) == [str(quotation.id)]


def test_long_descriptions_leave_later_rows_to_the_next_response(api, company):
    drafts = [factories.build_product_draft(description="d" * 30_000) for _ in range(80)]
    save_products(company.id, drafts)

    tables = pull_tables(api)

    assert (tables["products"]["remainingCount"], tables["skus"]["remainingCount"]) == (13, 80)


def test_pulled_lines_equal_those_that_the_submission_returned(api, salesperson):
    submission = factories.build_submission(salesperson)
    sku_id = str(submission.lines[0].sku_id)
    line = {"skuId": sku_id, "name": '杯 "A"', "qty": "12", "unitPrice": "10", "lineTotal": "120"}
    expected_lines = post_quotation(api, submission, lines=[line]).json["lines"]

    [row] = pull_tables(api)["quotations"]["rows"]

    assert row["lines"] == expected_lines


def test_commit_during_a_pull_is_reported_for_the_tables_that_were_not_read(api, company):
    product = factories.create_product(company)
    first_tables = pull_tables(api)
    factories.update_product(product, description="Now in sage")

    def read_page_after_a_commit(table, user, *arguments, **limits):
        factories.create_product(user.company)
        return read_page(table, user, *arguments, **limits)

    with patch("samplecase.sync.services.read_page", read_page_after_a_commit):
        tables = pull_tables(api, first_tables)

    assert (len(tables["products"]["rows"]), tables["skus"]["hasMore"]) == (2, True)


def test_pull_without_counts_still_reports_more_rows(api, company):
    save_products(company.id, [factories.build_product_draft() for _ in range(1000)])

    page = api.get("/sync?includeCounts=false").json["tables"]["skus"]

    assert (page["hasMore"], page["remainingCount"]) == (True, None)


def test_deleted_product_is_removed_with_its_skus(api, company):
    sku = factories.create_sku(company)
    first_tables = pull_tables(api)

    delete_products([sku.product_id], company_id=company.id)
    tables = pull_tables(api, first_tables)

    assert tables["products"]["removedIds"] == [str(sku.product_id)]
    assert tables["skus"]["removedIds"] == [str(sku.id)]
    assert count_changes(tables) == 2


def test_deactivated_product_is_removed_with_its_skus(api, company):
    sku = factories.create_sku(company)
    first_tables = pull_tables(api)

    factories.update_product(sku.product, active=False)
    tables = pull_tables(api, first_tables)

    assert tables["products"]["removedIds"] == [str(sku.product_id)]
    assert tables["skus"]["removedIds"] == [str(sku.id)]


def test_reactivated_product_returns_with_its_skus(api, company):
    product = factories.create_product(company, active=False)
    first_tables = pull_tables(api)

    factories.update_product(product, active=True)
    tables = pull_tables(api, first_tables)

    assert get_row_ids(tables["products"]) == [str(product.id)]
    assert get_row_ids(tables["skus"]) == [str(product.skus[0].id)]


def test_document_search_text_has_the_pinyin_of_its_title_and_folder(api, company):
    factories.create_document(company, title="价目表", folder="培训")

    [row] = pull_tables(api)["documents"]["rows"]

    assert {"jiamubiao", "jmb", "peixun", "px"} <= set(row["searchText"].split())


def test_deleted_document_is_removed(api, company):
    document = factories.create_document(company)
    first_tables = pull_tables(api)

    delete_documents([document.id], company_id=company.id)

    assert pull_tables(api, first_tables)["documents"]["removedIds"] == [str(document.id)]


def test_company_settings_reach_the_device(api, company):
    first_tables = pull_tables(api)

    factories.update_record(company, allow_discount_edit=False)

    assert pull_tables(api, first_tables)["company"]["rows"][0]["allowDiscountEdit"] is False


def test_salesperson_pulls_nothing_of_a_colleague(api, company):
    factories.create_quotation(factories.create_salesperson(company))

    tables = pull_tables(api)

    assert count_changes({name: tables[name] for name in ("clients", "quotations")}) == 0


def test_administrator_pulls_every_quotation_of_the_company(admin, salesperson):
    quotation = factories.create_quotation(salesperson)

    tables = pull_tables(factories.create_api_client(admin))

    assert get_row_ids(tables["quotations"]) == [str(quotation.id)]


def test_new_administrator_pulls_quotations_older_than_the_cursor(api, company, salesperson):
    older_quotation = factories.create_quotation(factories.create_salesperson(company))
    factories.create_quotation(salesperson)
    first_tables = pull_tables(api)

    factories.update_record(salesperson, role=Role.ADMIN)

    assert str(older_quotation.id) in get_row_ids(pull_tables(api, first_tables)["quotations"])


def test_completed_pull_records_the_last_sync(api, salesperson):
    pull_tables(api)

    assert salesperson.last_sync_at is not None


def test_response_is_compressed(api):
    response = api.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert "tables" in json.loads(gzip.decompress(response.data))


@pytest.mark.parametrize("since", ["yesterday", "[]", '{"skus": 1}', '{"skus": "2027-03-15"}'])
def test_invalid_since_is_refused(api, since):
    response = api.get("/sync", query_string={"since": since})

    assert response.status_code == 422
    assert response.json["details"] == {"field": "since"}


def test_empty_since_starts_from_the_beginning(api):
    assert api.get("/sync?since=").json["tables"] == pull_tables(api)
