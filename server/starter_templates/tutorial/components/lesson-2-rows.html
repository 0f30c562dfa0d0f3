{{! The rows section repeats once for each row of the query. Try: add ORDER BY name to the query. }}
<ol>
  {{#rows}}
  <li>{{name}}</li>
  {{/rows}}
</ol>
