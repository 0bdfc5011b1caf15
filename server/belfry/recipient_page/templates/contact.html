{% from "recipient_page/templates/icons.html" import render_icon %}
<section class="rows" aria-label="More options">
  {% if view == "sent" %}
    <p class="status" role="status" tabindex="-1" autofocus>We've passed your message on to {{ sender_name }}.</p>
  {% endif %}
  {% if event and not event.has_ended and event.answer != "not_going" %}
    <a class="detail" href="{{ url }}/event.ics">{{ render_icon("calendar-plus") }} Add to my calendar</a>
    <hr />
  {% endif %}
  <details {{ "open" if rejected_message }}>
    <summary class="detail">{{ render_icon("message-square-text") }} Send a message</summary>
    {% include "recipient_page/templates/message_form.html" %}
  </details>
</section>
