{% extends "channels/email/templates/reminder.html" %}
{% from "channels/email/templates/button.html" import render_button %}

{% block preview %}{{ reminder.title }} · {{ reminder.time_text }}{% endblock %}

{% block content %}
  <p class="label" style="margin: 0; color: #047857; font-size: 14px; font-weight: 700">You're the backup</p>
  <h1 dir="auto" style="margin: 6px 0; font-size: 28px; font-weight: 800; line-height: 1.2">{{ reminder.backup.heading }}</h1>
  <p class="muted" dir="auto" style="margin: 0; color: #5b6472">{{ reminder.title }} · {{ reminder.time_text }}</p>
  {% if reminder.backup.is_follow_up %}
    <p class="inset" style="margin: 20px 0 0; padding: 16px; border-radius: 16px; background: #eff2f0">
      There's no need to check on this one.
    </p>
  {% else %}
    <p class="inset" style="margin: 20px 0 0; padding: 16px; border-radius: 16px; background: #eff2f0">
      Can you check on <strong>{{ reminder.backup.address_text }}</strong>?
    </p>
    {{ render_button("Say if you can check", reminder.acknowledge_url) }}
    {% if accepts_replies %}
      <p class="muted" style="margin: 16px 0 0; color: #5b6472; font-size: 15px; text-align: center">
        Or just reply <strong>OK</strong> to this e-mail if you will.
      </p>
    {% endif %}
  {% endif %}
{% endblock %}
