"""Tells a job that is running from one whose worker was killed.

A worker holds an advisory lock on a connection of its own. PostgreSQL releases the lock when that
connection closes, however the worker ends.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, func, select

from samplecase.database import db


def build_lock_key(job_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(str(job_id), 0)


@contextmanager
def hold_worker_lock(job_id: UUID) -> Iterator[Connection]:
    """Yields the lock's connection, which commits each statement at once."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # A pooled connection would stay open, and keep the lock.
        connection.detach()
        connection.execute(select(func.pg_advisory_lock(build_lock_key(job_id))))
        yield connection


def has_worker(job_id: UUID) -> bool:
    """After False, no worker can take the job until the session's transaction ends."""
    return not db.session.scalar(select(func.pg_try_advisory_xact_lock(build_lock_key(job_id))))
