/* These rules reach only this component: other paragraphs on the page keep their own style. */
p {
  display: grid;
  grid-template-columns: 5rem 1fr;
  align-items: center;
  margin: 0.35rem 0;
}
span {
  height: 0.75rem;
  border-radius: 0.375rem;
}
