table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 0.75em 0.75em 0.75em 0;
  border-bottom: 1px solid #8885;
  text-align: left;
}
th {
  font-size: 0.85em;
}
small {
  display: block;
  opacity: 0.75;
}
.price {
  padding-right: 0;
  font-weight: 700;
  text-align: right;
  white-space: nowrap;
}
