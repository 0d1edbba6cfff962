.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;

  /* Old rows fade while a slow line brings the new ones. */
  &[aria-busy='true'] > .card:not(p) {
    opacity: 0.5;
    transition: opacity 0.2s 0.5s;
  }

  .card {
    overflow-x: auto;
  }

  > .button {
    justify-self: center;
  }
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  max-width: 24rem;
  padding: 12px 16px;
  text-align: start;

  &:last-child {
    width: 0;
    text-align: end;
  }
}

th,
.caption {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

th {
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--border);

  &:first-child {
    min-width: min(14rem, 17vw);
  }

  strong {
    font-size: 1rem;
  }
}

/* A link can be 2,000 characters long. */
.clipped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.evidence {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.written {
  white-space: pre-wrap;
}

blockquote {
  display: grid;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--grey);
}

.nothing {
  padding: 16px 20px;
  color: var(--secondary);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  color: var(--secondary);
  text-align: center;

  .icon {
    font-size: 3rem;
    opacity: 0.5;
  }
}

/* Tighter, so that the last column's button stays in view. */
@media (max-width: 78rem) {
  th,
  td {
    padding-inline: 10px;
  }

  td time {
    white-space: normal;
  }
}

/* Too narrow for columns: each row becomes a block, with its headings inside. */
@media (max-width: 48rem) {
  thead,
  td:empty {
    display: none;
  }

  tr {
    display: flex;
    flex-wrap: wrap;
    gap: 12px 24px;
    padding: 16px;

    & + & {
      border-top: 1px solid var(--border);
    }
  }

  tr td:nth-child(n) {
    width: auto;
    max-width: none;
    padding: 0;
    border: 0;
    text-align: start;
  }

  td:is(:first-child, :last-child) {
    flex-basis: 100%;
  }

  td:not(:first-child, :last-child)::before {
    content: attr(data-heading);
    display: block;
    color: var(--secondary);
    font-size: 0.75rem;
    font-weight: 700;
  }

  td > .actions {
    justify-content: start;
  }
}
