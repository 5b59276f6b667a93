from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Stored timestamps come from here, never from the database clock."""
    return datetime.now(UTC)
