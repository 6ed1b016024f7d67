"""The SQLAlchemy session, the model base classes and the clock that their rows use."""

from contextlib import suppress
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session as FlaskSession
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def get_current_time() -> datetime:
    """Return the time that every rule and query uses in place of SQL's now()."""
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        # VARCHAR columns holding the API's values, so a new member needs no type migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A row with a random id and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DisconnectTolerantSession(FlaskSession):
    def close(self) -> None:
        # A lost connection is already rolled back. Raising at teardown, where no error handler
        # applies, would replace a finished response with gunicorn's HTML 500.
        with suppress(OperationalError):
            super().close()


# Loaded objects stay readable after a commit, so a remote call that follows holds no connection.
db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"class_": DisconnectTolerantSession, "expire_on_commit": False},
)
