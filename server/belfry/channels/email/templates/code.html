{% extends "channels/email/templates/layout.html" %}

{% block preview %}It works for {{ message.validity_minutes }} minutes.{% endblock %}

{% block content %}
  <h1 style="margin: 0 0 6px; font-size: 28px; font-weight: 800; line-height: 1.2">Your code</h1>
  <p class="muted" style="margin: 0; color: #5b6472">Enter it in Belfry to continue.</p>
  <p class="inset label"
    style="margin: 24px 0 16px; padding: 20px 0 20px 8px; border-radius: 16px; background: #eff2f0; color: #047857;
      font-size: 38px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ message.one_time_code }}</p>
  <p class="muted" style="margin: 0; color: #5b6472; font-size: 15px; text-align: center">
    It works for {{ message.validity_minutes }} minutes. Don't share it.
  </p>
{% endblock %}

{% block footer %}If you didn't ask for a code, you can ignore this e-mail.{% endblock %}
