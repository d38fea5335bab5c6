"""Remembers how the administrator matched a file's columns, for the next file like it."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from samplecase.database import db, select_records
from samplecase.imports.fields import is_template
from samplecase.imports.models import SavedColumnMapping
from samplecase.imports.parsing.matched_tables import MatchedTable, build_mapping

# The share of headers that two files have in common when one is an edition of the other.
MIN_HEADER_SIMILARITY = 0.6


@dataclass(frozen=True)
class MappingChoices:
    # Every column of the file.
    labels: list[str]
    # The matches that differ from the automatic ones.
    mapping: dict[str, str]


def find_similar_record(company_id: UUID, labels: set[str]) -> SavedColumnMapping | None:
    def calculate_similarity(record: SavedColumnMapping) -> float:
        return len(labels.intersection(record.labels)) / len(labels.union(record.labels))

    records = db.session.scalars(select_records(SavedColumnMapping, company_id))
    record = max(records, key=calculate_similarity, default=None)
    return record if record and calculate_similarity(record) >= MIN_HEADER_SIMILARITY else None


def find_saved_mapping(company_id: UUID, tables: Sequence[MatchedTable]) -> dict[str, str]:
    labels = set(build_mapping(tables))
    # An export must import unchanged, whatever was once chosen for a file like it.
    record = None if is_template(labels) else find_similar_record(company_id, labels)
    return record.mapping if record else {}


def find_mapping_choices(tables: Sequence[MatchedTable]) -> MappingChoices:
    automatic_mapping = build_mapping([table.apply_mapping({}) for table in tables])
    mapping = dict(build_mapping(tables).items() - automatic_mapping.items())
    return MappingChoices(list(automatic_mapping), mapping)


def save_mapping(company_id: UUID, choices: MappingChoices) -> None:
    if record := find_similar_record(company_id, set(choices.labels)):
        db.session.delete(record)
    if choices.mapping:
        db.session.add(SavedColumnMapping(company_id=company_id, **asdict(choices)))
