"""Creates or drops the database of DATABASE_URL, after checking that both servers answer."""

import os
import sys
from urllib.parse import urlsplit

import click
import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from redis import Redis, RedisError

CONNECT_TIMEOUT_SECONDS = 5


def describe_failure(server_name: str, variable_name: str, error: Exception) -> str:
    """Return one line that names the variable and its address, without any password."""
    url = urlsplit(os.environ[variable_name])
    address = f"{url.scheme}://{url.netloc.rpartition('@')[2]}{url.path}"
    cause = str(error).splitlines()[0].rpartition(": ")[2]
    return f"Cannot reach {server_name} at {variable_name}={address} ({cause})"


def connect_to_postgresql() -> psycopg.Connection[TupleRow]:
    try:
        return psycopg.connect(
            os.environ["DATABASE_URL"],
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.Error as error:
        sys.exit(describe_failure("PostgreSQL", "DATABASE_URL", error))


def connect_to_redis() -> Redis:
    try:
        redis = Redis.from_url(os.environ["REDIS_URL"], socket_timeout=CONNECT_TIMEOUT_SECONDS)
        redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(describe_failure("Redis", "REDIS_URL", error))
    return redis


def get_database_name() -> str:
    return urlsplit(os.environ["DATABASE_URL"]).path.removeprefix("/")


@click.group()
def cli() -> None:
    pass


@cli.command("create")
def create_database() -> None:
    name = get_database_name()
    with connect_to_postgresql() as connection, connect_to_redis():
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@cli.command("drop")
def drop_database() -> None:
    """Drop the database, and delete the Redis keys under REDIS_KEY_PREFIX."""
    with connect_to_postgresql() as connection, connect_to_redis() as redis:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name())))
        for key in redis.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000):
            redis.delete(key)


if __name__ == "__main__":
    cli()
