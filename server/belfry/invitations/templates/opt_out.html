{% extends "core/templates/page.html" %}
{% block content %}
  {% if is_opted_out %}
    <h1>You've opted out</h1>
    <p class="muted">You won't get invitations or reminders from {{ inviter_name }} here any more.</p>
    <form method="post" action="{{ invitation.url }}/start"><button class="secondary">Get them again</button></form>
  {% else %}
    <h1>Stop messages from {{ inviter_name }}?</h1>
    <p class="muted">This covers their invitations and reminders.</p>
    <form method="post" action="{{ invitation.url }}/stop"><button>Stop messages</button></form>
  {% endif %}
{% endblock %}
