import pytest

from tests import factories
from tests.api_requests import pull_tables


def pull_company(api):
    return pull_tables(api)["company"]["rows"][0]


def test_settings_reach_the_app(browser, api):
    changes = {
        "time_zone": "Europe/Berlin",
        "quotation_valid_days": "14",
        "allow_discount_edit": None,
    }

    browser.open("/admin/settings").submit(changes)

    row = pull_company(api)
    assert (row["timeZone"], row["quotationValidDays"], row["allowDiscountEdit"]) == (
        "Europe/Berlin",
        14,
        False,
    )


def test_main_currency_comes_first_and_once(browser, company):
    changes = {"base_currency": "EUR", "other_currencies": ["CNY", "EUR"]}

    browser.open("/admin/settings").submit(changes)

    assert (company.base_currency, company.currencies) == ("EUR", ["EUR", "CNY"])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("time_zone", "Mars/Olympus"),
        ("base_currency", "ABC"),
        ("quotation_valid_days", "0"),
        ("quotation_valid_days", "1.5"),
    ],
)
def test_invalid_setting_is_refused_at_its_field(browser, field_name, value):
    page = browser.open("/admin/settings").submit({field_name: value})

    assert list(page.get_errors()) == [field_name]


def test_name_of_another_company_is_refused(browser):
    page = browser.open("/admin/settings").submit({"name": factories.create_company().name})

    assert page.get_errors() == {"name": "This name is already in use."}


def test_branding_reaches_the_app(browser, company, api):
    logo = factories.create_image(company)

    browser.open("/admin/branding").submit({"logo_id": logo.id, "primary_color": "#0f766e"})

    row = pull_company(api)
    assert (row["logoUrl"], row["primaryColor"]) == (f"/media/{logo.id}", "#0F766E")


def test_logo_can_be_removed(browser, company):
    factories.update_record(company, logo_id=factories.create_image(company).id)

    browser.open("/admin/branding").submit({"logo_id": None})

    assert company.logo_id is None


def test_image_is_refused_as_music(browser, company):
    page = browser.open("/admin/branding").submit({"music_id": factories.create_image(company).id})

    assert list(page.get_errors()) == ["music_id"]
