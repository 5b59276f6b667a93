"""Outgoing e-mail."""

import logging
import smtplib
import ssl

from flask import Flask, current_app, render_template
from flask_mail import Connection, Mail, Message

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.settings import Settings, get_settings

logger = logging.getLogger(__name__)

TEMPLATE_SETTINGS = {"public_url", "support_email"}

mail = Mail()


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    mail.init_app(app)


def send_mail(recipient: str, subject: str, template_name: str, **context: object) -> None:
    """Send `mail/<template_name>.txt` and `.html` as one message. Call it after the commit."""
    context |= {"subject": subject, **get_settings().model_dump(include=TEMPLATE_SETTINGS)}
    message = Message(
        subject,
        recipients=[recipient],
        body=render_template(f"mail/{template_name}.txt", **context),
        html=render_template(f"mail/{template_name}.html", **context),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # The exception text can quote the recipient, so only its class is logged.
        logger.error("template=%s was not sent: %s", template_name, type(error).__name__)
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "the SMTP server did not accept the message"
        ) from None
