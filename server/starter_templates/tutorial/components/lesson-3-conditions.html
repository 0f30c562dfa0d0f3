{{! A section that starts with # shows if its value is true, and one that starts with ^ if it is false or empty. }}
{{#rows}}
<p>
  {{name}}
  {{#has_rings}}<strong>has rings</strong>{{/has_rings}}
  {{^has_rings}}<span>no rings</span>{{/has_rings}}
</p>
{{/rows}}
