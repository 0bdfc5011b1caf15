"""Connects each package to the code that it calls in the layers above it, through `Runtime.get_hooks`."""

from belfry.accounts.models import User
from belfry.accounts.service import AccountHooks
from belfry.channels.inbound import InboundHooks
from belfry.contacts.models import Contact
from belfry.contacts.service import ContactHooks
from belfry.core.limits.usage_limits import UsageLimiter
from belfry.entrypoints.usage_limits import USAGE_LIMITS
from belfry.images.usage import ImageHooks
from belfry.invitations.handlers import InvitationHooks
from belfry.invitations.models import Invitation
from belfry.money.account_changes import apply_account_update
from belfry.money.bills.models import Bill
from belfry.money.bills.reminder_source import BillReminderSource
from belfry.money.debt_reminders.reminder_source import DebtReminderSource
from belfry.money.expenses import image_usages as expense_images
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.expenses.settlements import validate_restored_settlement
from belfry.money.expenses.undo import recheck_reverted_debts, recheck_reverted_expense
from belfry.money.spaces import invitations as space_invitations
from belfry.money.spaces.models import Space, SpaceActivity, SpaceMember
from belfry.money.spaces.service import create_personal_space
from belfry.notes import image_usages as note_images
from belfry.notes import invitations as note_invitations
from belfry.notes.models import Note
from belfry.notes.service import sync_member_name
from belfry.planner.events.models import Event
from belfry.planner.events.reminder_source import EventReminderSource
from belfry.planner.events.service import EventHooks
from belfry.planner.habits.models import Habit
from belfry.planner.habits.reminder_source import HabitReminderSource
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.reminder_source import TaskReminderSource
from belfry.planner.tasks.summary import build_task_summary
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.sent_messages import find_message_id
from belfry.reminders.delivery.undo import (
    IS_INSERTED_FOLLOW_UP,
    reopen_passed_occurrence,
    validate_restored_reminder,
    withdraw_follow_ups,
)
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.replies.answer_sending import record_answer_failure
from belfry.reminders.replies.receiving import receive_receipt, receive_reply
from belfry.reminders.restored_occurrences import update_restored_occurrences
from belfry.reminders.service import remove_recipient
from belfry.reminders.source_changes import reschedule_after_undo
from belfry.reminders.sources import ReminderHooks
from belfry.reminders.validation import reject_contact_in_use, validate_default_channels
from belfry.sync.undo import UndoHooks
from belfry.teams.attendance import answers
from belfry.teams.attendance.address_changes import (
    announce_contact_change,
    clear_address_answers,
    clear_previous_zone_answers,
    queue_contact_checks,
)
from belfry.teams.attendance.calendar_files import build_calendar_file
from belfry.teams.attendance.cancellations import finish_event_deletion
from belfry.teams.attendance.checks import queue_series_check, queue_team_checks
from belfry.teams.attendance.event_changes import (
    announce_change,
    announce_creation,
    announce_update,
    detach_client,
    reject_pending_cancellation,
)
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.transfers import transfer_last_date
from belfry.teams.business.fees import FeeReminderSource
from belfry.teams.business.sender_names import assign_sender_name, update_upcoming_sender_names
from belfry.teams.models import Team, TeamAlert
from belfry.teams.replaced_addresses import revert_alert_confirmations
from belfry.teams.service import remove_contact_from_teams
from belfry.teams.undo import update_alerts_of_teams, update_restored_alerts, validate_restored_team

HOOKS = [
    AccountHooks(
        after_create=create_personal_space,
        before_update=[apply_account_update, sync_member_name, validate_default_channels],
    ),
    AttendanceHooks(
        record_answer=answers.record_answer,
        revert_answer=answers.revert_answer,
        record_comment=answers.record_comment,
        has_declined=answers.has_declined,
        is_awaiting_answer=answers.is_awaiting_answer,
        describe_booking=answers.describe_booking,
        build_calendar_file=build_calendar_file,
    ),
    ContactHooks(
        after_client_change=update_upcoming_sender_names,
        before_address_correction=[revert_alert_confirmations, clear_address_answers],
        before_zone_correction=clear_previous_zone_answers,
        after_address_or_zone_change=announce_contact_change,
        before_delete=[
            reject_pending_cancellation,
            remove_contact_from_teams,
            reject_contact_in_use,
            detach_client,
            remove_recipient,
        ],
    ),
    EventHooks(
        after_create=announce_creation,
        around_update=announce_update,
        before_delete=announce_change,
        after_delete=finish_event_deletion,
        before_repeat_end=transfer_last_date,
    ),
    ImageHooks(usages=[*expense_images.IMAGE_USAGES, *note_images.IMAGE_USAGES]),
    InboundHooks(
        receive_reply=receive_reply,
        find_message_id=find_message_id,
        record_answer_failure=record_answer_failure,
        record_receipt=receive_receipt,
    ),
    InvitationHooks(handlers=[note_invitations.INVITATION_HANDLER, space_invitations.INVITATION_HANDLER]),
    ReminderHooks(
        sources={
            SourceKind.TASK: TaskReminderSource,
            SourceKind.HABIT: HabitReminderSource,
            SourceKind.BILL: BillReminderSource,
            SourceKind.DEBT: DebtReminderSource,
            SourceKind.EVENT: EventReminderSource,
            SourceKind.FEE: FeeReminderSource,
        },
        assign_sender_name=assign_sender_name,
        build_task_summary=build_task_summary,
    ),
    UndoHooks(
        irreversible_models={Invitation, Note, Space, SpaceMember, User},
        retained_rows=IS_INSERTED_FOLLOW_UP,
        around_revert={SpaceActivity: recheck_reverted_debts},
        after_delete={Occurrence: reopen_passed_occurrence},
        after_revert={
            Attendance: queue_series_check,
            Contact: queue_contact_checks,
            Event: queue_series_check,
            Expense: recheck_reverted_expense,
            Occurrence: withdraw_follow_ups,
            Team: queue_team_checks,
        },
        validate_restored={
            Reminder: validate_restored_reminder,
            Settlement: validate_restored_settlement,
            Team: validate_restored_team,
        },
        after_restore={
            Occurrence: update_restored_occurrences,
            Bill: reschedule_after_undo,
            Event: reschedule_after_undo,
            Habit: reschedule_after_undo,
            Reminder: reschedule_after_undo,
            Task: reschedule_after_undo,
            Team: update_alerts_of_teams,
            TeamAlert: update_restored_alerts,
        },
    ),
    UsageLimiter(USAGE_LIMITS),
]
