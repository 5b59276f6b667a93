from sqlalchemy.orm import Mapped

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class TokenRevocation(Base):
    """The refresh token of a deleted account, kept until its provider has revoked it."""

    __tablename__ = "token_revocations"

    id: Mapped[UuidPrimaryKey]
    issuer: Mapped[str]
    refresh_token: Mapped[str]
    created_at: Mapped[CreationTime]
