from belfry.money.bills.access import build_bill_read_filter, list_bill_readers
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillRecord
from belfry.sync.registry import SyncEntity

ENTITIES = [SyncEntity(Bill, BillRecord, build_bill_read_filter, list_bill_readers)]
