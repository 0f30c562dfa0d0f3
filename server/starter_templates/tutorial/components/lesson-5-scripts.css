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
