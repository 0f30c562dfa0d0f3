form,
label {
  display: grid;
  gap: 0.6rem;
}
input {
  min-width: 0;
  padding: 0.7rem;
  border: 1px solid #858da0;
  border-radius: 0.4rem;
  font: inherit;
}
button {
  padding: 0.7rem 1.2rem;
  border: 0;
  border-radius: 0.4rem;
  background: #ffd479;
  color: #10162e;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
