from functools import partial
from io import BytesIO

from samplecase.limits import MAX_JSON_BYTES
from tests import factories
from tests.api_requests import put_pdf, run_concurrently
from tests.factories import PDF_BYTES


def test_uploaded_pdf_is_served_unchanged(api, quotation):
    pdf_url = put_pdf(api, quotation.id).json["pdfUrl"]

    response = api.get(pdf_url)

    assert (response.mimetype, response.data) == ("application/pdf", PDF_BYTES)


def test_unauthorized_upload_is_read_to_its_end_before_the_refusal(anonymous_api, quotation):
    body = BytesIO(PDF_BYTES + bytes(MAX_JSON_BYTES))

    response = anonymous_api.put(f"/quotations/{quotation.id}/pdf", input_stream=body)

    assert (response.status_code, len(body.read())) == (401, 0)


def test_second_upload_does_not_replace_the_signed_pdf(api, quotation):
    put_pdf(api, quotation.id)

    pdf_url = put_pdf(api, quotation.id, b"%PDF-1.7 another document").json["pdfUrl"]

    assert api.get(pdf_url).data == PDF_BYTES


def test_concurrent_uploads_email_only_the_pdf_that_is_kept(api, salesperson, sent_emails):
    quotation = factories.create_quotation(salesperson, copy_recipient_email="marta@example.com")
    contents = [PDF_BYTES + bytes([index]) for index in range(4)]

    run_concurrently([partial(put_pdf, api, quotation.id, content) for content in contents])

    attachments = [attachment.data for email in sent_emails for attachment in email.attachments]
    assert attachments == [api.get(f"/quotations/{quotation.id}/pdf").data]


def test_pdf_can_exceed_the_json_limit(api, quotation):
    assert put_pdf(api, quotation.id, PDF_BYTES + bytes(11 * 1024 * 1024)).status_code == 200


def test_file_that_is_not_a_pdf_is_refused(api, quotation):
    response = put_pdf(api, quotation.id, b"<html>Sign in to the Wi-Fi</html>")

    assert (response.json["code"], quotation.pdf_url) == ("unsupported_file", None)


def test_interrupted_upload_is_not_stored(api, quotation):
    # gunicorn reports a disconnected client as the end of the stream.
    environ = {"CONTENT_LENGTH": "5000", "wsgi.input_terminated": True}

    response = put_pdf(api, quotation.id, environ_overrides=environ)

    assert (response.status_code, quotation.pdf_url) == (400, None)


def test_pdf_is_not_found_before_its_upload(api, quotation):
    assert api.get(f"/quotations/{quotation.id}/pdf").status_code == 404


def test_administrator_can_download_the_pdf(admin, salesperson):
    quotation = factories.create_quotation(salesperson, pdf=PDF_BYTES)

    assert factories.create_api_client(admin).get(quotation.pdf_url).data == PDF_BYTES


def test_administrator_cannot_upload_the_pdf_of_a_salesperson(admin, quotation):
    assert put_pdf(factories.create_api_client(admin), quotation.id).status_code == 404


def test_signature_is_served_unchanged(api, salesperson):
    signature_png = factories.build_image_bytes(color="navy")
    quotation = factories.create_quotation(salesperson, signature_png=signature_png)

    assert api.get(quotation.signature_url).data == signature_png
