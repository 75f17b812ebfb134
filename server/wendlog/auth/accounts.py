from sqlalchemy import Connection, delete
from sqlalchemy.dialects.postgresql import insert

from wendlog.auth.codes import hash_email
from wendlog.auth.models import sign_in_codes, users
from wendlog.rate_limits import rate_limit_counters


def get_or_create_user_id(connection: Connection, email: str) -> str:
    # DO NOTHING would return no row for an existing user.
    user_id: str = connection.execute(
        insert(users)
        .values(email=email)
        .on_conflict_do_update(index_elements=[users.c.email], set_={"email": email})
        .returning(users.c.id)
    ).scalar_one()
    return user_id


def delete_user(connection: Connection, secret_key: str, user_id: str) -> None:
    """Erase every row about the user. Sessions and records follow by ON DELETE CASCADE."""
    email = connection.scalar(delete(users).where(users.c.id == user_id).returning(users.c.email))
    if email is None:
        return
    email_hash = hash_email(secret_key, email)
    connection.execute(delete(sign_in_codes).where(sign_in_codes.c.email_hash == email_hash))
    connection.execute(
        delete(rate_limit_counters).where(rate_limit_counters.c.subject_hash == email_hash)
    )
