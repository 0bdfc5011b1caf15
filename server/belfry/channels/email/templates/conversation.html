{% extends "channels/email/templates/layout.html" %}

{% block preview %}{{ lines | join(" ") }}{% endblock %}

{% block content %}
  <h1 style="margin: 0; font-size: 22px; font-weight: 800; line-height: 1.3">{{ subject }}</h1>
  <p class="inset" dir="auto" style="margin: 20px 0 0; padding: 16px; border-radius: 16px; background: #eff2f0">
    {% for line in lines %}{{ line }}<br />{% endfor %}
  </p>
{% endblock %}

{% block footer %}
  {% if accepts_replies %}To answer, reply to this e-mail.<br />{% endif %}
  <a class="muted" href="{{ conversation.opt_out_url }}" style="color: #5b6472">Stop these e-mails</a>
  {%- if accepts_replies %} or reply STOP.{% endif %}
{% endblock %}
