"""Reads the messages that the `outbox` fixture recorded."""

import re


def find_code(message):
    return re.search(r"\d{6}", message.body).group()


def find_download_url(message):
    return re.search(r"http://\S+/exports/\S+", message.body).group()


def request_export(client, outbox):
    """Request an export, and return the link that is e-mailed."""
    assert client.post("/me/export").status_code == 202
    return find_download_url(outbox[-1])
