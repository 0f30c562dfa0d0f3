<dl>
  {{#rows}}
  <div>
    <dt>{{days}}</dt>
    <dd>{{hours}}</dd>
  </div>
  {{/rows}}
</dl>
