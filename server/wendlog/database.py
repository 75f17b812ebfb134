from pydantic_core import to_json
from sqlalchemy import URL, Engine, MetaData, create_engine, make_url

CONNECT_TIMEOUT_SECONDS = 5

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "uq": "uq_%(table_name)s_%(column_0_name)s",
    }
)


def create_database_engine(database_url: str | URL) -> Engine:
    """Create a psycopg engine from a postgresql:// or postgres:// URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Writes pydantic models straight to UTF-8, with their field names as keys.
        json_serializer=lambda value: to_json(value, by_alias=False),
        pool_pre_ping=True,
        hide_parameters=True,
    )
