<footer class="container">
  <strong>{{name}}</strong>
  <span>{{address}}</span>
  {{#phone}}<a href="tel:{{phone}}">{{phone}}</a>{{/phone}}
  {{#email}}<a href="mailto:{{email}}">{{email}}</a>{{/email}}
</footer>
