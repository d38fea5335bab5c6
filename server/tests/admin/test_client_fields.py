from tests.factories import create_client


def list_labels(company):
    return [field_def.label for field_def in company.client_field_defs]


def test_choice_field_takes_one_option_from_each_line(browser, company):
    values = {"label": "Client type", "type": "choice", "options": "Hotel\r\n\r\n Retail \r\nHotel"}

    browser.open("/admin/clients/fields/new").submit(values)

    assert company.client_field_defs[-1].options == ["Hotel", "Retail"]


def test_choice_field_needs_an_option(browser):
    page = browser.open("/admin/clients/fields/new").submit({"label": "Type", "type": "choice"})

    assert page.get_errors() == {"options": "Enter at least one choice."}


def test_label_of_another_field_is_refused(browser):
    page = browser.open("/admin/clients/fields/new").submit({"label": "phone"})

    assert page.get_errors() == {"label": "This name is already in use."}


def test_renamed_field_keeps_its_key_and_position(browser, company):
    browser.open("/admin/clients/fields/phone/edit").submit({"label": "Mobile"})

    first_def = company.client_field_defs[0]
    assert (first_def.key, first_def.label) == ("phone", "Mobile")


def test_field_moves_up(browser, company):
    browser.post("/admin/clients/fields/address/move/up")

    assert list_labels(company) == ["Phone", "Address", "Email"]


def test_delete_dialog_counts_the_clients_with_a_value(browser, salesperson):
    create_client(salesperson, custom={"phone": "555 0134"})
    create_client(salesperson)

    assert "1 client has a value" in browser.open("/admin/clients/fields/phone/delete").text


def test_deleted_field_takes_its_values_with_it(browser, company, salesperson):
    client = create_client(salesperson, custom={"phone": "555 0134", "address": "Hamburg"})

    browser.open("/admin/clients/fields/phone/delete").submit()

    assert list_labels(company) == ["Email", "Address"]
    assert client.custom == {"address": "Hamburg"}
