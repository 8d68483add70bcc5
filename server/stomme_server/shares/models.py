from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Enum, ForeignKey, and_, func, or_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stomme_server.database import Base
from stomme_server.homes.models import Home


class Role(StrEnum):
    INVITER = "inviter"
    MEMBER = "member"


class Share(Base):
    """One person's access to one home.

    A member's share starts with only `invitation_hash`. Redeeming the invitation sets
    `token_hash`. The first use of that token sets `joined_at` and ends the invitation.
    """

    __tablename__ = "shares"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role] = mapped_column(Enum(Role, native_enum=False))
    label: Mapped[str]
    invitation_hash: Mapped[bytes | None] = mapped_column(unique=True)
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime | None]
    joined_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    home: Mapped[Home] = relationship(lazy="raise")


IS_VALID: ColumnElement[bool] = and_(
    Share.revoked_at.is_(None), or_(Share.expires_at.is_(None), Share.expires_at > func.now())
)
