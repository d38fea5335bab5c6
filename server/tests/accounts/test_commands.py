import shlex

from sqlalchemy import text

from samplecase.database import db
from tests import factories
from tests.api_requests import log_in
from tests.commands import run_command

CREATE_COMPANY = "create-company --name Acme --base-currency EUR --admin-email ada@example.com"
CREATE_USER = "create-user --company-name Acme --email lin@example.com --name Lin --owner-code lw"


def run_command_line(command_line):
    """Answers the command's password prompts."""
    return run_command(*shlex.split(command_line), input=f"{factories.PASSWORD}\n" * 2)


def test_create_company_adds_an_administrator(anonymous_api):
    run_command_line(CREATE_COMPANY)

    body = log_in(anonymous_api, "ada@example.com").json

    assert (body["user"]["role"], body["company"]["currencies"]) == ("admin", ["EUR"])


def test_new_company_has_phone_email_and_address_fields(company):
    assert [field.label for field in company.client_field_defs] == ["Phone", "Email", "Address"]


def test_chinese_company_has_chinese_field_labels(anonymous_api):
    run_command_line(f"{CREATE_COMPANY} --language zh")

    field_defs = log_in(anonymous_api, "ada@example.com").json["company"]["clientFieldDefs"]

    assert [field_def["label"] for field_def in field_defs] == ["电话", "邮箱", "地址"]


def test_create_company_refuses_a_name_in_use():
    factories.create_company(name="Acme")

    result = run_command_line(CREATE_COMPANY)

    assert (result.exit_code, result.stderr) == (1, "Error: name='Acme' is already in use\n")


def test_create_user_adds_a_salesperson(anonymous_api):
    factories.create_company(name="Acme")

    run_command_line(CREATE_USER)

    user = log_in(anonymous_api, "lin@example.com").json["user"]
    assert (user["role"], user["ownerCode"]) == ("salesperson", "LW")


def test_create_user_refuses_an_unknown_company():
    assert "name='Acme' not found" in run_command_line(CREATE_USER).stderr


def test_create_user_refuses_an_owner_code_in_use():
    factories.create_salesperson(factories.create_company(name="Acme"), owner_code="LW")

    assert "owner_code='LW' is already in use" in run_command_line(CREATE_USER).stderr


def test_create_user_refuses_the_email_of_any_other_user(company):
    factories.create_company(name="Acme")
    factories.create_salesperson(company, email="Lin@example.com")

    assert "email='lin@example.com' is already in use" in run_command_line(CREATE_USER).stderr


def test_create_company_refuses_an_unknown_currency():
    assert "ISO 4217" in run_command_line(CREATE_COMPANY.replace("EUR", "RMB")).stderr


def test_create_user_refuses_an_empty_name():
    factories.create_company(name="Acme")

    assert "name must not be empty" in run_command_line(CREATE_USER.replace("Lin", "' '")).stderr


def test_command_without_the_schema_names_the_migration_command():
    db.session.execute(text("SET LOCAL search_path = ''"))

    assert "samplecase db upgrade" in run_command_line(CREATE_COMPANY).stderr
