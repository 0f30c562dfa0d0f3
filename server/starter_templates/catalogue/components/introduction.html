<h1>{{headline}}</h1>
<p>{{introduction}}</p>
