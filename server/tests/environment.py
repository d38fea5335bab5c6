"""What the tests and control_server.py need to run the application."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from dev.databases import create_database, drop_database
from samplecase.accounts.passwords import password_context


def reduce_password_hash_cost():
    password_context.update(argon2__rounds=1, argon2__memory_cost=8, argon2__parallelism=1)


@contextmanager
def create_temporary_database():
    cluster_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    url = cluster_url.set(database=f"samplecase_test_{uuid4().hex}").render_as_string(
        hide_password=False
    )
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)
