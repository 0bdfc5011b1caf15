from belfry.images.usage import ImageUsage
from belfry.money.expenses.models import Expense
from belfry.money.spaces.access import build_membership_filter

IMAGE_USAGES = [
    ImageUsage(Expense.receipt_image_id, lambda user_id: build_membership_filter(Expense.space_id, user_id))
]
