.layout {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  min-height: 100vh;
}

.layout main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
  max-width: 80rem;
  padding: 32px;
}

.side-bar {
  --focus: var(--on-navy);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--navy);
  color: var(--on-navy);

  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 8px;
  }

  a,
  .button {
    display: flex;
    align-items: center;
    justify-content: start;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: var(--on-navy-soft);
    font-size: 1rem;
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;

    &:hover,
    &[aria-current] {
      background: var(--navy-raised);
      color: var(--on-navy);
    }

    &[aria-current] {
      box-shadow: inset 4px 0 var(--navy-accent);
    }
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.25;

  img {
    width: 44px;
  }

  small {
    color: var(--on-navy-soft);
    font-weight: 400;
  }
}

.heading,
.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.heading {
  justify-content: space-between;

  p {
    margin-top: 4px;
    color: var(--secondary);
  }
}

.tools input {
  flex: 1 1 9rem;
  width: 0;
  max-width: 24rem;
  padding-inline: 16px;
  border-radius: 22px;
}

.centered-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: linear-gradient(var(--navy), var(--navy-raised));

  .card {
    display: grid;
    gap: 16px;
    width: min(28rem, 100%);
    padding: 32px min(32px, 5vw);
    text-align: center;
  }

  .button,
  [role='alert'] {
    justify-content: center;
    white-space: normal;
  }

  img {
    width: 72px;
    margin: auto;
  }
}

@media (width < 64rem) {
  .layout {
    display: block;
  }

  .layout main {
    padding: 16px;
  }

  .side-bar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 4px 0;
    height: auto;
    padding: 12px 8px 8px;

    .brand {
      margin-inline-start: 8px;
    }

    nav {
      flex-basis: 100%;
      flex-flow: row wrap;
      gap: 0;
      order: 1;
    }

    a,
    .button {
      padding: 0 8px;
      font-size: 0.875rem;
    }

    nav a {
      flex-grow: 1;
      justify-content: center;
    }

    .icon {
      display: none;
    }
  }
}

/* Printing with a QR code open gives a poster of it alone. */
@media print {
  :root {
    color-scheme: light;
  }

  body:has(.qr-picture) {
    background: none;

    .side-bar,
    main > :not(dialog),
    footer,
    .toast,
    dialog::backdrop {
      display: none;
    }

    dialog {
      width: 18cm;
      border: 0;
      font-size: 1.25rem;
      text-align: center;
    }

    h2,
    strong {
      font-size: 1.875rem;
      line-height: 1.25;
    }

    canvas {
      width: 14cm !important;
    }
  }
}
