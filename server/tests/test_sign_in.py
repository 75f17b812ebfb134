import secrets
from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from sqlalchemy import select

from tests.support.clients import get_error_paths, request_code, run_concurrently, verify_code
from tests.support.database import count_rows, shift_time
from wendlog.auth.mail import MailDeliveryError
from wendlog.auth.models import sign_in_codes, users

CODE = "042137"
WRONG_CODE = "999999"


@pytest.fixture
def client_with_code(create_client):
    client = create_client(generate_code=lambda email: CODE)
    request_code(client)
    return client


def test_code_request_does_not_reveal_whether_the_account_exists(client, create_device):
    create_device("known@example.com")

    responses = [request_code(client, f"{name}@example.com") for name in ("known", "unknown")]

    assert [response.status_code for response in responses] == [204, 204]


def test_code_request_creates_no_account(client_with_code, engine):
    assert count_rows(engine, users) == 0


def test_message_states_the_code_and_its_lifetime(client_with_code, mailer):
    (message,) = mailer.messages

    assert CODE in message["Subject"]
    for subtype in ("plain", "html"):
        assert CODE in message.get_body(subtype).get_content()
        assert "10 minutes" in message.get_body(subtype).get_content()


def test_default_codes_vary(client, mailer):
    codes = set()
    for _ in range(3):
        request_code(client)
        codes.add(mailer.get_last_code())

    assert len(codes) > 1


def test_address_is_trimmed_and_case_insensitive(create_device):
    assert create_device(" Ada@Example.COM ").user_id == create_device("ada@example.com").user_id


def test_international_domain_is_sent_as_ascii(client, mailer):
    request_code(client, "ada@münchen.de")

    assert mailer.messages[0]["To"] == "ada@xn--mnchen-3ya.de"


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example.com\r\nBcc: eve@example.com",
        "ada@example.com, eve@example.com",
        "Ada <ada@example.com>",
        "=?utf-8?q?eve?=@example.com",
        "a" * 400 + "@example.com",
        None,
    ],
)
def test_invalid_address_is_refused(client, mailer, email):
    response = request_code(client, email)

    assert (response.status_code, get_error_paths(response)) == (422, ["email"])
    assert mailer.messages == []


def test_wrong_code_gives_400(client_with_code):
    response = verify_code(client_with_code, WRONG_CODE)

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_of_another_address_is_refused(client_with_code):
    assert verify_code(client_with_code, CODE, "eve@example.com").status_code == 400


def test_code_works_once_among_parallel_requests(client_with_code):
    responses = run_concurrently([lambda: verify_code(client_with_code, CODE)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client_with_code, engine, age_minutes, expected_status):
    shift_time(engine, sign_in_codes.c.expires_at, -timedelta(minutes=age_minutes))

    assert verify_code(client_with_code, CODE).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client_with_code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(client_with_code, WRONG_CODE)

    assert verify_code(client_with_code, CODE).status_code == expected_status


def test_parallel_guesses_get_five_attempts_in_all(client_with_code):
    with patch("secrets.compare_digest", wraps=secrets.compare_digest) as compare_digest:
        run_concurrently([lambda: verify_code(client_with_code, WRONG_CODE)] * 12)

    assert compare_digest.call_count == 5


def test_newer_code_replaces_the_older(create_client):
    client = create_client(generate_code=Mock(side_effect=["111111", "222222"]))
    request_code(client)
    request_code(client)

    assert verify_code(client, "111111").status_code == 400
    assert verify_code(client, "222222").status_code == 200


def test_failed_delivery_leaves_the_previous_code_valid(client_with_code, create_client):
    failing_mailer = Mock(send_message=Mock(side_effect=MailDeliveryError("TimeoutError")))

    request_code(create_client(mailer=failing_mailer))

    assert verify_code(client_with_code, CODE).status_code == 200


def test_stored_code_reveals_neither_code_nor_address(client_with_code, engine):
    with engine.connect() as connection:
        row = connection.execute(select(sign_in_codes)).one()

    assert CODE.encode() not in row.code_hash
    assert b"ada@" not in row.email_hash


def test_stored_code_is_keyed_by_the_secret(client_with_code, create_client):
    other_client = create_client({"secret_key": secrets.token_hex(32)})

    assert verify_code(other_client, CODE).status_code == 400
