"""The sync cursor: a server time that orders all changes of one user."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Connection, func, select, update

from wendlog.auth.models import users

CURSOR_STEP = timedelta(microseconds=1)


def format_cursor(cursor: datetime) -> str:
    return cursor.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


def lock_cursor(connection: Connection, user_id: str) -> datetime | None:
    """Return the user's latest cursor, or None for a deleted user, and block other writers.

    The lock makes transactions commit in cursor order, so a pull never passes an uncommitted row.
    """
    cursor: datetime | None = connection.scalar(
        select(users.c.last_changed_at).where(users.c.id == user_id).with_for_update(key_share=True)
    )
    return cursor.astimezone(UTC) if cursor else None


def advance_cursor(connection: Connection, user_id: str, step_count: int) -> datetime:
    """Reserve step_count unused cursors and return the last, even if the clock was set back."""
    start = func.greatest(func.clock_timestamp(), users.c.last_changed_at)
    cursor: datetime = connection.execute(
        update(users)
        .where(users.c.id == user_id)
        .values(last_changed_at=start + step_count * CURSOR_STEP)
        .returning(users.c.last_changed_at)
    ).scalar_one()
    return cursor.astimezone(UTC)
