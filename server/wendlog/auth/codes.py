"""One-time sign-in codes. Neither the address nor the code is stored in the clear."""

import secrets
from datetime import timedelta

from sqlalchemy import Connection, delete, func, update
from sqlalchemy.dialects.postgresql import insert

from wendlog.auth.models import sign_in_codes
from wendlog.hashing import compute_keyed_hash

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_email(secret_key: str, email: str) -> bytes:
    return compute_keyed_hash(secret_key, "email", email)


def store_code(connection: Connection, secret_key: str, email: str, code: str) -> None:
    """Make code the only valid code of email."""
    values = {
        "code_hash": _hash_code(secret_key, email, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    connection.execute(
        insert(sign_in_codes)
        .values(email_hash=hash_email(secret_key, email), **values)
        .on_conflict_do_update(constraint=sign_in_codes.primary_key, set_=values)
    )


def redeem_code(connection: Connection, secret_key: str, email: str, code: str) -> bool:
    """Count one attempt and return whether code is valid. The caller must commit either way."""
    row = sign_in_codes.c
    has_email = row.email_hash == hash_email(secret_key, email)
    # The UPDATE locks the row, so concurrent attempts are counted and compared one at a time.
    code_hash = connection.scalar(
        update(sign_in_codes)
        .where(has_email, row.attempt_count < MAX_ATTEMPTS, row.expires_at > func.now())
        .values(attempt_count=row.attempt_count + 1)
        .returning(row.code_hash)
    )
    if code_hash is None:
        return False
    if not secrets.compare_digest(code_hash, _hash_code(secret_key, email, code)):
        return False
    connection.execute(delete(sign_in_codes).where(has_email))
    return True


def _hash_code(secret_key: str, email: str, code: str) -> bytes:
    return compute_keyed_hash(secret_key, "code", email, code)
