"""Isolated namespaces on the PostgreSQL and Redis servers that the environment names."""

import os
import uuid
from contextlib import contextmanager

import psycopg
from redis import Redis
from sqlalchemy import make_url

from skyfolio.settings import DEVELOPMENT_DEFAULTS

DATABASE_URL = os.environ.get("DATABASE_URL") or DEVELOPMENT_DEFAULTS["database_url"]
REDIS_URL = os.environ.get("REDIS_URL") or DEVELOPMENT_DEFAULTS["redis_url"]


def create_unique_name():
    return f"skyfolio_test_{uuid.uuid4().hex[:12]}"


def build_database_url(database_name):
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    name = create_unique_name()
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def delete_redis_keys(prefix):
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}:*", count=1000):
            redis.delete(key)
