{{! The Form tab lets visitors add rows to sightings. Each input is named after a column. Publish the site in the Sites tab to send one. }}
<form>
  <label>What did you see tonight? <input name="object" required></label>
  <button type="submit">Add sighting</button>
</form>
<p>Sightings so far: {{total}}</p>
