"""Create the PostgreSQL extensions that the indexes use."""

from alembic import op

revision = "0001"
down_revision = None

# Both are trusted extensions: the database's owner can create them without being a superuser.
EXTENSIONS = ["btree_gist", "pg_trgm"]


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")


def downgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
