{% extends "core/templates/page.html" %}
{% set source = "reminders from " ~ sender_name if sender_name else "your reminders" %}
{% set is_opted_out = has_stopped_all or has_stopped_sender %}
{% set event = reminder.event if reminder and not is_opted_out else none %}
{% set is_rescheduling = event and view == "reschedule" %}
{% set unanswered_addresses = backup.content.backup.addresses if backup and not is_opted_out else [] %}

{% block title %}{{ sender_name or "Belfry" }}{% endblock %}
{% block styles %}{% include "recipient_page/templates/page.css" %}{% endblock %}

{% block header %}
  {% if sender_name %}
    <p class="sender">
      <span class="avatar" aria-hidden="true">{{ sender_name[0] | upper }}</span>
      <bdi>{{ sender_name }}</bdi>
    </p>
  {% else %}
    {{ super() }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if has_stopped_all %}
    <h1>You've opted out</h1>
    <p class="muted">You asked us to stop, so you won't get any more reminders.</p>
    <p>
      To get them again,
      {% if sms_number %}
        text <strong>START</strong> to <a href="sms:{{ sms_number }}?body=START">{{ format_address(sms_number) }}</a>.
      {% else %}
        reply <strong>START</strong> to one of our messages.
      {% endif %}
    </p>
  {% elif has_stopped_sender %}
    <h1>You've opted out</h1>
    <p class="muted">You won't get {{ source }} here any more.</p>
    <form method="post" action="{{ url }}/start"><button class="secondary">Get them again</button></form>
  {% elif view == "stop" %}
    <h1>Stop {{ source }}?</h1>
    <p class="muted">You can turn them back on from this link.</p>
    <form method="post" action="{{ url }}/stop"><button>Stop reminders</button></form>
    <a class="button secondary" href="{{ url }}">Keep them</a>
  {% elif backup %}
    {% include "recipient_page/templates/backup.html" %}
  {% elif reminders | length > 1 %}
    {% include "recipient_page/templates/reminder_list.html" %}
  {% elif event %}
    {% include "recipient_page/templates/event.html" %}
  {% elif reminder and reminder.is_cancelled_event %}
    <h1>This is no longer booked</h1>
    <p class="muted">You're not expected on this date any more: {{ reminder.content.time_text }}.</p>
  {% elif reminder %}
    {% include "recipient_page/templates/reminder.html" %}
  {% else %}
    <h1>Nothing to answer</h1>
    <p class="muted">No reminder is waiting for you at this link.</p>
  {% endif %}
{% endblock %}

{% block after_content %}
  {% if is_opted_out or view != "stop" %}
    {% if (sender_name or unanswered_addresses) and not is_rescheduling %}
      {% include "recipient_page/templates/contact.html" %}
    {% endif %}
    <footer>
      {% if not is_opted_out %}<a href="{{ url }}/stop">Stop these reminders</a> · {% endif %}Sent with Belfry
    </footer>
  {% endif %}
{% endblock %}
