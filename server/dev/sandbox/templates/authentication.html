{% extends "layout.html" %}
{% block title %}Verify your payment{% endblock %}
{% block provider %}Sandbox Bank{% endblock %}
{% block icon %}<path d="M12 3l7 3v5c0 4.5-3 8.2-7 10-4-1.8-7-5.5-7-10V6zM9 12l2.2 2.2L15 10"/>{% endblock %}
{% block content %}
  {% if intent.status == "requires_action" %}
    <h1>Is this you?</h1>
    <p>Your bank needs you to approve this payment before it goes through.</p>
    <dl>
      <div><dt>To</dt><dd>Lastloaf</dd></div>
      <div><dt>Card</dt><dd>•••• {{ intent.internal.last_digits }}</dd></div>
      <div><dt>Amount</dt><dd class="amount">{{ amount }}</dd></div>
    </dl>
    <form method="post">
      <button class="button" name="result" value="approve">Approve payment</button>
      <button class="button secondary" name="result" value="fail">Fail verification</button>
    </form>
  {% else %}
    <h1>Nothing left to verify</h1>
    <p>This request was already answered or has expired. The app shows the result.</p>
    {% if intent.internal.return_url %}
      <a class="button" href="{{ intent.internal.return_url }}">Back to Lastloaf</a>
    {% endif %}
  {% endif %}
{% endblock %}
