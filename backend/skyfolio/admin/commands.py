import click
from flask.cli import AppGroup

from skyfolio.admin.audit import AuditAction
from skyfolio.admin.curators import insert_curator
from skyfolio.admin.models import AuditLogEntry
from skyfolio.auth.schemas import normalize_email
from skyfolio.core.database import db
from skyfolio.settings import get_settings

COMMAND_LINE_ACTOR = "command line"

curator_commands = AppGroup("curators", help="Manage access to the curator console.")


@curator_commands.command("add")
@click.argument("email", type=normalize_email)
def add_curator(email: str) -> None:
    """Let EMAIL sign in to the console, where further curators can be added."""
    if curator_id := insert_curator(email):
        db.session.add(
            AuditLogEntry(
                curator_email=COMMAND_LINE_ACTOR,
                action=AuditAction.ADD_CURATOR,
                target_id=str(curator_id),
                details={"label": email},
            )
        )
        db.session.commit()
    click.echo(f"{email} can sign in at {get_settings().public_url}/admin")
