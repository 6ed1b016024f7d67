{% extends "layout.html" %}
{% block title %}Set up payouts{% endblock %}
{% block provider %}Sandbox Payments{% endblock %}
{% block icon %}<path d="M4 9l8-5 8 5zM6.5 12v5M12 12v5M17.5 12v5M4 20h16"/>{% endblock %}
{% block content %}
  <h1>Where should we send your money?</h1>
  <p>Lastloaf pays your sales into this bank account. These test details are ready to use.</p>
  <form method="post">
    <label>Account holder <input value="{{ account.display_name }}" readonly></label>
    <label>Bank <input value="Sandbox Bank" readonly></label>
    <label>Account number <input value="0001 2345 6789" readonly></label>
    <button class="button">Finish payout setup</button>
    <a class="button secondary" href="{{ return_url }}">Do this later</a>
  </form>
{% endblock %}
