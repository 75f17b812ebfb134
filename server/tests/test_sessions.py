import secrets
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine

from tests.support.clients import OPENAPI_DOCUMENT, SECRET_KEY, request_code
from tests.support.database import count_rows
from tests.support.records import create_batch
from wendlog.database import metadata

AUTHENTICATED_ROUTES = [
    (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "security" in operation
]


def read_claims(token):
    return jwt.decode(token, SECRET_KEY, ["HS256"])


def get_pull_status(device):
    return device.client.get("/sync/pull", headers=device.headers).status_code


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
class TestAuthenticatedRoute:
    def test_missing_token_gives_401(self, client, method, path):
        assert client.open(path, method=method).status_code == 401

    def test_expired_token_gives_401(self, client, device, method, path):
        with time_machine.travel(datetime.now(UTC) + timedelta(days=180, minutes=1)):
            assert client.open(path, method=method, headers=device.headers).status_code == 401

    def test_signed_out_token_gives_401(self, client, device, method, path):
        client.post("/auth/sign-out", headers=device.headers)

        assert client.open(path, method=method, headers=device.headers).status_code == 401

    def test_wrongly_signed_token_gives_401(self, client, device, method, path):
        device.token = jwt.encode(read_claims(device.token), secrets.token_hex(32), "HS256")

        assert client.open(path, method=method, headers=device.headers).status_code == 401


def test_unsigned_token_gives_401(device):
    device.token = jwt.encode(read_claims(device.token), None, "none")

    assert get_pull_status(device) == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi", "a=b"])
def test_malformed_authorization_gives_401(client, header):
    assert client.get("/sync/pull", headers={"Authorization": header}).status_code == 401


def test_token_is_valid_for_180_days(device):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=179)):
        assert get_pull_status(device) == 200


def test_sign_out_leaves_other_sessions_valid(client, create_device):
    phone, tablet = create_device(), create_device()

    response = client.post("/auth/sign-out", headers=phone.headers)

    assert (response.status_code, get_pull_status(tablet)) == (204, 200)


def test_account_deletion_erases_every_row_of_the_user(client, device, engine):
    device.store(**create_batch())
    request_code(client)

    response = client.delete("/account", headers=device.headers)

    row_counts = {name: count_rows(engine, table) for name, table in metadata.tables.items()}
    assert response.status_code == 204
    # The remaining counter belongs to the client address.
    assert row_counts == dict.fromkeys(metadata.tables, 0) | {"rate_limit_counters": 1}


def test_account_deletion_signs_out_every_device(client, create_device):
    phone, tablet = create_device(), create_device()

    client.delete("/account", headers=phone.headers)

    assert get_pull_status(tablet) == 401
