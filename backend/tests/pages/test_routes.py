import re

import pytest

pytestmark = pytest.mark.parametrize("path", ["/privacy", "/rules", "/support", "/delete-account"])


def test_page_is_public_and_names_support_address(client, settings, path):
    settings.support_email = "help@society.example"

    assert 'href="mailto:help@society.example"' in client.get(path).text


def test_page_allows_no_script_or_framing(client, path):
    policy = client.get(path).headers["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "frame-ancestors 'none'" in policy
    assert "script-src" not in policy


def test_links_and_assets_are_served_by_this_host(client, path):
    urls = re.findall(r'(?:href|src)="(?!mailto:)([^"]+)"', client.get(path).text)

    assert all(url.startswith("/") for url in urls)
    assert {client.get(url).status_code for url in urls} == {200}
