.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.25em/1 Ionicons;
}

.card,
dialog {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--heading);
  font:
    600 0.875rem system-ui,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    border-color: var(--heading);
  }

  &:active,
  &[aria-disabled='true'] {
    opacity: 0.7;
  }

  &[aria-disabled='true'] {
    cursor: progress;
  }

  &.main,
  &[aria-pressed='true'] {
    background: var(--action);
    color: var(--on-action);
  }

  &.danger {
    background: var(--danger);
    color: var(--on-action);
  }
}

.filter,
.actions {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 8px;
}

.filter,
.heading .actions {
  flex-wrap: wrap;
  justify-content: start;
}

.link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--heading);
  font: inherit;
  font-weight: 600;
  text-decoration: underline;
  cursor: pointer;
}

.filter .button {
  border-radius: 22px;
}

dialog .actions {
  flex-wrap: wrap;
}

.status {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 12px;
  border-radius: 20px;
  background: var(--grey);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.green {
  background: var(--green);
  color: var(--on-green);
}

.amber {
  background: var(--amber);
  color: var(--on-amber);
}

.red,
[role='alert'] {
  background: var(--red);
  color: var(--on-red);
}

[role='alert'] {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 20px;
  border-left: 4px solid var(--navy-accent);
  border-radius: 12px;
  background: var(--navy);
  color: var(--on-navy);
  pointer-events: none;
}

dialog {
  width: 32rem;
  max-width: calc(100% - 16px);
  padding: min(24px, 5vw) min(24px, 5vw) 0;
  scroll-padding-bottom: 7rem;
  font-size: 1rem;
  text-align: start;

  &[open],
  form {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }

  /* In view even where the rest must scroll. */
  footer {
    position: sticky;
    bottom: 0;
    display: grid;
    gap: 12px;
    margin: -8px -6px 0;
    padding: 8px 6px min(24px, 5vw);
    background: var(--card);
  }

  &::backdrop {
    background: var(--scrim);
  }
}

.qr-picture {
  text-align: center;

  /* The QR library sets the picture's full size inline. */
  canvas {
    width: min(18rem, 100%) !important;
    height: auto !important;
    border-radius: 12px;
  }
}

@media (width < 36rem) {
  .actions .button,
  .filter .button {
    min-width: 44px;
    padding-inline: 10px;

    .icon {
      display: none;
    }
  }
}
