{% extends "core/templates/page.html" %}
{% block content %}
  {% if target %}
    <p class="label">Invitation</p>
    <h1>{{ inviter_name }} invited you to {{ target.purpose }}</h1>
    <a class="button" href="belfry://invite/{{ invitation.code }}">Open in Belfry</a>
    <p class="muted">
      No app on this device? Install Belfry on your phone, sign in, choose Shared spaces and then Join with a code.
    </p>
    <p class="status" style="text-align: center; font-size: 20px; user-select: all">{{ formatted_code }}</p>
  {% else %}
    <h1>This invitation doesn't work any more</h1>
    <p class="muted">It has expired, been used or been withdrawn. Ask for a new one.</p>
  {% endif %}
  {% if invitation and invitation.address %}
    <a class="footnote" href="{{ invitation.url }}/stop">Stop messages from {{ inviter_name }}</a>
  {% endif %}
{% endblock %}
