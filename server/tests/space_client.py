from uuid import UUID, uuid4

from belfry.money.spaces.members import add_user_to_space


class SpaceClient:
    """Calls the API as one member of one space."""

    def __init__(self, account, space_id):
        self.account = account
        self.id = space_id
        self.member_id = self.find_record("space_members", user_id=str(account.user.id))["id"]

    @classmethod
    def open_personal_space(cls, account):
        spaces = account.list_records("spaces")
        return cls(account, next(space["id"] for space in spaces if space["kind"] == "personal"))

    @classmethod
    def create_shared_space(cls, account, name="Flat 4B", currency="EUR"):
        space_id = account.create_record("/spaces", name=name, currency=currency, member_id=str(uuid4()))
        return cls(account, space_id)

    def add_account(self, runtime, account, claimed_member_id=None):
        with runtime.begin_transaction() as transaction:
            add_user_to_space(
                transaction, UUID(self.id), account.user, claimed_member_id and UUID(claimed_member_id)
            )
        return SpaceClient(account, self.id)

    def update_settings(self, **fields):
        return self.account.patch(f"/spaces/{self.id}", fields)

    def create_member(self, name):
        return self.account.create_record("/space-members", space_id=self.id, name=name)

    def deactivate_member(self, member_id):
        return self.account.patch(f"/space-members/{member_id}", {"is_active": False})

    def list_records(self, entity):
        return [record for record in self.account.list_records(entity) if record["space_id"] == self.id]

    def find_record(self, entity, **fields):
        return next(record for record in self.list_records(entity) if fields.items() <= record.items())

    def get_expense(self, expense_id):
        return self.find_record("expenses", id=expense_id)

    def set_budget(self, category_name, monthly_budget):
        category_id = self.find_record("categories", name=category_name)["id"]
        self.account.patch(f"/categories/{category_id}", {"monthly_budget": monthly_budget})
        return category_id

    def build_cost(self, amount, shared_with=(), **fields):
        return {
            "amount": amount,
            "currency": "EUR",
            "rate": "1",
            "base_currency": "EUR",
            "split_mode": "equal",
            "payments": [{"member_id": self.member_id, "amount": amount}],
            "shares": [{"member_id": member_id, "weight": 1} for member_id in (self.member_id, *shared_with)],
            **fields,
        }

    def build_expense(self, amount, **fields):
        return {
            "space_id": self.id,
            "date": "2027-01-08",
            "note": "Lunch",
            **self.build_cost(amount, **fields),
        }

    def create_expense(self, amount, **fields):
        return self.account.create_record("/expenses", **self.build_expense(amount, **fields))

    def post_expense(self, amount, **fields):
        return self.account.post("/expenses", {"id": str(uuid4()), **self.build_expense(amount, **fields)})

    def update_amount(self, expense_id, amount, base_version=None):
        cost = self.build_cost(amount, base_version=base_version or expense_id, version=str(uuid4()))
        return self.account.patch(f"/expenses/{expense_id}", {"cost": cost})

    def create_bill(self, **fields):
        defaults = {
            "name": "Electricity",
            "amount": 6420,
            "currency": "EUR",
            "space_id": self.id,
            "category_id": None,
            "first_due_date": "2027-01-10",
            "repeat_rule": "FREQ=MONTHLY",
            "paid_through": None,
        }
        return self.account.create_record("/bills", **defaults | fields)
