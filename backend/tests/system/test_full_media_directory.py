"""The API server runs in its own mount namespace, where the media directory is a small tmpfs."""

import subprocess
import uuid
from pathlib import Path

import pytest

from tests.support.live_client import LiveClient
from tests.support.processes import create_api_server, find_program, run_servers

# The smallest tmpfs is one memory page, which holds the image but not its thumbnail.
MOUNT_SCRIPT = 'mount -t tmpfs -o size=1 tmpfs "$0" && exec "$@"'


@pytest.fixture
def server(settings, tmp_path):
    command_prefix = [find_program("unshare"), "--map-root-user", "--mount"]
    command_prefix += ["sh", "-c", MOUNT_SCRIPT, str(tmp_path)]
    if subprocess.run([*command_prefix, "true"], capture_output=True).returncode:
        pytest.skip("mounting a tmpfs in a user namespace is not permitted")
    server = create_api_server(settings.model_copy(update={"media_url": str(tmp_path)}))
    server.command = command_prefix + server.command
    with run_servers(server):
        yield server


def test_upload_to_full_directory_returns_503_and_leaves_no_file(server, tmp_path):
    client, spotting_id = LiveClient(server), uuid.uuid4()
    client.put_spotting(spotting_id)

    response = client.post_media(spotting_id)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert "No space left on device" in server.read_log()
    assert list(Path(f"/proc/{server.process.pid}/root{tmp_path}").rglob("*.jpg")) == []
