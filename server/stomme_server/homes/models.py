from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from stomme_server.database import Base


class Home(Base):
    """Every write to a home's records, files or member list holds this row's lock."""

    __tablename__ = "homes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Changes after a restore from backup, which tells apps to send everything again.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # The highest revision among the home's records.
    revision: Mapped[int] = mapped_column(default=0)
    record_count: Mapped[int] = mapped_column(default=0)
    record_byte_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class HomeCreation(Base):
    """Counts towards a client's daily limit. Has no reference to the home that was created."""

    __tablename__ = "home_creations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_key: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
