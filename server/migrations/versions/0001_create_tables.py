"""Create tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "home_creations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_home_creations")),
    )
    op.create_index(
        op.f("ix_home_creations_client_key"), "home_creations", ["client_key"], unique=False
    )
    op.create_table(
        "homes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("record_byte_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homes")),
    )
    op.create_table(
        "files",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("orphaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_files_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("home_id", "sha256", name=op.f("pk_files")),
    )
    op.create_table(
        "records",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("change_id", sa.Text(), nullable=False),
        sa.Column("file_sha256", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("home_id", "type", "id", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_home_id_file_sha256"),
        "records",
        ["home_id", "file_sha256"],
        unique=False,
        postgresql_where=sa.text("file_sha256 IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_records_home_id_revision"), "records", ["home_id", "revision"], unique=True
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("INVITER", "MEMBER", name="role", native_enum=False), nullable=False
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("invitation_hash", sa.LargeBinary(), nullable=True),
        sa.Column("token_hash", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_shares_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint("invitation_hash", name=op.f("uq_shares_invitation_hash")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_shares_token_hash")),
    )
    op.create_index(op.f("ix_shares_home_id"), "shares", ["home_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_shares_home_id"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(op.f("ix_records_home_id_revision"), table_name="records")
    op.drop_index(
        op.f("ix_records_home_id_file_sha256"),
        table_name="records",
        postgresql_where=sa.text("file_sha256 IS NOT NULL"),
    )
    op.drop_table("records")
    op.drop_table("files")
    op.drop_table("homes")
    op.drop_index(op.f("ix_home_creations_client_key"), table_name="home_creations")
    op.drop_table("home_creations")
