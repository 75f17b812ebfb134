import os
import subprocess
import sys

import pytest
import requests
from sqlalchemy import make_url, text

from dev.app import TEST_LOGIN_CODE, create_development_app, generate_development_code
from dev.database import SERVER_DIRECTORY
from tests.support.clients import request_code, verify_code
from wendlog.services import EXTENSION_NAME


@pytest.fixture
def client(database_url, engine, monkeypatch):
    monkeypatch.setenv("PREVIEW_ORIGIN", "http://localhost:9000")
    app = create_development_app(database_url)
    yield app.test_client()
    app.extensions["scheduler"].shutdown()
    app.extensions[EXTENSION_NAME].engine.dispose()


def start_api(database_url, *arguments):
    return subprocess.Popen(
        [sys.executable, "-m", "dev", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url, "API_HOST": "", "API_PORT": "0"},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


def test_test_login_works_repeatedly(client):
    for _ in range(35):
        request_code(client)

        assert verify_code(client, TEST_LOGIN_CODE).status_code == 200


def test_other_domains_get_random_codes():
    assert len({generate_development_code("ada@notexample.com") for _ in range(5)}) > 1


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:9000", True), ("https://example.com", False)]
)
def test_only_the_preview_origin_is_allowed(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("zurich", ["Zürich"]), ("munich", ["Munich", "Marienplatz"]), ("Atlantis", [])],
)
def test_fixed_geocoder_matches_substrings(client, query, expected_names):
    results = client.get("/geo/search", query_string={"q": query}).json["results"]

    assert [result["name"] for result in results] == expected_names


def test_temporary_database_is_dropped_on_sigterm(database_url, engine):
    application_name = f"test_development_{os.getpid()}"
    url = make_url(database_url).update_query_dict({"application_name": application_name})
    with start_api(url.render_as_string(hide_password=False), "--temporary-database") as process:
        try:
            api_url = process.stdout.readline().split()[-1]
            requests.get(f"{api_url}/health", timeout=30).raise_for_status()
            with engine.connect() as connection:
                query = text("SELECT datname FROM pg_stat_activity WHERE application_name = :name")
                database_name = connection.execute(query, {"name": application_name}).scalar_one()
        finally:
            process.terminate()

    with engine.connect() as connection:
        assert (
            database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all()
        )


def test_unreachable_database_is_reported_by_its_setting(tmp_path):
    process = start_api(f"postgresql:///wendlog?host={tmp_path}")

    output, _ = process.communicate(timeout=60)

    assert process.returncode == 1
    assert "DATABASE_URL" in output
    assert "Traceback" not in output
