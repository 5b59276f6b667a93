"""Servers that a test starts on free loopback ports, and can kill and restart."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
import pytest
import requests

BACKEND_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, ignored_errors=()):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(*ignored_errors):
            if result := condition():
                return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"condition was false for WAIT_TIMEOUT_SECONDS={WAIT_TIMEOUT_SECONDS}")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def find_program(name):
    """Search PATH, then the directories in which Debian keeps PostgreSQL's programs."""
    directories = [os.environ["PATH"], *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
    path = shutil.which(name, path=os.pathsep.join(directories))
    return path or pytest.skip(f"{name} is not installed")


class Server:
    """A process group, with its output in a temporary file."""

    def __init__(self, command, is_ready, url=None, kill_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.is_ready = is_ready
        self.url = url
        self.kill_signal = kill_signal
        self.popen_options = {"cwd": BACKEND_DIRECTORY} | popen_options
        self.log_file = tempfile.NamedTemporaryFile("a")  # noqa: SIM115

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            stdout=self.log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **self.popen_options,
        )

    def wait_until_ready(self):
        def check_readiness():
            assert self.process.poll() is None, self.read_log()
            return self.is_ready(self)

        wait_until(check_readiness, (OSError, psycopg.OperationalError))

    def kill(self):
        if self.process.poll() is None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def read_log(self):
        return Path(self.log_file.name).read_text()


@contextmanager
def run_servers(*servers):
    try:
        for server in servers:
            server.start()
        for server in servers:
            server.wait_until_ready()
        yield servers
    finally:
        for server in servers:
            server.kill()


def build_environment(settings):
    values = settings.model_dump(exclude_defaults=True)
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


def create_api_server(settings):
    address = f"127.0.0.1:{find_free_port()}"
    return Server(
        [sys.executable, "-m", "gunicorn", "--bind", address, "--workers", 1],
        lambda server: requests.get(f"{server.url}/health", timeout=5).ok,
        url=f"http://{address}",
        env=build_environment(settings),
    )


def create_worker_server(settings):
    return Server(
        [sys.executable, "-m", "celery", "-A", "skyfolio.worker", "worker", "--concurrency", 2],
        lambda server: " ready." in server.read_log(),
        env=build_environment(settings),
    )


def create_s3_server():
    port = find_free_port()
    return Server(
        [sys.executable, "-m", "moto.server", "--host", "127.0.0.1", "--port", port],
        lambda server: requests.get(server.url, timeout=5).ok,
        url=f"http://127.0.0.1:{port}",
    )


def create_redis_server():
    port = find_free_port()
    return Server(
        [find_program("redis-server"), "--bind", "127.0.0.1", "--port", port, "--save", ""],
        lambda _: socket.create_connection(("127.0.0.1", port)).close() is None,
        url=f"redis://127.0.0.1:{port}/0",
    )


def create_postgres_server(data_directory):
    # PostgreSQL refuses to run as root.
    options = {"cwd": data_directory, "user": "nobody" if os.geteuid() == 0 else None}
    if options["user"]:
        shutil.chown(data_directory, options["user"])
    initdb_arguments = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [find_program("initdb"), *initdb_arguments, "."], check=True, capture_output=True, **options
    )
    port = find_free_port()
    return Server(
        # `-F` skips fsync, which only a crash of the operating system would need.
        [find_program("postgres"), "-D", ".", "-F", "-h", "127.0.0.1", "-p", port, "-k", ""],
        lambda server: psycopg.connect(server.url).close() is None,
        url=f"postgresql://postgres@127.0.0.1:{port}/postgres",
        # An immediate shutdown: no checkpoint, and crash recovery at the next start.
        kill_signal=signal.SIGQUIT,
        **options,
    )
