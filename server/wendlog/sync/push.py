from datetime import datetime

from sqlalchemy import (
    JSON,
    Connection,
    DateTime,
    Insert,
    Interval,
    Table,
    bindparam,
    column,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from wendlog.auth.models import sessions
from wendlog.auth.sessions import Session, create_unauthorized_error
from wendlog.errors import ApiError
from wendlog.sync.cursors import CURSOR_STEP, advance_cursor, lock_cursor
from wendlog.sync.models import TABLES_BY_COLLECTION, get_record_columns
from wendlog.sync.schemas import PushRequest


def apply_push(connection: Connection, session: Session, push: PushRequest) -> datetime:
    """Store the records of push and return the cursor that follows them."""
    latest_cursor = lock_cursor(connection, session.user_id)
    # Read under the lock, because the original of a repeated push may only just have committed.
    is_session = (sessions.c.user_id == session.user_id) & (sessions.c.id == session.id)
    session_row = connection.execute(select(sessions).where(is_session)).one_or_none()
    if latest_cursor is None or session_row is None:
        raise create_unauthorized_error()
    if session_row.last_push_id == push.push_id:
        repeated_cursor: datetime = session_row.last_push_cursor
        return repeated_cursor
    if datetime.fromisoformat(push.since) != latest_cursor:
        raise ApiError(
            409, "stale_cursor", "since is not the latest cursor. Pull, then push again."
        )

    for collection, upsert in _UPSERTS_BY_COLLECTION.items():
        if records := getattr(push, collection):
            latest_cursor = advance_cursor(connection, session.user_id, len(records))
            parameters = {
                "owner_id": session.user_id,
                "start_cursor": latest_cursor - len(records) * CURSOR_STEP,
                "records": records,
            }
            connection.execute(upsert, parameters)

    connection.execute(
        update(sessions)
        .where(is_session)
        .values(last_push_id=push.push_id, last_push_cursor=latest_cursor)
    )
    return latest_cursor


def _build_upsert(table: Table) -> Insert:
    """Build the statement that writes a JSON array of records, each with its own cursor."""
    record_columns = get_record_columns(table)
    records = (
        func.json_to_recordset(bindparam("records", type_=JSON))
        .table_valued(*(column(field.name, field.type) for field in record_columns))
        .render_derived(with_types=True)
    )
    offset = literal(CURSOR_STEP, Interval).op("*")(func.row_number().over())
    changed_at = bindparam("start_cursor", type_=DateTime(timezone=True)) + offset
    statement = insert(table).from_select(
        [table.c.user_id, table.c.changed_at, *record_columns],
        select(bindparam("owner_id", type_=table.c.user_id.type), changed_at, records),
    )
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            field.name: statement.excluded[field.name] for field in table.c if not field.primary_key
        },
        where=statement.excluded.updated_at > table.c.updated_at,
    )


_UPSERTS_BY_COLLECTION = {
    collection: _build_upsert(table) for collection, table in TABLES_BY_COLLECTION.items()
}
