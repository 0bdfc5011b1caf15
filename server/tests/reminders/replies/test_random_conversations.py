"""Two accounts write to Dad in a random order. The reference model is who he meant each reply for."""

import random

import pytest

from tests.reminders.helpers import DAD_PHONE
from tests.reminders.replies.helpers import list_replies

STEP_COUNT = 25


def send_reminder(owner, contact_id, now):
    fields = {"title": "Tablets", "due_at": now.isoformat(), "time_zone": "UTC", "channels": ["sms"]}
    return owner.create_record("/reminders", recipient_ids=[contact_id], includes_owner=False, **fields)


@pytest.mark.parametrize("seed", range(3))
def test_each_account_gets_exactly_the_replies_meant_for_it(
    delivery_driver, clock, account, other_account, seed
):
    generator = random.Random(seed)
    contact_ids = {
        owner: owner.create_record("/contacts", name="Dad", phone=DAD_PHONE, time_zone="UTC")
        for owner in (account, other_account)
    }
    last_send_times = {}
    expected_texts = {owner: [] for owner in contact_ids}

    for step_index in range(STEP_COUNT):
        clock.advance_time(hours=generator.choice([0, 1, 30, 100]))
        owner = generator.choice(list(contact_ids))
        action = generator.choice(["reminder", "deleted reminder", "direct message", "reply", "reply"])
        if action == "reply":
            if owner in last_send_times and (clock.now() - last_send_times[owner]).days < 7:
                expected_texts[owner].append(f"What about item {step_index}?")
                answer = delivery_driver.send_reply(DAD_PHONE, expected_texts[owner][-1])
                if answer and "Who is" in answer:
                    delivery_driver.send_reply(DAD_PHONE, owner.user.name)
            continue
        if action == "direct message":
            owner.create_record(
                "/direct-messages", contact_id=contact_ids[owner], channel="sms", text="Hello"
            )
        else:
            reminder_id = send_reminder(owner, contact_ids[owner], clock.now())
        delivery_driver.run_at(clock.now().isoformat())
        last_send_times[owner] = clock.now()
        if action == "deleted reminder":
            owner.delete(f"/reminders/{reminder_id}")

    assert any(expected_texts.values())
    assert {
        owner: [reply["text"] for reply in list_replies(owner)] for owner in contact_ids
    } == expected_texts
