<div class="dishes">
  {{#rows}}
  {{#heading}}<h3>{{heading}}</h3>{{/heading}}
  <article>
    {{#photo}}<img src="{{photo}}" alt="" loading="lazy">{{/photo}}
    <div class="text">
      <h4>{{name}} <span>{{symbol}}{{price}}</span></h4>
      <p>{{description}}</p>
      {{#tags}}<small>{{.}}</small> {{/tags}}
    </div>
  </article>
  {{/rows}}
  {{^rows}}<p>Ask us what is fresh today.</p>{{/rows}}
</div>
