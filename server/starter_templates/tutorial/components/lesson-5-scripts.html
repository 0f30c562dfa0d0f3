{{! The JS tab makes the button work. }}
<button type="button">Next planet</button>
{{#rows}}
<p hidden>{{name}}: {{kind}}, {{diameter}} km across</p>
{{/rows}}
