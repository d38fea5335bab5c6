"""Creates and drops the databases of development and of the tests."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from psycopg.rows import TupleRow


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def connect_to_cluster(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=10)


def create_database(database_url: str) -> None:
    """Does nothing when the database exists."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def copy_database(source_url: str, target_url: str) -> None:
    # The default strategy leaves the copy in shared buffers, for later queries to write out.
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY")
    names = [sql.Identifier(get_database_name(url)) for url in (target_url, source_url)]
    with connect_to_cluster(target_url) as connection:
        connection.execute(statement.format(*names))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_cluster(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))
