section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin-top: 8px;
}

.titled {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.tiles,
.charts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--least), 100%), 1fr));
  gap: 12px;
}

.tiles {
  --least: 13rem;
}

.charts {
  --least: max(22rem, 40%);
}

.tile {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  text-decoration: none;

  &[href]:hover {
    border-color: var(--heading);
  }

  > .icon {
    padding: 12px;
    border-radius: 50%;
    background: var(--grey);
    color: var(--heading);
  }

  > div {
    flex-grow: 1;
  }

  strong {
    font-size: 1.5rem;
    line-height: 1.25;
  }
}

.chart {
  padding: 16px 20px;

  ol {
    display: flex;
    gap: 4px;
    min-height: 8rem;
    margin: 8px 0 0;
    padding: 0;
  }

  li {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    align-items: center;
    gap: 4px;
    min-width: 0;
    font-size: 0.75rem;
    white-space: nowrap;
  }

  time {
    color: var(--secondary);
  }

  data {
    font-weight: 700;
  }

  .column {
    width: min(2rem, 80%);
    min-height: 2px;
    border-radius: 6px 6px 0 0;
    background: var(--chart);
  }

  /* The week is not over. */
  li:last-child .column {
    opacity: 0.5;
  }
}

.facts {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 12px 32px;
  margin: 0;
  padding: 20px;
  font-size: 0.875rem;

  dt {
    color: var(--secondary);
  }

  dd {
    margin: 0;
  }
}

.picture {
  display: block;
  width: 64px;
  height: 64px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--grey);
  object-fit: contain;

  &.photo {
    width: 128px;
    height: 128px;
  }
}

.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 20px;
  font-size: 0.875rem;

  header strong {
    font-size: 1.125rem;
  }

  header small {
    margin-inline-start: auto;
  }

  .sides,
  footer,
  .actions {
    display: flex;
    flex-wrap: wrap;
  }

  .sides {
    gap: 16px 24px;

    > div {
      flex: 1 1 16rem;
    }
  }

  .caption {
    margin-bottom: 4px;
  }

  footer {
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
}

@media (width < 36rem) {
  .tiles {
    --least: 40%;
  }

  .tile {
    align-content: start;
    padding: 12px 16px;

    > .icon {
      display: none;
    }

    &:nth-child(odd):last-child {
      grid-column: span 2;
    }
  }

  .report {
    padding: 16px;

    header small {
      flex-basis: 100%;
    }

    .actions {
      justify-content: start;
    }
  }

  .facts {
    grid-template-columns: minmax(0, 1fr);
    gap: 0;

    dd + dt {
      margin-top: 12px;
    }
  }

  /* Every other date is enough to read the axis. */
  .chart li:nth-child(odd) time {
    opacity: 0;
  }
}
