import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from urllib.parse import unquote

from wendlog.auth.mail import MailDeliveryError
from wendlog.config import MailSettings

DEFAULT_PORTS = {"smtps": 465, "smtp+starttls": 587, "smtp": 25}


@dataclass(frozen=True, repr=False)
class SmtpMailer:
    settings: MailSettings
    timeout_seconds: float = 10

    def send_message(self, message: EmailMessage) -> None:
        url, sender = self.settings.smtp_url, self.settings.mail_from
        message["From"] = formataddr((sender.name, sender.email))
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        try:
            with self._open_connection() as smtp:
                if url.scheme == "smtp+starttls":
                    smtp.starttls(context=ssl.create_default_context())
                if url.username:
                    smtp.login(unquote(url.username), unquote(url.password or ""))
                smtp.send_message(message)
        except OSError as error:
            # SMTPException and SSLError are OSErrors. Their text can quote the recipient.
            raise MailDeliveryError(type(error).__name__) from error

    def _open_connection(self) -> smtplib.SMTP:
        url = self.settings.smtp_url
        host = (url.host or "").strip("[]")
        port = url.port or DEFAULT_PORTS[url.scheme]
        if url.scheme == "smtps":
            # smtplib's own default context does not verify certificates.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=self.timeout_seconds, context=context)
        return smtplib.SMTP(host, port, timeout=self.timeout_seconds)
