import secrets
from unittest.mock import Mock

import pytest
from pydantic import ValidationError
from sqlalchemy import text

from dev.app import TEST_LOGIN_CODE
from tests.support.clients import request_code, verify_code
from wendlog import create_app
from wendlog.services import EXTENSION_NAME


@pytest.fixture
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
    monkeypatch.setenv("SMTP_URL", "smtps://user:password@mail.example.com")
    monkeypatch.setenv("MAIL_FROM", "Wendlog <hello@example.com>")


@pytest.mark.usefixtures("production_environment")
class TestProductionStartUp:
    def test_complete_environment_is_accepted(self):
        app = create_app(should_schedule_maintenance=False)

        assert app.test_client().get("/health").json == {"status": "ok"}
        app.extensions[EXTENSION_NAME].engine.dispose()

    @pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_URL", "MAIL_FROM"])
    def test_missing_setting_is_named(self, monkeypatch, name):
        monkeypatch.delenv(name)

        with pytest.raises(ValidationError, match=name.lower()):
            create_app()

    @pytest.mark.parametrize("secret_key", ["change-me", "a" * 64, "secret" * 8])
    def test_weak_secret_key_is_refused(self, monkeypatch, secret_key):
        monkeypatch.setenv("SECRET_KEY", secret_key)

        with pytest.raises(ValidationError, match="SECRET_KEY must have"):
            create_app()

    def test_unencrypted_remote_smtp_is_refused_without_quoting_the_password(self, monkeypatch):
        monkeypatch.setenv("SMTP_URL", "smtp://user:hunter2@mail.example.com")

        with pytest.raises(ValidationError, match="unencrypted") as error:
            create_app()

        assert "hunter2" not in str(error.value)


def test_health_gives_503_without_a_database(create_client, tmp_path):
    client = create_client({"database_url": f"postgresql:///wendlog?host={tmp_path}"})

    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_request_succeeds_after_its_pooled_connection_was_closed(client, engine):
    with client.application.extensions[EXTENSION_NAME].engine.connect() as connection:
        process_id = connection.scalar(text("SELECT pg_backend_pid()"))
    with engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})

    assert client.get("/health").status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_code"),
    [("/unknown", 404, "not_found"), ("/sync/push", 405, "method_not_allowed")],
)
def test_routing_error_uses_the_error_format(client, path, expected_status, expected_code):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert response.json.keys() == {"code", "message", "errors"}


def test_unexpected_exception_is_logged_without_its_message(create_client, caplog):
    email = "ada@example.com"
    client = create_client(generate_code=Mock(side_effect=KeyError(email)))

    response = request_code(client, email)

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "KeyError" in caplog.text
    assert email not in caplog.text + response.text


def test_responses_forbid_caching(device):
    assert device.pull_page().headers["Cache-Control"] == "no-store"


def test_production_app_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_production_app_has_no_test_login(client):
    request_code(client, "ada@example.com")

    assert verify_code(client, TEST_LOGIN_CODE, "ada@example.com").status_code == 400
