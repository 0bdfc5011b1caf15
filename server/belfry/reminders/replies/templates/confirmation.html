{% extends "core/templates/page.html" %}
{% set source = "reminders from " ~ content.sender_name if content.sender_name else "your reminders" %}
{% block content %}
  {% if is_opted_out %}
    <h1>You've opted out</h1>
    <p class="muted">You won't get {{ source }} here any more.</p>
    <form method="post" action="{{ content.acknowledge_url }}/start">
      <button class="secondary">Get them again</button>
    </form>
  {% elif asks_to_opt_out %}
    <h1>Stop {{ source }}?</h1>
    <p class="muted">You can turn them back on from this link.</p>
    <form method="post" action="{{ content.opt_out_url }}"><button>Stop reminders</button></form>
  {% else %}
    <p class="label">{{ "From " ~ content.sender_name if content.sender_name else "Your reminder" }}</p>
    <h1>{{ content.title }}</h1>
    <p class="muted">{{ content.time_text }}</p>
    {% if content.body %}<p class="note">{{ content.body }}</p>{% endif %}

    {% if is_open %}
      {% if is_snoozed %}<p class="status" role="status">Snoozed. We'll remind you again.</p>{% endif %}
      <form method="post" action="{{ content.acknowledge_url }}"><button>Confirm</button></form>
      {% if not is_snoozed %}
        <form method="post" action="{{ content.acknowledge_url }}/snooze">
          <button class="secondary">Remind me in {{ snooze_minutes }} minutes</button>
        </form>
      {% endif %}
    {% elif status == "acknowledged" %}
      <p class="status" role="status">
        Confirmed. {{ "We've told " ~ content.sender_name ~ "." if content.sender_name else "Nothing more to do." }}
      </p>
    {% elif status == "stopped" %}
      <p class="status" role="status">This is already done.</p>
    {% else %}
      <p class="status" role="status">This reminder no longer needs an answer.</p>
    {% endif %}
    <a class="footnote" href="{{ content.opt_out_url }}">Stop {{ source }}</a>
  {% endif %}
{% endblock %}
