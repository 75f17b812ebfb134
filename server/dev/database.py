"""Creates the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from wendlog.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql:///wendlog"
SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database of database_url if it does not exist, and migrate it."""
    name = make_url(database_url).database or ""
    with _connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    name = f"wendlog_temporary_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url)
        yield url
    finally:
        with _connect_to_cluster(url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@contextmanager
def _connect_to_cluster(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()
