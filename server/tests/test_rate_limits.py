from datetime import timedelta

import pytest

from dev.geocoder import FixedGeocoder
from tests.support.clients import request_code, run_concurrently
from tests.support.database import shift_time
from wendlog.rate_limits import RateLimit, RateLimits, rate_limit_counters

ONE_SEARCH_PER_MINUTE = RateLimits(
    searches_per_client=(RateLimit("searches", 1, timedelta(minutes=1)),)
)


def create_search_client(create_client, **settings):
    return create_client(settings, geocoder=FixedGeocoder(), rate_limits=ONE_SEARCH_PER_MINUTE)


def get_search_status(client, address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    environment = {"REMOTE_ADDR": address}
    return client.get("/geo/search?q=rome", headers=headers, environ_base=environment).status_code


def test_parallel_code_requests_for_one_address_send_five_messages(client, mailer):
    run_concurrently([lambda: request_code(client)] * 10)

    assert len(mailer.messages) == 5


def test_address_limit_applies_across_clients_and_workers(create_client):
    statuses = [
        request_code(create_client(), environ_base={"REMOTE_ADDR": f"192.0.2.{index}"}).status_code
        for index in range(6)
    ]

    assert statuses == [204] * 5 + [429]


def test_429_states_the_remaining_window(client, engine):
    for _ in range(5):
        request_code(client)
    shift_time(engine, rate_limit_counters.c.expires_at, -timedelta(minutes=10))

    response = request_code(client)

    assert 240 < int(response.headers["Retry-After"]) <= 300


def test_address_gets_15_codes_a_day(client, engine, mailer):
    for _ in range(4):
        for _ in range(6):
            request_code(client)
        shift_time(engine, rate_limit_counters.c.expires_at, -timedelta(hours=1))

    assert len(mailer.messages) == 15


def test_client_gets_30_codes_across_addresses(client):
    statuses = [request_code(client, f"user{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_search_is_limited_per_client(
    create_client, first_address, second_address, expected_status
):
    client = create_search_client(create_client)
    get_search_status(client, first_address)

    assert get_search_status(client, second_address) == expected_status


def test_forwarded_address_is_ignored_by_default(create_client):
    client = create_search_client(create_client)
    get_search_status(client, "192.0.2.1", forwarded_for="198.51.100.1")

    assert get_search_status(client, "192.0.2.1", forwarded_for="198.51.100.2") == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("198.51.100.2", 200), ("203.0.113.9, 198.51.100.1", 429)],
)
def test_only_the_trusted_proxy_names_the_client(create_client, forwarded_for, expected_status):
    client = create_search_client(create_client, trusted_proxy_count=1)
    get_search_status(client, "127.0.0.1", forwarded_for="198.51.100.1")

    assert get_search_status(client, "127.0.0.1", forwarded_for) == expected_status
