from uuid import uuid4


def test_released_repayment_can_be_corrected_with_its_id_as_the_version(released_account):
    settlement = released_account.list_records("settlements")[0]
    fields = {name: settlement[name] for name in ("from_member_id", "to_member_id", "date")}
    body = {**fields, "amount": 123, "base_version": settlement["id"], "version": str(uuid4())}

    released_account.patch(f"/settlements/{settlement['id']}", body)

    assert released_account.get_record("settlements", settlement["id"])["amount"] == 123
