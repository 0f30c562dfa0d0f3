{{! Values also work in attributes. The CSS tab styles the bars. }}
{{#rows}}
<p>
  {{name}}
  <span style="width: {{percent}}%; background: {{colour}}"></span>
</p>
{{/rows}}
