"""Delivery to SMTP servers that the tests start."""

import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.support.client import get_error
from tests.support.processes import find_free_port


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture(autouse=True)
def real_delivery(app, settings, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    settings.mail_server, settings.mail_port = "127.0.0.1", find_free_port()


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=["starttls", "tls"])
def inbox(request, settings, certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    settings.mail_security = request.param
    option = "tls_context" if request.param == "starttls" else "ssl_context"
    controller = Controller(
        Inbox(), settings.mail_server, settings.mail_port, ready_timeout=60, **{option: context}
    )
    controller.start()
    yield controller.handler
    controller.stop()


def request_code(client):
    return client.post("/auth/code", json={"email": "ada@example.com"})


def test_text_and_html_are_delivered_over_tls(client, inbox, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        request_code(client)

    [message] = inbox.messages
    assert {part.get_content_type() for part in message.walk()} >= {"text/plain", "text/html"}


def test_untrusted_certificate_is_refused(client, inbox):
    assert get_error(request_code(client)) == (503, "service_unavailable")
    assert inbox.messages == []


def test_stalled_server_times_out(client, settings):
    settings.mail_timeout_seconds = 0.1

    with socket.create_server((settings.mail_server, settings.mail_port)):
        assert get_error(request_code(client)) == (503, "service_unavailable")
