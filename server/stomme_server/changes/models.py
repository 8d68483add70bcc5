from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stomme_server.database import Base


class Record(Base):
    """The latest version of a record. A tombstone stays for as long as the home."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "home_id", "revision", unique=True),
        Index(None, "home_id", "file_sha256", postgresql_where=text("file_sha256 IS NOT NULL")),
    )

    # Not a foreign key: its check per row takes a quarter of a bulk insert's time, and the home's
    # row lock, which every write holds, already proves that the home exists.
    home_id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    updated_at: Mapped[int]
    change_id: Mapped[str]
    # Set on a live attachment record, and protects that file from cleanup.
    file_sha256: Mapped[str | None]
    # The whole record as JSON. Text and not jsonb, so that a pull returns it without conversion.
    body: Mapped[str]
