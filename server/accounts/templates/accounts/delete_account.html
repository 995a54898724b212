{% extends "accounts/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  <h1>Delete your account</h1>
  <p>This happens at once and can't be undone.</p>
  <ul class="card facts">
    <li>Your profile, posts, photos and messages are erased.</li>
    <li>So are your business, hearts, votes and RSVPs.</li>
    <li>Each circle you run passes to its longest-standing member.</li>
    <li>If something of yours was reported, moderators keep a copy until 30 days after the report is closed.</li>
    <li>Business Pro is billed by your app store. Cancel it there.</li>
  </ul>
  {% if user.is_authenticated %}
    <form method="post">
      {% csrf_token %}
      <label class="confirmation">
        <input type="checkbox" name="confirmed_user_id" value="{{ user.id }}" required />
        <span>Delete the account of <bdi><strong>{{ user.display_name }}</strong></bdi> ({{ user.email }})</span>
      </label>
      <button class="button danger">Delete account</button>
    </form>
    <a class="button ghost" href="{% url 'web-sign-in' %}">Use another Google account</a>
  {% else %}
    <p>First, sign in so we know which account is yours.</p>
    <a class="button" href="{% url 'web-sign-in' %}">Continue with Google</a>
  {% endif %}
  <p class="footnote">
    <a href="{{ privacy_url }}">Privacy notice</a> · <a href="mailto:{{ contact_email }}">Contact us</a>
  </p>
{% endblock %}
