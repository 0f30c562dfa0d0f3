<link rel="icon" href="{{#fileUrl}}/img/cup.svg{{/fileUrl}}">
<meta name="theme-color" content="#1c3b2e">
