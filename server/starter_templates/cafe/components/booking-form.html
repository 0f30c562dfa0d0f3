<form>
  <label>Name <input name="name" autocomplete="name" required></label>
  <label>E-mail <input name="email" type="email" autocomplete="email" required></label>
  <label>Date and time <input name="arrival" type="datetime-local" required></label>
  <label>Guests <input name="guests" type="number" min="1" max="12" value="2" required></label>
  <label>Anything we should know? <textarea name="note" rows="3"></textarea></label>
  <button class="button" type="submit">Request booking</button>
</form>
