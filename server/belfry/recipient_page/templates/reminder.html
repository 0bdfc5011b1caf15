{% from "recipient_page/templates/icons.html" import render_icon %}
{% set content = reminder.content %}
<p class="overline">{{ "Team alert" if content.is_alert else "Your reminder" }}</p>
<hgroup>
  <h1 dir="auto">{{ content.title }}</h1>
  <p class="muted">{{ content.time_text }}</p>
</hgroup>
{% if content.body %}
  <hr />
  <p class="note" dir="auto">{{ content.body }}</p>
{% endif %}

{% if content.response_kind == "none" %}
  <p class="status secondary" role="status">You don't need to do anything.</p>
{% elif reminder.can_confirm %}
  {% if reminder.snooze_end_text %}
    <p class="status" role="status">Snoozed until {{ reminder.snooze_end_text }}. We'll remind you again then.</p>
  {% elif view == "not-snoozed" and not reminder.can_snooze %}
    <p class="status secondary" role="status">We can't remind you about this one again.</p>
  {% endif %}
  <form method="post" action="{{ url }}"><button>{{ render_icon("check") }} Confirm</button></form>
  {% if reminder.can_snooze %}
    <form method="post" action="{{ url }}/snooze">
      <button class="secondary">Remind me in {{ snooze_minutes }} minutes</button>
    </form>
  {% endif %}
{% elif reminder.is_bill_unpaid %}
  <p class="status" role="status">Confirmed, but the bill isn't marked paid yet. Open Belfry to finish it.</p>
{% elif reminder.status == "stopped" or reminder.is_confirmed_in_app %}
  <p class="status" role="status">This is already done.</p>
{% elif reminder.status == "acknowledged" %}
  <p class="status" role="status">
    Confirmed. {{ "We've told " ~ sender_name ~ "." if sender_name else "Nothing more to do." }}
  </p>
{% else %}
  <p class="status secondary" role="status">This reminder no longer needs an answer.</p>
{% endif %}
