from datetime import UTC, datetime, timedelta
from io import BytesIO
from typing import Any

from dev.seed.demo_files import read_demo_json
from dev.seed.signed_files import draw_quotation_pdf, draw_signature
from dev.submissions import build_quote_line, build_submission
from samplecase.accounts.models import User
from samplecase.catalog.models import Sku
from samplecase.clients.models import Client
from samplecase.clients.schemas import ClientFieldValues, ClientNote, ClientNoteKind
from samplecase.clients.services import append_notes, create_client
from samplecase.database import db, generate_id, select_records
from samplecase.dates import get_local_date
from samplecase.quotations.models import Quotation
from samplecase.quotations.schemas import QuotationStatus
from samplecase.quotations.services import attach_pdf, change_quotation_status
from samplecase.quotations.submission import submit_quotation


def get_past_time(days_ago: int) -> datetime:
    return datetime.now(UTC) - timedelta(days=days_ago)


def seed_client(entry: Any, owner: User) -> Client:
    values = ClientFieldValues.model_validate({"important": False, "active": True, **entry})
    client = create_client(owner, values, hidden_keys=entry.get("hiddenKeys", []))
    notes = [
        ClientNote(
            id=generate_id(),
            kind=ClientNoteKind.VISIT,
            text=note["text"],
            field_values=None,
            author_name=owner.name,
            created_at=get_past_time(note["daysAgo"]),
        )
        for note in entry.get("notes", [])
    ]
    append_notes(client, notes)
    return client


def backdate_quotation(quotation: Quotation) -> None:
    """Moves the submission to the time of signing, with one day between status changes."""
    quotation.submitted_at = quotation.signed_at
    quotation.status_history = [
        change.model_copy(update={"changed_at": quotation.signed_at + timedelta(days=index)})
        for index, change in enumerate(quotation.status_history)
    ]


def seed_quotation(entry: Any, client: Client, skus: dict[str, Sku], admin: User) -> None:
    signed_at = get_past_time(entry["daysAgo"])
    signing_date = get_local_date(signed_at, admin.company.time_zone)
    lines = [
        build_quote_line(
            skus[line["skuCode"]],
            qty=line["qty"],
            currency=entry["currency"],
            unit_price=line.get("unitPrice"),
            line_discount_pct=line.get("lineDiscountPct", "0"),
        )
        for line in entry["lines"]
    ]
    submission = build_submission(
        client,
        lines,
        number=f"{client.owner.owner_code}-{signing_date:%Y%m%d}-001",
        signature_png=draw_signature(client.contact),
        signed_at=signed_at,
        currency=entry["currency"],
        order_discount_pct=entry.get("orderDiscountPct", "0"),
    )
    quotation = submit_quotation(submission, client.owner)
    attach_pdf(
        quotation.id,
        BytesIO(draw_quotation_pdf(quotation)),
        expected_size=None,
        sender=client.owner,
    )
    for status, note in entry["statusNotes"].items():
        change_quotation_status(quotation.id, QuotationStatus(status), admin=admin, note=note)
    backdate_quotation(quotation)


def seed_sales(*, salesperson: User, admin: User) -> None:
    skus = {sku.code: sku for sku in db.session.scalars(select_records(Sku, admin.company_id))}
    for client_entry in read_demo_json("clients.json"):
        client = seed_client(client_entry, salesperson)
        for quotation_entry in client_entry["quotations"]:
            seed_quotation(quotation_entry, client, skus, admin)
