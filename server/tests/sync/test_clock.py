import json
from functools import partial
from random import Random

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import DBAPIError

from samplecase.accounts.models import User
from samplecase.catalog.models import Tag
from samplecase.catalog.tags import create_tag
from samplecase.database import db
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.cursor import parse_cursor
from samplecase.sync.models import SyncClock, SyncGroup
from samplecase.sync.services import pull_changes
from tests import factories
from tests.api_requests import post_quotation, run_concurrently

WRITER_COUNT = 4
TRANSACTIONS_PER_WRITER = 15


class TagReplica:
    """A device's copy of the tag names, pulled in small pages."""

    def __init__(self, user_id):
        self.user_id = user_id
        self.cursors = {}
        self.names = {}

    def pull_all_pages(self):
        has_more = True
        while has_more:
            user = db.session.get(User, self.user_id)
            tables = json.loads(pull_changes(user, self.cursors, max_rows=7))["tables"]
            db.session.rollback()
            self.names |= {row["id"]: row["name"] for row in tables["tags"]["rows"]}
            self.cursors = {
                name: parse_cursor(page["cursor"])
                for name, page in tables.items()
                if page["cursor"]
            }
            has_more = tables["tags"]["hasMore"]


def write_tags(company_id, seed):
    random = Random(seed)
    for index in range(TRANSACTIONS_PER_WRITER):
        create_tag(company_id, name=f"created {seed}.{index}")
        random.choice(db.session.scalars(select(Tag)).all()).name = f"renamed {seed}.{index}"
        db.session.flush()
        if random.random() < 0.1:
            db.session.rollback()
        else:
            db.session.commit()


def test_paging_reader_skips_no_row_of_concurrent_writers(company, salesperson):
    company_id = company.id
    replica = TagReplica(salesperson.id)
    running_seeds = set(range(WRITER_COUNT))

    def run_writer(seed):
        try:
            write_tags(company_id, seed)
        finally:
            running_seeds.remove(seed)

    def run_reader():
        while running_seeds:
            replica.pull_all_pages()

    run_concurrently([run_reader, *(partial(run_writer, seed) for seed in running_seeds)])
    replica.pull_all_pages()

    assert replica.names == {str(tag.id): tag.name for tag in db.session.scalars(select(Tag))}


def test_transaction_that_starts_first_and_commits_last_is_pulled(app, company, salesperson):
    company_id = company.id
    replica = TagReplica(salesperson.id)
    db.session.execute(select(1))
    with app.app_context():
        factories.commit_record(create_tag(company_id, name="Started second"))
        replica.pull_all_pages()

    factories.commit_record(create_tag(company_id, name="Started first"))
    replica.pull_all_pages()

    assert set(replica.names.values()) == {"Started first", "Started second"}


def test_write_without_the_lock_raises(company):
    factories.create_tag(company)

    with pytest.raises(DBAPIError, match="was not called"):
        db.session.execute(update(Tag).values(name="New"))


def test_clock_increases_after_the_system_time_goes_back(company):
    future_time = company.updated_at.replace(year=2100, day=1)
    db.session.execute(update(SyncClock).values(changed_at=future_time))
    db.session.commit()

    assert factories.create_tag(company).updated_at > future_time


def test_lock_refreshes_objects_that_were_loaded_before_it(app, company):
    tag = factories.create_tag(company, name="Old")
    tag_id, company_id = tag.id, tag.company_id
    with app.app_context():
        factories.update_record(db.session.get(Tag, tag_id), name="New")

    lock_sync_groups(company_id, SyncGroup.CATALOG)

    assert tag.name == "New"


def test_lock_keeps_changes_that_were_made_before_it(salesperson):
    company_id = salesperson.company_id
    salesperson.name = "Lin Wei"

    lock_sync_groups(company_id, SyncGroup.CLIENTS)

    assert salesperson.name == "Lin Wei"


def test_catalog_lock_does_not_block_a_submission(api, salesperson):
    submission = factories.build_submission(salesperson)
    lock_call = func.lock_sync_group(salesperson.company_id, SyncGroup.CATALOG.value)

    with db.engine.begin() as import_connection:
        import_connection.execute(select(lock_call))
        response = post_quotation(api, submission)

    assert response.status_code == 200
