from dev.examples.example import Example

DATE = "2027-01-08"
COST = {
    "amount": 2400,
    "currency": "EUR",
    "rate": "1",
    "base_currency": "EUR",
    "split_mode": "equal",
    "payments": [{"member_id": "{own_member_id}", "amount": 2400}],
    "shares": [{"member_id": "{own_member_id}", "weight": 1}, {"member_id": "{member_id}", "weight": 1}],
}
DETAILS = {
    "date": DATE,
    "note": "Market {new_id}",
    "category_id": "{default_category_id}",
    "receipt_image_id": "{image_id}",
}
NEW_SPACE_RECORD = {"id": "{new_id}", "space_id": "{space_id}"}
EXPENSE = {**NEW_SPACE_RECORD, **DETAILS, **COST}
SETTLEMENT = {
    "from_member_id": "{member_id}",
    "to_member_id": "{own_member_id}",
    "amount": "{new_amount}",
    "date": DATE,
}
BILL = {
    "name": "Broadband",
    "amount": 2400,
    "currency": "EUR",
    "space_id": "{space_id}",
    "category_id": "{default_category_id}",
    "first_due_date": DATE,
    "repeat_rule": "FREQ=MONTHLY",
    "paid_through": None,
    "payer_member_id": "{own_member_id}",
    "shares": COST["shares"],
}
EXPORT = {"space_id": "{space_id}", "month": DATE[:7]}

CREATE_EXPORT = Example("POST", "/exports", {**EXPORT, "format": "xlsx"})
EXAMPLES = [
    Example("GET", "/exchange-rates?start=2026-10-01&end=2027-01-08"),
    CREATE_EXPORT,
    Example("POST", "/exports", {**EXPORT, "format": "pdf"}),
    Example("POST", "/expenses", EXPENSE, creates="expense_id"),
    Example(
        "PATCH",
        "/expenses/{expense_id}",
        {
            **DETAILS,
            "cost": {**COST, "space_id": "{space_id}", "base_version": "{expense_id}", "version": "{new_id}"},
        },
    ),
    Example("DELETE", "/expenses/{expense_id}"),
    Example(
        "POST",
        "/categories",
        {**NEW_SPACE_RECORD, "name": "Gifts {new_id}", "icon": "gifts"},
        creates="category_id",
    ),
    Example("PATCH", "/categories/{category_id}", {"monthly_budget": 5000}),
    Example("DELETE", "/categories/{category_id}"),
    Example("POST", "/settlements", {**NEW_SPACE_RECORD, **SETTLEMENT}, creates="settlement_id"),
    Example(
        "PATCH",
        "/settlements/{settlement_id}",
        {**SETTLEMENT, "base_version": "{settlement_id}", "version": "{new_id}"},
    ),
    Example("DELETE", "/settlements/{settlement_id}"),
    Example("POST", "/debt-reminders", {"debtor_member_id": "{debtor_member_id}", "amount": 1200}),
    Example("POST", "/bills", {"id": "{new_id}", **BILL}, creates="bill_id"),
    Example("PATCH", "/bills/{bill_id}", {**BILL, "amount": 2600}),
    Example(
        "POST",
        "/bills/{bill_id}/payments",
        {"due_date": DATE, "expense": {**EXPENSE, "id": "{bill_payment_uuid}"}},
    ),
    Example("POST", "/bills/{bill_id}/confirmations", {"reminder_date": DATE, "paid_on": DATE}),
    Example("POST", "/bills/{bill_id}/reversals", {"due_date": DATE, "known_versions": []}),
    Example("DELETE", "/bills/{bill_id}"),
    Example("POST", "/space-members", {**NEW_SPACE_RECORD, "name": "Priya"}, creates="member_id"),
    Example("PATCH", "/space-members/{member_id}", {"name": "Priya {new_id}"}),
    Example(
        "POST", "/space-members/{duplicate_member_id}/merge", {"target_member_id": "{partner_member_id}"}
    ),
    Example("PATCH", "/spaces/{space_id}", {"name": "Flat {new_id}"}),
    Example(
        "POST",
        "/spaces",
        {"id": "{new_id}", "name": "Flat 4B", "currency": "EUR", "member_id": "{new_id}"},
        creates="space_id",
    ),
]
