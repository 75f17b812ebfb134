import socket
from email.message import EmailMessage
from urllib.parse import quote

import pytest

from tests.support.clients import extract_code, request_code, verify_code
from tests.support.smtp_server import PASSWORD, USERNAME, run_smtp_server
from wendlog.auth.mail import MailDeliveryError
from wendlog.auth.smtp import SmtpMailer
from wendlog.config import MailSettings

TLS_SCHEMES = ["smtps", "smtp+starttls"]


@pytest.fixture
def certificate_path(tmp_path, monkeypatch):
    """The path of the one certificate that the mailer trusts."""
    path = tmp_path / "trusted.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


def create_mailer(scheme, port, password=PASSWORD, **options):
    credentials = "" if scheme == "smtp" else f"{quote(USERNAME, '')}:{quote(password, '')}@"
    url = f"{scheme}://{credentials}127.0.0.1:{port}"
    return SmtpMailer(MailSettings(smtp_url=url, mail_from="Wendlog <hi@example.org>"), **options)


@pytest.mark.parametrize("scheme", ["smtp", *TLS_SCHEMES])
def test_code_received_over_smtp_signs_in(create_client, certificate_path, scheme):
    with run_smtp_server(scheme, certificate_path) as (port, inbox):
        client = create_client(mailer=create_mailer(scheme, port))
        request_code(client, "ada@example.com")

    assert inbox.recipients == ["ada@example.com"]
    assert verify_code(client, extract_code(inbox.messages[0])).status_code == 200


def test_message_has_the_headers_that_spam_filters_expect(create_client, certificate_path):
    with run_smtp_server("smtp", certificate_path) as (port, inbox):
        request_code(create_client(mailer=create_mailer("smtp", port)))

    (message,) = inbox.messages
    assert message["From"] == "Wendlog <hi@example.org>"
    assert message["Message-ID"].endswith("@example.org>")
    assert message["Date"].datetime is not None


@pytest.mark.parametrize("scheme", TLS_SCHEMES)
def test_untrusted_certificate_is_refused(create_client, tmp_path, scheme):
    with run_smtp_server(scheme, tmp_path / "untrusted.pem") as (port, inbox):
        response = request_code(create_client(mailer=create_mailer(scheme, port)))

    assert (response.status_code, inbox.messages) == (503, [])


def test_server_without_starttls_receives_nothing(create_client, certificate_path):
    with run_smtp_server("smtp", certificate_path) as (port, inbox):
        response = request_code(create_client(mailer=create_mailer("smtp+starttls", port)))

    assert (response.status_code, inbox.messages) == (503, [])


def test_wrong_password_gives_503(create_client, certificate_path):
    with run_smtp_server("smtps", certificate_path) as (port, _):
        response = request_code(create_client(mailer=create_mailer("smtps", port, "wrong")))

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_unresponsive_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = create_mailer("smtp", listener.getsockname()[1], timeout_seconds=0.1)

        with pytest.raises(MailDeliveryError):
            mailer.send_message(EmailMessage())
