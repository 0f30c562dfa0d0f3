<link rel="icon" href="{{#fileUrl}}/img/notebook.svg{{/fileUrl}}">
