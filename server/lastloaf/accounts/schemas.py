import re
from typing import Any

from marshmallow import ValidationError, fields

from lastloaf.accounts.allergens import Allergen
from lastloaf.accounts.models import MAX_DISPLAY_NAME_LENGTH, Role, normalize_email
from lastloaf.api.fields import Length, Text, UtcDateTime, build_choice_field
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.config_schema import SOCIAL_NETWORKS
from lastloaf.geo.schemas import PointSchema
from lastloaf.languages import Language

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128
MAX_SECRET_LENGTH = 100
DISPLAY_NAME_LENGTH = Length(1, MAX_DISPLAY_NAME_LENGTH)
NEW_PASSWORD_LENGTH = Length(8, MAX_PASSWORD_LENGTH)
# In a To header, quoting and RFC 2047 encoded words would name a different mailbox, and
# non-ASCII text needs an SMTP extension that not every relay has.
UNDELIVERABLE_ADDRESS = re.compile(r'[^!-~]|["\[]|=\?')


class EmailAddress(fields.Email):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        email = normalize_email(super()._deserialize(value, attr, data, **kwargs))
        Length(1, MAX_EMAIL_LENGTH)(email)
        if UNDELIVERABLE_ADDRESS.search(email):
            raise ValidationError("email must be unquoted ASCII without spaces")
        return email


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    roles = fields.List(build_choice_field(Role))
    home_point = fields.Nested(PointSchema, allow_none=True)
    push_enabled = fields.Boolean()
    alert_emails_enabled = fields.Boolean()
    language = fields.Enum(Language, by_value=fields.String)
    excluded_allergens = fields.List(build_choice_field(Allergen))
    has_password = fields.Boolean()
    created_at = UtcDateTime()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)


class EmailLinkSessionSchema(SessionSchema):
    is_new_user = fields.Boolean()


class LoginSchema(BaseSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True, validate=Length(1, MAX_PASSWORD_LENGTH))


class EmailLinkRequestSchema(BaseSchema):
    email = EmailAddress(required=True)
    language = fields.Enum(Language, by_value=fields.String, load_default=Language.EN)


class RegistrationSchema(EmailLinkRequestSchema):
    password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)
    display_name = Text(required=True, validate=DISPLAY_NAME_LENGTH)


class EmailLinkVerifierSchema(ResponseSchema):
    verifier = fields.String()


class EmailLinkRedemptionSchema(BaseSchema):
    code = fields.String(required=True, validate=Length(1, MAX_SECRET_LENGTH))
    verifier = fields.String(required=True, validate=Length(1, MAX_SECRET_LENGTH))


class SignInPageQuerySchema(BaseSchema):
    code = fields.String(load_default="")


class LinkTokenQuerySchema(BaseSchema):
    token = fields.String(load_default="")


class PasswordChangeSchema(BaseSchema):
    password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)
    current_password = fields.String(load_default=None, validate=Length(max=MAX_PASSWORD_LENGTH))


class ProfileUpdateSchema(BaseSchema):
    display_name = Text(validate=DISPLAY_NAME_LENGTH)
    home_point = fields.Nested(PointSchema, allow_none=True)
    push_enabled = fields.Boolean()
    alert_emails_enabled = fields.Boolean()
    language = fields.Enum(Language, by_value=fields.String)
    excluded_allergens = fields.List(
        fields.Enum(Allergen, by_value=fields.String), validate=Length(max=len(Allergen))
    )


class SocialLinkSchema(ResponseSchema):
    network = fields.String(metadata={"enum": list(SOCIAL_NETWORKS)})
    url = fields.String()
