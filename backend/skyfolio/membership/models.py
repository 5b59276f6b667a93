from datetime import date

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import Base


class SocietyMember(Base):
    """One row of the society's list. `Profile.member_number` links it to an account."""

    __tablename__ = "society_members"
    __table_args__ = (Index("ix_society_members_numeric_order", text("length(number)"), "number"),)

    # Normalized: upper case, with no spaces, leading "#" or leading zeros.
    number: Mapped[str] = mapped_column(primary_key=True)
    # The last day of membership, in UTC.
    expires_on: Mapped[date | None]

    @property
    def is_current(self) -> bool:
        return self.expires_on is None or self.expires_on >= get_current_time().date()
