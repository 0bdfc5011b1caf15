{% extends "channels/email/templates/layout.html" %}

{% block preview %}{{ lines | join(" ") }}{% endblock %}

{% block content %}
  <h1 style="margin: 0; font-size: 22px; font-weight: 800; line-height: 1.3">{{ subject }}</h1>
  {% for line in lines %}
    <p class="inset"
      style="margin: {{ 20 if loop.first else 8 }}px 0 0; padding: 16px; border-radius: 16px; background: #eff2f0">
      {{ line }}
    </p>
  {% endfor %}
{% endblock %}

{% block footer %}This is an automatic update about your reminders in Belfry.{% endblock %}
