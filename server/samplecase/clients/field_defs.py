"""Changes a company's client field definitions. The caller holds the catalog lock."""

from sqlalchemy import Select

from samplecase.accounts.models import Company
from samplecase.accounts.schemas import ClientFieldDef
from samplecase.clients.models import Client
from samplecase.clients.schemas import ClientFieldValues
from samplecase.clients.services import set_client_fields
from samplecase.database import db, select_records
from samplecase.errors import NotFoundError
from samplecase.ordering import move_item


def get_field_def(company: Company, key: str) -> ClientFieldDef:
    for field_def in company.client_field_defs:
        if field_def.key == key:
            return field_def
    raise NotFoundError(f"ClientFieldDef key={key!r} not found")


def save_field_def(company: Company, field_def: ClientFieldDef) -> None:
    """Replaces the definition with the same key, or appends field_def."""
    defs_by_key = {stored_def.key: stored_def for stored_def in company.client_field_defs}
    company.client_field_defs = list((defs_by_key | {field_def.key: field_def}).values())


def reorder_field_def(company: Company, field_def: ClientFieldDef, offset: int) -> None:
    company.client_field_defs = move_item(company.client_field_defs, field_def, offset)


def select_clients_with_value(company: Company, key: str) -> Select[Client]:
    return select_records(Client, company.id).where(Client.custom[key].as_string() != "")


def delete_field_def(company: Company, key: str) -> None:
    """Also deletes the clients' values, so the caller holds the clients lock too."""
    company.client_field_defs = [
        field_def for field_def in company.client_field_defs if field_def.key != key
    ]
    for client in db.session.scalars(select_clients_with_value(company, key)):
        values = ClientFieldValues.model_validate(client)
        del values.custom[key]
        set_client_fields(client, values, client.hidden_keys)
