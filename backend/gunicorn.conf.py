"""gunicorn reads this file from the working directory. `GUNICORN_CMD_ARGS` overrides it."""

import os

wsgi_app = "skyfolio.wsgi:app"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Each WebSocket holds a connection; the default of 1,000 would starve HTTP requests.
worker_class = "gevent"
worker_connections = 10_000

# psycopg cooperates with gevent only if it is imported after the worker has patched the library.
preload_app = False

# Longer than a reverse proxy's usual 60 s, so that the proxy closes idle connections first.
keepalive = 75
graceful_timeout = 20
control_socket_disable = True
