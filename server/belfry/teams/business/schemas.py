from uuid import UUID

from belfry.core.schemas import Name, PartialSchema, RequestSchema, ResponseSchema


class BusinessProfileFields(RequestSchema):
    name: Name
    category: Name


class BusinessProfileCreate(BusinessProfileFields):
    id: UUID


class BusinessProfileUpdate(BusinessProfileFields, PartialSchema):
    pass


class BusinessProfileRecord(ResponseSchema):
    id: UUID
    name: str
    category: str
