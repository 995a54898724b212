{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Hereabouts</title>
    <link rel="icon" href="{% static 'accounts/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'accounts/page.css' %}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <p class="brand"><img src="{% static 'accounts/logo.svg' %}" alt="" /> Hereabouts</p>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
