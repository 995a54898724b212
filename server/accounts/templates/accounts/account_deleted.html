{% extends "accounts/base.html" %}
{% block title %}Account deleted{% endblock %}
{% block content %}
  <h1>Your account is deleted</h1>
  <p>We've emailed you a confirmation. You can still browse the map as a guest.</p>
{% endblock %}
