{% from "recipient_page/templates/icons.html" import render_icon %}
{% set people = backup.content.backup %}
<p class="overline">You're the backup</p>
<hgroup>
  <h1>{{ "Now confirmed for" if backup.is_confirmed else people.reason }} <bdi>{{ people.names }}</bdi></h1>
  <p class="muted"><bdi>{{ backup.content.title }}</bdi> · {{ backup.content.time_text }}</p>
</hgroup>

{% if backup.is_confirmed %}
  <p class="status" role="status">There's no need to check on this one.</p>
{% elif backup.can_withdraw %}
  <p class="status" role="status">Thanks for checking. We won't ask anyone else.</p>
  <form method="post" action="{{ url }}/unavailable"><button class="secondary">I can't after all</button></form>
{% elif backup.is_being_checked %}
  <p class="status" role="status">Someone else is checking.</p>
{% elif backup.can_take_over %}
  {% if backup.status == "declined" %}
    <p class="status secondary" role="status">Thanks for telling us that you can't check.</p>
  {% endif %}
  <form method="post" action="{{ url }}"><button>{{ render_icon("check") }} I'll check</button></form>
  {% if backup.status != "declined" %}
    <form method="post" action="{{ url }}/unavailable"><button class="secondary">I can't</button></form>
  {% endif %}
{% else %}
  <p class="status secondary" role="status">This no longer needs an answer.</p>
{% endif %}
