from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stomme_server.database import Base


class StoredFile(Base):
    """A file in the attachment directory. Any number of attachment records can refer to it."""

    __tablename__ = "files"

    home_id: Mapped[UUID] = mapped_column(
        ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
    )
    sha256: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int]
    # When cleanup first found that no live attachment record refers to the file.
    orphaned_at: Mapped[datetime | None]
