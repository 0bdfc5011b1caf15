from uuid import UUID

from belfry.core.schemas import RequestSchema
from belfry.money.expenses.schemas import PositiveAmount


class DebtReminder(RequestSchema):
    debtor_member_id: UUID
    amount: PositiveAmount
