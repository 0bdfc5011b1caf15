{% from "recipient_page/templates/icons.html" import render_icon %}
<section class="rows" aria-label="More options">
  {% if view == "sent" %}
    <p class="status" role="status" tabindex="-1" autofocus>We've passed your message on to {{ sender_name }}.</p>
  {% endif %}
  {% if event and not event.has_ended and event.answer != "not_going" %}
    <a class="detail" href="{{ url }}/event.ics">{{ render_icon("calendar-plus") }} Add to my calendar</a>
    <hr />
  {% endif %}
  {% for name, address in unanswered_addresses %}
    {% set is_email = "@" in address %}
    <a class="detail" href="{{ 'mailto' if is_email else 'tel' }}:{{ address }}">
      {{ render_icon("mail" if is_email else "phone") }}
      <span>{{ "E-mail" if is_email else "Call" }} <bdi>{{ name }}</bdi> <small class="muted">{{ format_address(address) }}</small></span>
    </a>
    <hr />
  {% endfor %}
  {% if sender_name %}
    <details {{ "open" if rejected_message }}>
      <summary class="detail">{{ render_icon("message-square-text") }} Send a message{{ " to " ~ sender_name if backup }}</summary>
      {% include "recipient_page/templates/message_form.html" %}
    </details>
  {% endif %}
</section>
