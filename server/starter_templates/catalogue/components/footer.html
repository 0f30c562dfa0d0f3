<footer>
  <strong>{{name}}</strong>
  {{#email}}<span>To order, write to <a href="mailto:{{email}}">{{email}}</a></span>{{/email}}
</footer>
