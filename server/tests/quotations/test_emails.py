from functools import partial

from samplecase.accounts.services import deactivate_user
from tests import factories
from tests.api_requests import post_quotation, put_pdf, run_concurrently
from tests.factories import PDF_BYTES, build_submission

BUYER_EMAIL = "buyer@example.com"


def test_only_active_administrators_of_the_company_are_notified(
    api, company, admin, salesperson, sent_emails
):
    deactivate_user(factories.create_admin(company))
    factories.create_admin(factories.create_company())

    post_quotation(api, build_submission(salesperson))

    assert [email.recipients for email in sent_emails] == [[admin.email]]


def test_notification_has_the_total_and_a_link(api, admin, salesperson, sent_emails):
    submission = build_submission(salesperson)

    post_quotation(api, submission)

    assert "USD 120.00" in sent_emails[0].body
    assert f"http://localhost/admin/quotations/{submission.id}" in sent_emails[0].body


def test_repeated_submission_notifies_once(api, admin, salesperson, sent_emails):
    submission = build_submission(salesperson)

    post_quotation(api, submission)
    post_quotation(api, submission)

    assert len(sent_emails) == 1


def test_client_copy_waits_for_the_pdf(api, salesperson, sent_emails):
    post_quotation(api, build_submission(salesperson, copy_recipient_email=BUYER_EMAIL))

    assert sent_emails == []


def test_client_copy_has_the_signed_pdf(api, salesperson, sent_emails):
    quotation = factories.create_quotation(
        salesperson, number="LW-20270315-004", copy_recipient_email=BUYER_EMAIL
    )

    put_pdf(api, quotation.id)

    [email] = sent_emails
    [attachment] = email.attachments
    assert (email.recipients, email.reply_to) == ([BUYER_EMAIL], salesperson.email)
    assert (attachment.filename, attachment.data) == ("LW-20270315-004.pdf", PDF_BYTES)


def test_concurrent_uploads_send_one_client_copy(api, salesperson, sent_emails):
    quotation = factories.create_quotation(salesperson, copy_recipient_email=BUYER_EMAIL)

    run_concurrently([partial(put_pdf, api, quotation.id)] * 4)

    assert len(sent_emails) == 1


def test_client_copy_has_the_language_and_the_number_of_the_pdf(
    api, company, salesperson, sent_emails
):
    submission = build_submission(salesperson, copy_recipient_email=BUYER_EMAIL)
    post_quotation(api, submission, pdfLanguage="zh", originalNumber="LW-20270315-001")

    put_pdf(api, submission.id)

    assert sent_emails[0].subject == f"{company.name} 报价单 LW-20270315-001"


def test_no_client_copy_is_sent_without_a_recipient(api, salesperson, sent_emails):
    put_pdf(api, factories.create_quotation(salesperson).id)

    assert sent_emails == []
