.sheet {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px;
}

.sheet h2 {
  margin: 24px 0 8px;
  font-size: 18px;
  break-after: avoid;
}

/* Labels stand far apart, so that a camera sees one at a time. */
.sheet ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 32px;
}

.sheet li {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 16px;
  break-inside: avoid;
}

.sheet figure {
  margin: auto 0 0;
  padding: 8px 0 4px;
  border-radius: 4px;
  background: #ffffff;
  color: #000000;
  font-variant-numeric: tabular-nums;
  letter-spacing: 2px;
  text-align: center;
}

.sheet svg {
  display: block;
  margin: 0 auto;
}

@media print {
  :root {
    color-scheme: light;
    --page: #ffffff;
  }

  .masthead {
    display: none;
  }

  .sheet {
    padding: 0;
  }
}
