from flask import current_app

from samplecase.accounts.models import User
from samplecase.accounts.schemas import Role
from samplecase.database import db, select_records
from samplecase.mail.services import queue_email
from samplecase.quotations.files import get_pdf_file_name, get_pdf_path
from samplecase.quotations.models import Quotation


def format_total(quotation: Quotation) -> str:
    return f"{quotation.currency} {quotation.total:,.2f}"


def queue_submission_emails(quotation: Quotation) -> None:
    """Queues one email to each active administrator."""
    link = f"{current_app.config['PUBLIC_URL']}/admin/quotations/{quotation.id}"
    query = select_records(User, quotation.company_id).where(User.role == Role.ADMIN, User.active)
    for admin in db.session.scalars(query):
        queue_email(
            "quotation_submitted",
            recipient=admin.email,
            language=admin.language,
            context={"quotation": quotation, "total": format_total(quotation), "link": link},
        )


def queue_client_copy(quotation: Quotation, recipient: str) -> None:
    company = quotation.owner.company
    queue_email(
        "quotation_copy",
        recipient=recipient,
        language=quotation.pdf_language,
        context={"quotation": quotation, "total": format_total(quotation), "company": company},
        reply_to=quotation.owner.email,
        pdf_path=get_pdf_path(quotation),
        pdf_file_name=get_pdf_file_name(quotation),
    )
