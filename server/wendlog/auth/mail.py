from email.message import EmailMessage
from typing import Protocol

from flask import render_template

from wendlog.auth.codes import CODE_LIFETIME


class MailDeliveryError(Exception):
    """The message was not accepted for delivery. The error's text holds no address."""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver message to its To address, or raise MailDeliveryError."""


def build_code_message(email: str, code: str) -> EmailMessage:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = f"{code} is your Wendlog sign-in code"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("sign_in_code.txt", **context))
    message.add_alternative(render_template("sign_in_code.html", **context), subtype="html")
    return message
