footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.5rem 2rem;
  margin-top: 4rem;
  padding-block: 1.5rem 3rem;
  border-top: 2px solid;
}
