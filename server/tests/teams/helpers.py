ANA_PHONE = "+447400200001"
BEN_PHONE = "+447400200002"
SMS_TO_ANA = ("sms", ANA_PHONE)
SMS_TO_BEN = ("sms", BEN_PHONE)
MESSAGE = "Training moves to pitch 2."


def create_contact(account, name, phone, **fields):
    return account.create_record(
        "/contacts", **{"name": name, "phone": phone, "time_zone": "Europe/London"} | fields
    )


def get_delivery(account, recipient_name):
    [occurrence] = account.list_records("occurrences")
    return next(
        delivery for delivery in occurrence["deliveries"] if delivery["recipient_name"] == recipient_name
    )
