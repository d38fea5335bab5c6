import re
from datetime import UTC, datetime, timedelta

import pytest

from samplecase.accounts.passwords import create_password_link
from tests import factories
from tests.api_requests import log_in, run_concurrently
from tests.browser import Browser, create_browser
from tests.factories import PASSWORD

INVITED_EMAIL = "lin@example.com"


def invite_member(browser, **changes):
    """Returns the new member's page, or the dialog when the invitation is refused."""
    values = {"name": "林伟", "email": INVITED_EMAIL} | changes
    dialog = browser.open("/admin/team/invite").submit(values)
    return browser.open(dialog.response.location) if dialog.response.location else dialog


def test_emailed_invitation_lets_a_salesperson_sign_in_to_the_app(
    browser, sent_emails, anonymous_api
):
    invite_member(browser)

    Browser().open(re.search(r"http\S+", sent_emails[0].body)[0]).submit({"password": PASSWORD})

    assert log_in(anonymous_api, INVITED_EMAIL).status_code == 200


def test_invitation_link_works_without_an_email(browser, company, sent_emails):
    page = invite_member(browser, send_email=None)

    link = page.html.select_one(".copyable-link input")["value"]
    assert Browser().open(link).get_texts("h1") == [f"Join {company.name}"]
    assert sent_emails == []


def test_invitation_is_written_in_the_chosen_language(browser, sent_emails):
    invite_member(browser, language="zh")

    assert sent_emails[0].subject.startswith("邀请您")


def test_owner_code_defaults_to_unused_initials(browser, company):
    factories.create_salesperson(company, owner_code="LW")

    assert invite_member(browser, name="林伟").get_form_values()["owner_code"] == "LW2"


@pytest.mark.parametrize("field_name", ["email", "owner_code"])
def test_value_of_another_member_is_refused(browser, salesperson, field_name):
    page = invite_member(browser, **{field_name: getattr(salesperson, field_name)})

    assert page.get_errors() == {field_name: "Someone else already uses this."}


def test_corrected_email_invalidates_the_earlier_link(browser, salesperson):
    link = create_password_link(salesperson)

    browser.open(f"/admin/team/{salesperson.id}").submit({"email": "corrected@example.com"})

    assert Browser().open(link).status_code == 410


def test_password_reset_emails_the_member(browser, salesperson, sent_emails):
    browser.open(f"/admin/team/{salesperson.id}/password-link").submit()

    assert [email.recipients for email in sent_emails] == [[salesperson.email]]


def test_deactivation_revokes_the_app_tokens(browser, salesperson, api):
    browser.open(f"/admin/team/{salesperson.id}/deactivate").submit()

    assert api.get("/sync").status_code == 401


def test_deactivation_can_reassign_the_clients(browser, admin, salesperson):
    client = factories.create_client(salesperson)

    browser.open(f"/admin/team/{salesperson.id}/deactivate").submit({"new_owner_id": admin.id})

    assert (client.owner_id, salesperson.active) == (admin.id, False)


def test_reactivated_member_can_sign_in(browser, salesperson, anonymous_api):
    factories.update_record(salesperson, active=False)

    browser.open(f"/admin/team/{salesperson.id}/reactivate").submit()

    assert log_in(anonymous_api, salesperson.email).status_code == 200


def test_last_administrator_cannot_be_deactivated(browser, admin):
    page = browser.open(f"/admin/team/{admin.id}/deactivate").submit()

    assert "This is the only administrator" in page.text
    assert admin.active


def test_last_administrator_cannot_be_demoted_while_another_is_only_invited(
    browser, company, admin
):
    factories.create_admin(company, password=None)

    page = browser.open(f"/admin/team/{admin.id}").submit({"role": "salesperson"})

    assert "This is the only administrator" in page.get_errors()["role"]


def test_two_administrators_cannot_deactivate_each_other_at_once(browser, company, admin):
    other_admin = factories.create_admin(company)
    dialogs = [
        browser.open(f"/admin/team/{other_admin.id}/deactivate"),
        create_browser(other_admin).open(f"/admin/team/{admin.id}/deactivate"),
    ]

    run_concurrently([dialog.submit for dialog in dialogs])

    assert {admin.active, other_admin.active} == {True, False}


def test_list_shows_the_last_sync(browser, salesperson):
    factories.update_record(salesperson, last_sync_at=datetime.now(UTC) - timedelta(hours=3))

    assert "3 hours ago" in browser.open("/admin/team").text
