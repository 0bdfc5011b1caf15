from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillRecord
from belfry.money.spaces.access import create_space_entity

ENTITIES = [create_space_entity(Bill, BillRecord)]
