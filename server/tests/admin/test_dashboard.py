from datetime import UTC, datetime, timedelta

from tests import factories
from tests.factories import update_record


def create_sale(salesperson, price, *, currency="USD", product_name="Everyday Mug", **values):
    product = factories.create_product(salesperson.company, name=product_name)
    lines = [factories.build_quote_line(product.skus[0], unit_price=price)]
    quotation = factories.create_quotation(salesperson, lines=lines, currency=currency)
    return update_record(quotation, **values)


def read_chart(page):
    return [bar["aria-label"] for bar in page.html.select(".bar-chart svg")]


def test_new_company_sees_the_checklist(browser):
    assert browser.open("/admin/").get_texts(".setup-progress") == ["0 of 5 done"]


def test_checklist_marks_a_finished_step(browser, company):
    factories.create_product(company)

    assert browser.open("/admin/").get_texts("li:has(.badge) h3") == ["Add your products"]


def test_chart_never_sums_currencies(browser, salesperson):
    create_sale(salesperson, "100", currency="USD")
    create_sale(salesperson, "70", currency="EUR")

    assert read_chart(browser.open("/admin/?currency=USD"))[-1] == "$100.00"
    assert read_chart(browser.open("/admin/?currency=EUR"))[-1] == "€70.00"


def test_chart_has_a_bar_for_each_week(browser, salesperson):
    create_sale(salesperson, "100", submitted_at=datetime.now(UTC) - timedelta(weeks=2))

    assert read_chart(browser.open("/admin/"))[-4:] == ["$0.00", "$100.00", "$0.00", "$0.00"]


def test_rejected_quotations_do_not_count(browser, salesperson):
    create_sale(salesperson, "100", status="rejected")

    assert set(read_chart(browser.open("/admin/"))) == {"$0.00"}


def test_rankings_put_the_highest_value_first(browser, company):
    create_sale(factories.create_salesperson(company, name="Lin"), "10", product_name="Mug")
    create_sale(factories.create_salesperson(company, name="Sam"), "40", product_name="Vase")

    assert browser.open("/admin/").get_texts(".columns .row-link") == ["Vase", "Mug", "Sam", "Lin"]


def test_longest_waiting_quotation_comes_first(browser, salesperson):
    newer = create_sale(salesperson, "10")
    older = create_sale(salesperson, "10", submitted_at=datetime.now(UTC) - timedelta(days=1))
    create_sale(salesperson, "10", status="accepted")

    assert browser.open("/admin/").get_texts("small.text-nowrap") == [older.number, newer.number]
