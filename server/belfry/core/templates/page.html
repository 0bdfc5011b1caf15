<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}Belfry{% endblock %}</title>
    <style>{% include "core/templates/page.css" %}{% block styles %}{% endblock %}</style>
  </head>
  <body>
    <header>
      {% block header %}
        <svg viewBox="0 0 48 48" width="44" height="44" aria-hidden="true">
          <rect width="48" height="48" rx="14" />
          <path d="M14 31h20l-3-5v-5a7 7 0 0 0-14 0v5zM22 36h4M11 20q0-5 3-8M37 20q0-5-3-8" />
        </svg>
        Belfry
      {% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    {% block after_content %}{% endblock %}
  </body>
</html>
