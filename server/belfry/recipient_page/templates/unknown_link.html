{% extends "core/templates/page.html" %}
{% block content %}
  <h1>This link doesn't work any more</h1>
  <p class="muted">It may be incomplete or too old. There is nothing you need to do.</p>
{% endblock %}
