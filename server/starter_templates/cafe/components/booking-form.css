form {
  display: grid;
  gap: 1.1rem;
}
label {
  display: grid;
  gap: 0.3rem;
  font-weight: 600;
}
input,
textarea {
  box-sizing: border-box;
  width: 100%;
  min-height: 3rem;
  padding: 0.65rem 0.8rem;
  border: 1px solid #7d877f;
  border-radius: 0.4rem;
  background: #fff;
  color: #1d2a23;
  font: inherit;
  font-weight: 400;
}
[aria-invalid] {
  border-color: #b5222b;
}
.rowpress-success {
  margin: 0;
  padding: 1rem;
  border-radius: 0.4rem;
  background: #dff0e0;
}
