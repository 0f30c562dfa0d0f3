body {
  max-width: 60rem;
  margin: 0 auto;
  padding: clamp(2.5rem, 8vw, 6rem) 1.25rem;
  background: #10162e;
  color: #eef0fa;
  font:
    1rem/1.55 system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: clamp(2.4rem, 7vw, 4.5rem);
  font-weight: 300;
  letter-spacing: -0.03em;
  line-height: 1.05;
}
header p {
  max-width: 32rem;
  color: #b3badb;
  font-size: 1.15rem;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 2.5rem 4rem;
  margin-top: 3rem;
  counter-reset: lesson;
}
h2 {
  margin: 0 0 1rem;
  padding-top: 1rem;
  border-top: 1px solid #3a4370;
  font-size: 1.15rem;
}
h2::before {
  counter-increment: lesson;
  content: counter(lesson);
  margin-right: 0.75rem;
  color: #ffd479;
}
.rowpress-success {
  color: #67d79a;
}
.rowpress-error {
  color: #ff9398;
}
