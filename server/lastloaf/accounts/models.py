from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, validates

from lastloaf.database import Entity
from lastloaf.geo.points import Point
from lastloaf.languages import Language
from lastloaf.retries import Deliverable, build_due_index

MAX_DISPLAY_NAME_LENGTH = 60


class Role(StrEnum):
    BUYER = "buyer"
    OPERATOR = "operator"
    SUPPORT = "support"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class User(Entity):
    """An account. Deletion removes the row, so every foreign key to it declares `ondelete`."""

    __tablename__ = "users"
    __table_args__ = (Index(None, "roles", postgresql_using="gin"),)

    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    # Tokens carry this number, so incrementing it revokes them all.
    token_version: Mapped[int] = mapped_column(default=0)
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=lambda: [Role.BUYER])
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    push_enabled: Mapped[bool] = mapped_column(default=True)
    alert_emails_enabled: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    excluded_allergens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    @validates("email")
    def normalize_assigned_email(self, key: str, email: str) -> str:
        return normalize_email(email)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def home_point(self) -> Point | None:
        if self.home_lat is None or self.home_lng is None:
            return None
        return Point(self.home_lat, self.home_lng)

    @home_point.setter
    def home_point(self, point: Point | None) -> None:
        self.home_lat, self.home_lng = (point.lat, point.lng) if point else (None, None)

    def has_role(self, role: Role) -> bool:
        return role in self.roles

    def grant_role(self, role: Role) -> None:
        if not self.has_role(role):
            self.roles = [*self.roles, role]


class EmailLink(Deliverable):
    """A requested sign-in link. The worker generates its code, which only the email holds."""

    __tablename__ = "email_links"
    __table_args__ = (build_due_index(),)

    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    verifier_digest: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
