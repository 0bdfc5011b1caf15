{% from "recipient_page/templates/icons.html" import render_icon %}
{% set open_count = reminders | selectattr("can_confirm") | list | length %}
<p class="overline">Your reminders</p>
<h1>{{ open_count ~ " to confirm" if open_count else "Nothing left to confirm" }}</h1>
{% for item in reminders %}
  <hr />
  <div class="item">
    <div>
      <strong>{{ item.reply_number }}. <bdi>{{ item.content.title }}</bdi></strong>
      <p class="muted">
        {{ "Snoozed until " ~ item.snooze_end_text if item.snooze_end_text else item.content.time_text }}
      </p>
      {% if item.content.body %}<p class="note" dir="auto">{{ item.content.body }}</p>{% endif %}
      {% if item.is_bill_unpaid %}<p>Not marked paid yet. Open Belfry to finish it.</p>{% endif %}
    </div>
    {% if item.can_confirm %}
      <form method="post" action="{{ url }}">
        <button class="secondary" name="reply_number" value="{{ item.reply_number }}"
          aria-label="Confirm {{ item.content.title }}">Confirm</button>
      </form>
    {% elif item.status in ("acknowledged", "stopped") %}
      <p class="label">{{ render_icon("check") }} Confirmed</p>
    {% else %}
      <p class="muted">Closed</p>
    {% endif %}
  </div>
{% endfor %}

{% if open_count > 1 %}
  <form method="post" action="{{ url }}"><button>{{ render_icon("check") }} Confirm all</button></form>
{% endif %}
{% if reminders | selectattr("can_snooze") | list %}
  <form method="post" action="{{ url }}/snooze">
    <button class="secondary">Remind me in {{ snooze_minutes }} minutes</button>
  </form>
{% elif view == "not-snoozed" and open_count %}
  <p class="status secondary" role="status">We can't remind you about these again.</p>
{% endif %}
