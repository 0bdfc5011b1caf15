{% extends "channels/email/templates/layout.html" %}
{% from "channels/email/templates/button.html" import render_button %}

{% block preview %}Open the invitation to join.{% endblock %}

{% block content %}
  <h1 dir="auto" style="margin: 0 0 6px; font-size: 24px; font-weight: 800; line-height: 1.25">{{ subject }}</h1>
  <p class="muted" style="margin: 0; color: #5b6472">This invitation works for {{ invitation.validity_days }} days.</p>
  {{ render_button("Open the invitation", invitation.url) }}
{% endblock %}

{% block footer %}
  Not expecting this? You can ignore it.<br />
  <a class="muted" href="{{ invitation.opt_out_url }}" style="color: #5b6472">Stop these e-mails</a>
{% endblock %}
