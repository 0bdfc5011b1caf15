{% extends "channels/email/templates/layout.html" %}
{% from "channels/email/templates/button.html" import render_button %}

{% block preview %}{{ reminder.time_text }} · {{ reminder.body or ("No answer is needed." if reminder.response_kind == "none" else "Please confirm this reminder.") }}{% endblock %}

{% block content %}
  <p class="label" style="margin: 0; color: #047857; font-size: 14px; font-weight: 700">
    {{ "From " ~ reminder.sender_name if reminder.sender_name else "Your reminder" }}
  </p>
  <h1 dir="auto" style="margin: 6px 0; font-size: 28px; font-weight: 800; line-height: 1.2">{{ reminder.title }}</h1>
  <p class="muted" style="margin: 0; color: #5b6472">{{ reminder.time_text }}</p>
  {% if reminder.body %}
    <p class="inset" dir="auto" style="margin: 20px 0 0; padding: 16px; border-radius: 16px; background: #eff2f0">
      {% for line in reminder.body.splitlines() %}{{ line }}<br />{% endfor %}
    </p>
  {% endif %}
  {% for item in reminder.items %}
    <p class="inset" dir="auto" style="margin: {{ 20 if loop.first else 8 }}px 0 0; padding: 12px 16px; border-radius: 14px; background: #eff2f0">
      <strong>{{ item.reply_number }}. {{ item.title }}</strong>
      {% for line in (item.body or "").splitlines() %}<br />{{ line }}{% endfor %}
    </p>
  {% endfor %}
  {% set labels = {"done": "Confirm or snooze", "yes_or_no": "Say if you can come", "none": "See the details"} %}
  {{ render_button(labels[reminder.response_kind], reminder.acknowledge_url) }}
  {% if accepts_replies and reminder.response_kind != "none" %}
    <p class="muted" style="margin: 16px 0 0; color: #5b6472; font-size: 15px; text-align: center">
      Or just reply <strong>{{ "DONE" if reminder.response_kind == "done" else "YES or NO" }}</strong> to this e-mail.
      {% if reminder.items %}
        To confirm only some, add their numbers, as in <strong>DONE {{ reminder.items[0].reply_number }}</strong>.
      {% endif %}
    </p>
  {% endif %}
  {% if reminder.task_summary %}
    {% set summary = reminder.task_summary %}
    <h2 style="margin: 28px 0 4px; font-size: 20px; font-weight: 800">Your open tasks</h2>
    {% for row in summary.rows %}
      <p class="inset" dir="auto" style="margin: 8px 0 0; padding: 10px 16px; border-radius: 14px; background: #eff2f0">
        <strong>{{ row.title }}</strong><br />
        <span class="muted" style="color: #5b6472; font-size: 14px">{{ row.caption }}</span>
      </p>
    {% else %}
      <p class="muted" style="margin: 0; color: #5b6472">Everything is done.</p>
    {% endfor %}
    {% if summary.open_count > summary.rows | length %}
      <p class="muted" style="margin: 12px 0 0; color: #5b6472; font-size: 15px">
        And {{ summary.open_count - summary.rows | length }} more in Belfry.
      </p>
    {% endif %}
  {% endif %}
{% endblock %}

{% block footer %}
  {{ reminder.introduction or (reminder.sender_name or "You") ~ " set this reminder in Belfry." }}<br />
  <a class="muted" href="{{ reminder.opt_out_url }}" style="color: #5b6472">Stop these e-mails</a>
  {%- if accepts_replies %} or reply STOP.{% endif %}
{% endblock %}
