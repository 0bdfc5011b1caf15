"""Applies a follow-up such as "make it 4pm" to an open change or repayment."""

from belfry.assistant.cards import ChangeCard, RepaymentCard
from belfry.assistant.changes.change_cards import Change, Fields, find_pause_end, read_move_fields
from belfry.assistant.changes.destinations import claim_destination
from belfry.assistant.changes.repayments import claim_repaid_amount
from belfry.assistant.context import SavedRecord
from belfry.assistant.extractors.periods import TimeFilter, claim_time_filter
from belfry.assistant.parsing.state import ParseState


def claim_destination_changes(card: ChangeCard, state: ParseState) -> Fields:
    now = state.context.dates.now
    has_destination = card.action in ("move", "snooze", "pause")
    destination = claim_destination(state, allows_bare_date=True) if has_destination else None
    if destination is None:
        return {}
    change = Change(card.action, TimeFilter([], None), destination, None)
    if card.action == "pause":
        return {"new_date": find_pause_end(change, state.command.text, now.date())}
    records = (record for record in state.context.saved_records if record.id == card.target_id)
    record = next(records, SavedRecord(card.target_id, card.target_name, card.target_kind))
    fields = {name: value for name, value in read_move_fields(change, record, now).items() if value}
    # A new day keeps the card's time, and a new time keeps its day.
    replaced_names = ["new_date", "new_time"] if destination.shift else ["shift_minutes"]
    replaced_names += ["new_end_time"] if destination.shift or "new_time" in fields else []
    return dict.fromkeys(replaced_names) | fields


def claim_repayment_changes(card: RepaymentCard, state: ParseState) -> Fields:
    spaces = [space for space in state.context.spaces if space.id == card.space_id]
    amount = claim_repaid_amount(state, spaces[0]) if spaces else None
    periods = claim_time_filter(state, prefers_past=True).periods
    return {"amount": amount or card.amount, "date": periods[0].first_day if periods else card.date}
