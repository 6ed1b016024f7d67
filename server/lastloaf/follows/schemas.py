from marshmallow import fields

from lastloaf.api.schemas import ResponseSchema


class FollowSchema(ResponseSchema):
    is_following = fields.Boolean()
