"""Commands with which tests arrange what the API cannot.

They use SQL directly, because importing the backend would add seconds to every call.
"""

import os
import secrets
from typing import LiteralString

import click
import psycopg


def fetch_value(statement: LiteralString, *parameters: str) -> object:
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        row = connection.execute(statement, parameters).fetchone()
    if row is None:
        raise click.ClickException(f"no row matches parameters={parameters}")
    return row[0]


@click.group()
def cli() -> None:
    pass


@cli.command("create-member-number")
def create_member_number() -> None:
    """Add a number to the society's list, and print it."""
    number = str(10**7 + secrets.randbelow(9 * 10**7))
    click.echo(
        fetch_value("INSERT INTO society_members (number) VALUES (%s) RETURNING number", number)
    )


@cli.command("unschedule-feature")
@click.argument("publish_date")
def unschedule_feature(publish_date: str) -> None:
    """Turn the feature of PUBLISH_DATE into a draft, and print its id."""
    statement = "UPDATE daily_features SET publish_date = NULL WHERE publish_date = %s RETURNING id"
    click.echo(fetch_value(statement, publish_date))


@cli.command("schedule-feature")
@click.argument("feature_id")
@click.argument("publish_date")
def schedule_feature(feature_id: str, publish_date: str) -> None:
    statement = "UPDATE daily_features SET publish_date = %s WHERE id = %s RETURNING id"
    fetch_value(statement, publish_date, feature_id)


if __name__ == "__main__":
    cli()
