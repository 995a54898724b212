{% extends "moderation/decision_page.html" %}

{% block record %}
  <section>
    <h2>Report <span class="tag">{{ record.get_state_display }}</span></h2>
    <blockquote dir="auto">{{ record.reason|default:"The reason was erased with the reporter's account." }}</blockquote>
    <p class="muted">From <bdi>{{ record.reporter|default:"a deleted account" }}</bdi>, {{ record.created_at }} UTC</p>
  </section>
  <section>
    <h2>The {{ record.target_type }} when it was reported</h2>
    <blockquote dir="auto">{{ record.evidence_text }}</blockquote>
    <div class="photos">
      {% for photo in record.evidence_photos.all %}
        {% url 'admin:moderation_evidence_photo' photo.id as photo_url %}
        <a href="{{ photo_url }}"><img src="{{ photo_url }}" alt="Reported photo {{ forloop.counter }}"></a>
      {% endfor %}
    </div>
    <p class="muted">
      By <bdi>{{ record.evidence_author_name }}</bdi>{% if record.evidence_is_anonymous %}, anonymously. Other people don't see this name.{% endif %}
    </p>
  </section>
{% endblock %}
