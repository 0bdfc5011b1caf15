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
{% elif event.has_started %}
  <p class="status secondary" role="status">This has already {{ "taken place" if event.has_ended else "started" }}.</p>
{% else %}
  {% if view == "moved" %}
    <p class="status secondary" role="status">The time has just changed. Please check it and answer again.</p>
  {% elif event.answer == "not_going" and event.is_answered_by_owner %}
    <p class="status" role="status">{{ sender_name }} has you down as not coming.</p>
  {% elif event.answer == "not_going" %}
    <p class="status" role="status">We've told {{ sender_name }} that you can't make it.</p>
  {% endif %}
  {% if event.answer == "going" and event.is_answered_by_owner %}
    <p class="status" role="status">{{ sender_name }} has you down as coming.</p>
  {% elif event.answer == "going" %}
    <p class="status" role="status">Confirmed. We've told {{ sender_name }}.</p>
  {% else %}
    <form method="post" action="{{ url }}">
      <input type="hidden" name="start_key" value="{{ event.start_key }}" />
      {% if event.answer == "not_going" %}
        <button class="secondary">I can come after all</button>
      {% else %}
        <button>{{ render_icon("check") }} I'll be there</button>
      {% endif %}
    </form>
  {% endif %}
  {% if event.is_appointment %}
    <a class="button secondary" href="{{ url }}?view=reschedule">Ask for another time</a>
  {% endif %}
  {% if event.answer != "not_going" %}
    <form method="post" action="{{ url }}/decline">
      <input type="hidden" name="form_id" value="{{ form_id }}" />
      <input type="hidden" name="start_key" value="{{ event.start_key }}" />
      <button class="secondary">I can't make it</button>
    </form>
  {% endif %}
{% endif %}
