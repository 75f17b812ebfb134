"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from flask import request
from sqlalchemy import (
    Column,
    Connection,
    DateTime,
    Integer,
    LargeBinary,
    Table,
    Text,
    case,
    func,
)
from sqlalchemy.dialects.postgresql import insert

from wendlog.database import metadata
from wendlog.errors import ApiError
from wendlog.hashing import compute_keyed_hash

rate_limit_counters = Table(
    "rate_limit_counters",
    metadata,
    Column("subject_hash", LargeBinary, primary_key=True),
    Column("name", Text, primary_key=True),
    Column("request_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


@dataclass(frozen=True)
class RateLimits:
    codes_per_email: tuple[RateLimit, ...] = (
        RateLimit("codes_per_email_short", 5, timedelta(minutes=15)),
        RateLimit("codes_per_email_daily", 15, timedelta(days=1)),
    )
    codes_per_client: tuple[RateLimit, ...] = (
        RateLimit("codes_per_client", 30, timedelta(hours=1)),
    )
    searches_per_client: tuple[RateLimit, ...] = (
        RateLimit("searches_per_client", 90, timedelta(minutes=1)),
    )


def hash_client_address(secret_key: str) -> bytes:
    """Identify the request's client. An IPv6 client is its /64, all of which one host controls."""
    client = request.remote_addr or ""
    try:
        address = ipaddress.IPv6Address(client)
    except ValueError:
        return compute_keyed_hash(secret_key, "client", client)
    network = address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False)
    return compute_keyed_hash(secret_key, "client", str(network))


def enforce_rate_limits(
    connection: Connection, limits: tuple[RateLimit, ...], subject_hash: bytes
) -> None:
    """Count one request of subject_hash, and raise a 429 if that exceeds any of limits."""
    delays = [_count_request(connection, limit, subject_hash) for limit in limits]
    retry_after_seconds = math.ceil(max(delays, default=timedelta()).total_seconds())
    if retry_after_seconds > 0:
        raise ApiError(
            429,
            "rate_limited",
            f"Too many requests. Retry after {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def _count_request(connection: Connection, limit: RateLimit, subject_hash: bytes) -> timedelta:
    """Return the time until limit allows the request: zero if it does so now."""
    counter = rate_limit_counters.c
    is_expired = counter.expires_at <= func.now()
    window_end = func.now() + limit.window
    row = connection.execute(
        insert(rate_limit_counters)
        .values(subject_hash=subject_hash, name=limit.name, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            constraint=rate_limit_counters.primary_key,
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, (counter.expires_at - func.now()).label("remaining"))
    ).one()
    return row.remaining if row.request_count > limit.max_requests else timedelta()
