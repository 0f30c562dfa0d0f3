p {
  display: flex;
  justify-content: space-between;
  margin: 0.35rem 0;
}
span {
  opacity: 0.7;
}
