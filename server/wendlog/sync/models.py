"""Record tables. They have no foreign keys to each other: a child can arrive before its parent."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    Column,
    Date,
    DateTime,
    Double,
    ForeignKey,
    Index,
    Integer,
    Table,
    Text,
    Uuid,
    text,
)

from wendlog.auth.models import users
from wendlog.database import metadata

_Id = Uuid(as_uuid=False)
_Instant = DateTime(timezone=True)


def _define_record_table(name: str, *columns: Column[Any]) -> Table:
    return Table(
        name,
        metadata,
        Column("user_id", ForeignKey(users.c.id, ondelete="CASCADE"), primary_key=True),
        Column("id", _Id, primary_key=True),
        Column("changed_at", _Instant, nullable=False),
        Column("updated_at", _Instant, nullable=False),
        *columns,
        Column("deleted", Boolean, nullable=False),
        Index(f"ix_{name}_changes", "user_id", "changed_at"),
        Index(f"ix_{name}_tombstones", "changed_at", "user_id", postgresql_where=text("deleted")),
    )


tours = _define_record_table(
    "tours",
    Column("name", Text, nullable=False),
    Column("type", Text, nullable=False),
    Column("start_date", Date),
    Column("end_date", Date),
    Column("color", Text, nullable=False),
    Column("symbol", Text, nullable=False),
    Column("tags", ARRAY(Text), nullable=False),
    Column("notes", Text, nullable=False),
    Column("created_at", _Instant, nullable=False),
)

places = _define_record_table(
    "places",
    Column("tour_id", _Id, nullable=False),
    Column("order", Integer, nullable=False),
    Column("name", Text, nullable=False),
    Column("kind", Text, nullable=False),
    Column("symbol", Text, nullable=False),
    Column("color", Text),
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    Column("arrived_at", _Instant),
    Column("left_at", _Instant),
    Column("notes", Text, nullable=False),
)

waypoints = _define_record_table(
    "waypoints",
    Column("tour_id", _Id, nullable=False),
    Column("after_place_id", _Id),
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    Column("recorded_at", _Instant, nullable=False),
    Column("seq", Integer, nullable=False),
    Column("hidden", Boolean, nullable=False),
)

diary_entries = _define_record_table(
    "diary_entries",
    Column("tour_id", _Id),
    Column("place_id", _Id),
    Column("date", Date, nullable=False),
    Column("text", Text, nullable=False),
)

TABLES_BY_COLLECTION = {
    "tours": tours,
    "places": places,
    "waypoints": waypoints,
    "diary": diary_entries,
}


def get_record_columns(table: Table) -> list[Column[Any]]:
    """Return the columns of table that are fields of the record."""
    return [column for column in table.columns if column.name not in ("user_id", "changed_at")]
