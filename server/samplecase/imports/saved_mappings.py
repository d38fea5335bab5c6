"""Remembers how the administrator matched a file's columns, for the next file like it."""

from collections.abc import Sequence
from uuid import UUID

from samplecase.accounts.models import Company
from samplecase.database import db, select_records
from samplecase.imports.fields import TEMPLATE_HEADERS, parse_header
from samplecase.imports.models import SavedColumnMapping
from samplecase.imports.parsing.columns import Column, build_mapping, match_columns

# The share of headers that two files have in common when one is an edition of the other.
MIN_HEADER_SIMILARITY = 0.6


def find_similar_record(company_id: UUID, columns: Sequence[Column]) -> SavedColumnMapping | None:
    labels = {column.label for column in columns}

    def calculate_similarity(record: SavedColumnMapping) -> float:
        return len(labels.intersection(record.labels)) / len(labels.union(record.labels))

    records = db.session.scalars(select_records(SavedColumnMapping, company_id))
    record = max(records, key=calculate_similarity, default=None)
    return record if record and calculate_similarity(record) >= MIN_HEADER_SIMILARITY else None


def is_template(columns: Sequence[Column]) -> bool:
    """An export must import unchanged, whatever was once chosen for a file like it."""
    labels = {column.label for column in columns}
    return labels.issuperset(TEMPLATE_HEADERS.values()) and all(map(parse_header, labels))


def find_saved_mapping(company_id: UUID, columns: Sequence[Column]) -> dict[str, str]:
    record = None if is_template(columns) else find_similar_record(company_id, columns)
    return record.mapping if record else {}


def save_mapping(company: Company, columns: Sequence[Column]) -> None:
    """Stores the choices that differ from the automatic matches."""
    automatic_mapping = build_mapping(match_columns(columns, {}, company.base_currency))
    mapping = dict(build_mapping(columns).items() - automatic_mapping.items())
    if record := find_similar_record(company.id, columns):
        db.session.delete(record)
    if mapping:
        labels = [column.label for column in columns]
        db.session.add(SavedColumnMapping(company_id=company.id, labels=labels, mapping=mapping))
