"""Sessions. A token is a JWT that names a session row; deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from flask import request
from sqlalchemy import Connection, bindparam, delete, insert, select

from wendlog.auth.models import sessions, users
from wendlog.errors import ApiError
from wendlog.services import get_services

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"

_SELECT_SESSION_USER = (
    select(users.c.last_changed_at, users.c.purged_through)
    .join_from(sessions, users)
    .where(sessions.c.user_id == bindparam("user_id"), sessions.c.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Session:
    """A valid session, with its user's cursors as they were at authentication."""

    id: str
    user_id: str
    last_changed_at: datetime
    purged_through: datetime | None


def create_session_token(connection: Connection, secret_key: str, user_id: str) -> str:
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session_id = connection.scalar(
        insert(sessions).values(user_id=user_id, expires_at=expires_at).returning(sessions.c.id)
    )
    claims = {"sub": user_id, "sid": session_id, "exp": expires_at}
    return jwt.encode(claims, secret_key, JWT_ALGORITHM)


def authenticate_request() -> Session:
    """Return the session of the request's bearer token, or raise a 401."""
    services = get_services()
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise create_unauthorized_error()
    try:
        claims = jwt.decode(
            authorization.token,
            services.secret_key,
            [JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise create_unauthorized_error() from error

    with services.engine.begin() as connection:
        user = connection.execute(
            _SELECT_SESSION_USER, {"user_id": claims["sub"], "session_id": claims["sid"]}
        ).one_or_none()
    if user is None:
        raise create_unauthorized_error()
    return Session(claims["sid"], claims["sub"], user.last_changed_at, user.purged_through)


def delete_session(connection: Connection, session: Session) -> None:
    connection.execute(
        delete(sessions).where(sessions.c.user_id == session.user_id, sessions.c.id == session.id)
    )


def create_unauthorized_error() -> ApiError:
    return ApiError(
        401,
        "unauthorized",
        "The session token is missing, invalid, expired or signed out.",
        headers={"WWW-Authenticate": "Bearer"},
    )
