form {
  display: grid;
  gap: 1em;
  max-width: 30em;
}
label {
  display: grid;
  gap: 0.35em;
}
.choice {
  display: flex;
  align-items: center;
  min-height: 2em;
}
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
input,
select,
textarea,
button {
  box-sizing: border-box;
  min-width: 0;
  padding: 0.7em;
  border: 1px solid #858da0;
  border-radius: 6px;
  font: inherit;
}
button {
  border-color: transparent;
  background: #141824;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
[aria-invalid] {
  border-color: #b5222b;
}
span.rowpress-error {
  margin-top: -0.65em;
}
