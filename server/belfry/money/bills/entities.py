from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Bill, BillRecord)]
