from uuid import UUID

from belfry.schemas import Name, RequestSchema, ResponseSchema


class BusinessProfileFields(RequestSchema):
    name: Name
    category: Name


class BusinessProfileRecord(ResponseSchema):
    id: UUID
    name: str
    category: str
