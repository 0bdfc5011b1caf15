{% set suggestion = "Could we find another time? " if view == "reschedule" else "" %}
<form class="message" method="post" action="{{ url }}/message">
  <input type="hidden" name="form_id" value="{{ form_id }}" />
  <label class="muted" for="text">Your message to {{ sender_name }}</label>
  <textarea id="text" name="text" rows="3" dir="auto" maxlength="{{ max_message_length }}" required
    {% if rejected_message %}autofocus aria-invalid="true" aria-describedby="error"{% endif %}
    >{{ rejected_message.text if rejected_message else suggestion }}</textarea>
  {% if rejected_message %}<p id="error" class="error" role="alert">{{ rejected_message.reason }}</p>{% endif %}
  <button>Send</button>
</form>
