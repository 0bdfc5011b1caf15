{% from "recipient_page/templates/icons.html" import render_icon %}
<p class="overline">{{ "Your appointment" if event.is_appointment else "Team event" }}</p>
<hgroup>
  <h1>{{ event.heading }}</h1>
  <p class="muted caption">
    {% for part in event.caption_parts %}<span>{{ part }}{{ " ·" if not loop.last }}</span> {% endfor %}
  </p>
</hgroup>
<hr />
<p class="detail">{{ render_icon("clipboard-list") }} <bdi>{{ event.title }}</bdi></p>
{% if event.location %}<p class="detail">{{ render_icon("map-pin") }} <bdi>{{ event.location }}</bdi></p>{% endif %}

{% if is_rescheduling %}
  {% include "recipient_page/templates/message_form.html" %}
  <a class="button secondary" href="{{ url }}">Back</a>
{% elif event.has_ended %}
  <p class="status secondary" role="status">This has already taken place.</p>
{% else %}
  {% if reminder.status == "declined" %}
    <p class="status" role="status">We've told {{ sender_name }} that you can't make it.</p>
  {% endif %}
  {% if reminder.can_confirm %}
    <form method="post" action="{{ url }}"><button>{{ render_icon("check") }} I'll be there</button></form>
  {% elif reminder.status == "acknowledged" %}
    <p class="status" role="status">Confirmed. We've told {{ sender_name }}.</p>
  {% elif reminder.status == "stopped" %}
    <p class="status" role="status">This is already confirmed.</p>
  {% else %}
    <p class="muted">If you're coming, send {{ sender_name }} a message.</p>
  {% endif %}
  {% if event.is_appointment %}
    <a class="button secondary" href="{{ url }}?view=reschedule">Ask for another time</a>
  {% endif %}
  {% if reminder.can_decline %}
    <form method="post" action="{{ url }}/decline">
      <input type="hidden" name="form_id" value="{{ form_id }}" />
      <button class="secondary">I can't make it</button>
    </form>
  {% endif %}
{% endif %}
