input,
textarea {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--secondary);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;

  &::placeholder {
    color: var(--secondary);
  }

  &[aria-invalid='true'],
  &[aria-invalid='true'] + small {
    border-color: var(--danger);
    color: var(--danger);
  }
}

.field {
  display: grid;
  gap: 6px;
}

.field label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

textarea {
  padding-block: 8px;
  resize: vertical;
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;

  input {
    flex: none;
    width: 20px;
    margin: 0;
    accent-color: var(--action);
  }
}
