ol {
  columns: 2;
}
