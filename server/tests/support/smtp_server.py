"""Runs Twisted's ESMTP server on loopback, with a self-signed certificate."""

import email
import email.policy
import ipaddress
import threading
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from functools import cache

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from twisted.cred.checkers import AllowAnonymousAccess, InMemoryUsernamePasswordDatabaseDontUse
from twisted.cred.portal import Portal
from twisted.internet import defer, reactor, ssl
from twisted.internet.threads import blockingCallFromThread
from twisted.mail import smtp
from twisted.mail.imap4 import PLAINCredentials
from twisted.protocols.tls import TLSMemoryBIOFactory

USERNAME = "mailer@example.com"
PASSWORD = "p@ss/word:1"


class Inbox:
    """Twisted's realm, delivery and message interfaces, which dictate the method names."""

    def __init__(self):
        self.recipients = []
        self.messages = []
        self._lines = []

    def requestAvatar(self, avatar_id, mind, *interfaces):
        return smtp.IMessageDelivery, self, lambda: None

    def receivedHeader(self, helo, origin, recipients):
        return None

    def validateFrom(self, helo, origin):
        return origin

    def validateTo(self, user):
        self.recipients.append(str(user.dest))
        return lambda: self

    def lineReceived(self, line):
        self._lines.append(line)

    def eomReceived(self):
        content, self._lines = b"\n".join(self._lines), []
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return defer.succeed(None)


@contextmanager
def run_smtp_server(scheme, certificate_path):
    """Yield (port, inbox). With a TLS scheme, the server requires USERNAME and PASSWORD."""
    inbox = Inbox()
    passwords = InMemoryUsernamePasswordDatabaseDontUse()
    passwords.addUser(USERNAME.encode(), PASSWORD.encode())
    checker = AllowAnonymousAccess() if scheme == "smtp" else passwords
    tls_options = _create_tls_options(certificate_path)
    starttls_options = tls_options if scheme == "smtp+starttls" else None

    factory = smtp.SMTPFactory(Portal(inbox, [checker]))
    factory.protocol = lambda: smtp.ESMTP({b"PLAIN": PLAINCredentials}, starttls_options)
    if scheme == "smtps":
        factory = TLSMemoryBIOFactory(tls_options, False, factory)
    _start_reactor()
    listener = blockingCallFromThread(reactor, reactor.listenTCP, 0, factory, interface="127.0.0.1")
    try:
        yield listener.getHost().port, inbox
    finally:
        blockingCallFromThread(reactor, listener.stopListening)


@cache
def _start_reactor():
    # Twisted's reactor cannot be restarted, so one serves all tests.
    options = {"installSignalHandlers": False}
    threading.Thread(target=reactor.run, kwargs=options, daemon=True).start()


def _create_tls_options(certificate_path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Wendlog test")
    now = datetime.now(UTC)
    loopback = x509.IPAddress(ipaddress.ip_address("127.0.0.1"))
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(hours=1))
        .not_valid_after(now + timedelta(hours=1))
        .add_extension(x509.SubjectAlternativeName([loopback]), critical=False)
        .sign(key, hashes.SHA256())
    )
    certificate_pem = certificate.public_bytes(serialization.Encoding.PEM)
    certificate_path.write_bytes(certificate_pem)
    key_pem = key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return ssl.PrivateCertificate.loadPEM(key_pem + certificate_pem).options()
