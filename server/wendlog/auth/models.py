from sqlalchemy import (
    Column,
    DateTime,
    ForeignKey,
    Integer,
    LargeBinary,
    Table,
    Text,
    Uuid,
    func,
)

from wendlog.database import metadata

users = Table(
    "users",
    metadata,
    Column("id", Uuid(as_uuid=False), primary_key=True, server_default=func.gen_random_uuid()),
    Column("email", Text, nullable=False, unique=True),
    # The user's latest sync cursor: no record of theirs has a later changed_at.
    Column("last_changed_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("purged_through", DateTime(timezone=True)),
)

sessions = Table(
    "sessions",
    metadata,
    Column("user_id", ForeignKey(users.c.id, ondelete="CASCADE"), primary_key=True),
    Column("id", Uuid(as_uuid=False), primary_key=True, server_default=func.gen_random_uuid()),
    Column("expires_at", DateTime(timezone=True), nullable=False),
    Column("last_push_id", Uuid(as_uuid=False)),
    Column("last_push_cursor", DateTime(timezone=True)),
)

sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    Column("email_hash", LargeBinary, primary_key=True),
    Column("code_hash", LargeBinary, nullable=False),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
