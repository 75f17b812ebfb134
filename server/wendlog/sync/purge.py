"""Removes old tombstones, with the records under them."""

from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    Connection,
    Engine,
    Table,
    delete,
    func,
    or_,
    select,
    union,
    update,
)

from wendlog.auth.models import users
from wendlog.sync.cursors import advance_cursor, lock_cursor
from wendlog.sync.models import TABLES_BY_COLLECTION, diary_entries, places, tours, waypoints

TOMBSTONE_LIFETIME = timedelta(days=90)
# A purge costs each of the user's devices a full pull.
MIN_PURGE_INTERVAL = timedelta(days=7)


def purge_tombstones(engine: Engine) -> int:
    """Purge every user that is due, one transaction each, and return how many lost rows."""
    owner_ids = union(
        *(
            select(table.c.user_id).where(_is_expired_tombstone(table))
            for table in TABLES_BY_COLLECTION.values()
        )
    )
    is_due = or_(
        users.c.purged_through.is_(None), users.c.purged_through < func.now() - MIN_PURGE_INTERVAL
    )
    with engine.begin() as connection:
        user_ids = connection.scalars(
            select(users.c.id).where(users.c.id.in_(owner_ids), is_due)
        ).all()

    user_count = 0
    for user_id in user_ids:
        with engine.begin() as connection:
            lock_cursor(connection, user_id)
            if _delete_expired_records(connection, user_id) > 0:
                cursor = advance_cursor(connection, user_id, step_count=1)
                connection.execute(
                    update(users).where(users.c.id == user_id).values(purged_through=cursor)
                )
                user_count += 1
    return user_count


def _is_expired_tombstone(table: Table) -> ColumnElement[bool]:
    return table.c.deleted & (table.c.changed_at < func.now() - TOMBSTONE_LIFETIME)


def _delete_expired_records(connection: Connection, user_id: str) -> int:
    tour_ids = select(tours.c.id).where(tours.c.user_id == user_id, _is_expired_tombstone(tours))
    place_ids = select(places.c.id).where(
        places.c.user_id == user_id, _is_expired_tombstone(places) | places.c.tour_id.in_(tour_ids)
    )
    # Children come first, while their parents' rows still exist. A waypoint's parent is its tour.
    parent_conditions = {
        diary_entries: [
            diary_entries.c.tour_id.in_(tour_ids),
            diary_entries.c.place_id.in_(place_ids),
        ],
        waypoints: [waypoints.c.tour_id.in_(tour_ids)],
        places: [places.c.tour_id.in_(tour_ids)],
        tours: [],
    }
    row_count = 0
    for table, conditions in parent_conditions.items():
        row_count += connection.execute(
            delete(table).where(
                table.c.user_id == user_id, or_(_is_expired_tombstone(table), *conditions)
            )
        ).rowcount
    return row_count
