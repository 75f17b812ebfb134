import pytest
from sqlalchemy import delete, make_url

from dev.database import open_temporary_database
from tests.support.clients import SECRET_KEY, ContractClient, RecordingMailer, sign_in
from wendlog import create_app
from wendlog.config import Settings
from wendlog.database import create_database_engine, metadata
from wendlog.services import EXTENSION_NAME


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        # A time zone with daylight saving exposes any dependence on the connection's zone.
        options = "-c timezone=Pacific/Chatham -c synchronous_commit=off"
        url_with_options = make_url(url).update_query_dict({"options": options})
        yield url_with_options.render_as_string(hide_password=False)


@pytest.fixture(autouse=True)
def isolate_environment(database_url, monkeypatch):
    for name in ("SECRET_KEY", "SMTP_URL", "MAIL_FROM", "GEOCODER_URL", "TRUSTED_PROXY_COUNT"):
        monkeypatch.delenv(name, raising=False)


@pytest.fixture
def engine(database_url):
    """An engine on the test database, which is emptied first."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(delete(table))
    yield engine
    engine.dispose()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def create_client(database_url, engine, mailer):
    """A factory for a client of a new app. It passes its arguments to Settings and create_app."""
    apps = []

    def create(settings=None, **arguments):
        defaults = {"database_url": database_url, "secret_key": SECRET_KEY}
        app = create_app(
            Settings(**defaults | (settings or {})),
            **{"mailer": mailer, "should_schedule_maintenance": False} | arguments,
        )
        app.test_client_class = ContractClient
        apps.append(app)
        return app.test_client(use_cookies=False)

    yield create
    for app in apps:
        app.extensions[EXTENSION_NAME].engine.dispose()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def create_device(client, mailer):
    return lambda email="ada@example.com": sign_in(client, mailer, email)


@pytest.fixture
def device(create_device):
    return create_device()
