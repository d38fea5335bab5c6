from tests import factories


def create_records_named_harbor(company):
    salesperson = factories.create_salesperson(company)
    client = factories.create_client(salesperson, name="Harbor Hotel")
    factories.create_quotation(salesperson, client=client)
    factories.create_product(company, name="Harbor Mug")
    factories.create_document(company, title="Harbor pitch")


def test_search_finds_each_kind_of_record(browser, company):
    create_records_named_harbor(company)

    names = browser.open("/admin/search?q=harbor").get_texts(".row-link")

    assert names == ["Harbor Hotel", "Harbor Hotel", "Harbor Mug", "Harbor pitch"]


def test_search_finds_nothing_of_another_company(browser):
    create_records_named_harbor(factories.create_company())

    assert browser.open("/admin/search?q=harbor").get_texts("#matches h2") == ["Nothing found"]


def test_product_with_the_exact_code_comes_first(browser, company):
    factories.create_product(company, code="MG-10", name="Everyday Mug")
    factories.create_product(company, code="MG-1", name="Travel Mug")

    names = browser.open("/admin/search?q=MG-1").get_texts(".row-link")

    assert names == ["Travel Mug", "Everyday Mug"]
