import { describeLimitRemedy, LIMIT_NOUNS } from '@/text/usage';
import { ApiError } from './ApiError';

const MESSAGES_BY_CODE: Record<string, string> = {
  ...Object.fromEntries(
    Object.entries(LIMIT_NOUNS).map(([name, noun]) => [
      `${name}_limit_reached`,
      `There’s no room for more ${noun}. ${describeLimitRemedy(name)}`,
    ]),
  ),
  address_in_use: 'Another Belfry account already uses this.',
  address_required: 'Add a phone number or an e-mail address.',
  alert_already_sent:
    'This alert has already gone out, so it can’t be changed.',
  blocked_number: 'Belfry can’t send to this number.',
  cancellation_pending:
    'Belfry is still telling them about a cancellation. Try again later.',
  channel_required: 'Choose at least one way to send it.',
  channel_unavailable: 'That way of sending isn’t available on this server.',
  client_is_booked: 'First cancel this client’s upcoming appointments.',
  contact_in_use: 'First take this person off their upcoming reminders.',
  duplicate_category: 'There is already a category with this name.',
  duplicate_contact: 'You already have a contact with these details.',
  email_not_verified: 'Verify your e-mail address first.',
  empty_prompt:
    'Write what they should know, such as “the match is now on Sunday”.',
  event_ends_before_start: 'It has to end after it starts.',
  event_has_started: 'It has already started, so nobody can be asked.',
  fee_required: 'This appointment no longer has a fee.',
  event_too_long: 'An event can last up to a year.',
  expense_conflict:
    'Someone changed the amount, split or space at the same time.',
  expired_code: 'That code has expired. Ask for a new one.',
  file_too_large:
    'This file is too large. Belfry reads up to 5 MB and 20,000 rows, so export a shorter period.',
  foreign_address: 'That address is no longer on your account.',
  image_not_found: 'A photo didn’t upload. Remove it and save again.',
  bill_already_paid:
    'This date is already marked paid, with another payer or amount. Edit that payment instead.',
  bill_changed:
    'This bill was paid or changed meanwhile. Open it to see what is due.',
  bill_dates_outdated:
    'This bill was paid or changed meanwhile, so your new dates can’t be used.',
  budget_currency_changed:
    'Your base currency has changed. Enter this budget again in the new one.',
  duplicate_debt_reminder:
    'Their two entries were merged, and you already have a reminder for them.',
  export_too_large:
    'One file holds up to 20,000 expenses. Choose a shorter period.',
  import_needs_input: 'Answer the question above first.',
  import_outdated:
    'Something changed since the preview, so nothing was imported. Check it and try again.',
  incorrect_code:
    'That code isn’t right. Only the newest one works, and only once.',
  invalid_email: 'That doesn’t look like an e-mail address.',
  invalid_image: 'This photo can’t be read. Attach it again.',
  invalid_invitation:
    'It may be mistyped, expired, used or withdrawn. Check it, or ask for a new one.',
  invalid_phone:
    'Check the number. For another country, start with its code, like +44.',
  repeat_ends_before_due_date:
    'The repeat ends before the task is due. Choose a later end.',
  invalid_repeat_rule: 'This repeat would never happen. Check its end date.',
  member_has_account:
    'They have their own account now, so only they can change this.',
  member_not_claimable:
    'Someone else has just taken that name. Choose another.',
  message_expired:
    'It waited over two hours for a connection, or your phone’s clock is wrong.',
  network_error:
    'Belfry can’t be reached. Check your connection and try again.',
  nobody_reachable: 'Belfry can’t reach them right now, so ask them yourself.',
  nobody_to_remind:
    'There is nobody to remind right now. Belfry waits a minute between messages.',
  not_found: 'This was deleted, or is no longer shared with you.',
  opted_out:
    'They opted out of these messages. Share a link with them instead.',
  own_address:
    'That’s you. Enter the e-mail or number of the person to invite.',
  whatsapp_window_closed:
    'WhatsApp only allows answers within 24 hours of their last message.',
  phone_not_verified: 'Verify your phone number first.',
  push_only_for_contacts:
    'Notifications only reach you. Add a text, call or e-mail for the others.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  rate_required:
    'There is no daily exchange rate for this. Enter one yourself.',
  recipient_deleted: 'They were deleted meanwhile, so Belfry left them out.',
  recipient_required: 'Choose at least one person.',
  send_failed: 'The message couldn’t be sent. Try again in a moment.',
  sms_budget_reached:
    'Belfry can’t send any more of these texts today. Use e-mail, or try again tomorrow.',
  series_overlap:
    'To move the following events too, choose a date after the previous one.',
  service_unavailable: 'Belfry is briefly unavailable. Try again in a moment.',
  settlement_already_recorded: 'This repayment is already recorded.',
  settlement_conflict: 'Someone corrected this repayment at the same time.',
  snooze_past_next_occurrence:
    'It repeats before then. Choose an earlier time.',
  space_full: 'A space can have up to 50 people.',
  team_full: 'A team can have up to 200 members.',
  team_is_empty: 'This team has no members yet. Add someone first.',
  undo_conflict: 'This has changed since, so it can’t be undone.',
  too_many_recipients: 'A reminder can go to up to 200 people.',
  unreadable_file:
    'Belfry found no payments or tasks in it. Choose a CSV or XLSX export whose dates have a year; PDF and old XLS files can’t be read.',
  unknown_occurrence: 'This reminder was moved on another device.',
};

/** Returns the sentence that the user sees for an API error code. */
export function getErrorCodeMessage(code: string): string {
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Please try again.';
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(
    error instanceof ApiError ? error.code : 'unknown',
  );
}
