from uuid import UUID

from belfry.expenses.schemas import PositiveAmount
from belfry.schemas import RequestSchema


class DebtReminder(RequestSchema):
    debtor_member_id: UUID
    amount: PositiveAmount
