.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: clamp(var(--space-lg), 2.8vh, 28px);
  min-width: 0;
  overflow-y: auto;
  scrollbar-width: thin;

  &[aria-busy='true'] {
    cursor: progress;
  }

  & :is(.introduction, .lead, .section) {
    display: grid;
    gap: var(--space-sm);
  }
  & h1 {
    font: var(--font-display);
  }
  & h2 {
    color: var(--muted);
    font: var(--font-overline);
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  & .masthead {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: var(--space-md);

    .drawer & {
      padding-right: var(--space-xxl);

      & h1 {
        font: var(--font-title);
        line-height: 36px;
      }
    }
    & + p {
      color: var(--secondary);
      font: var(--font-prose);
    }
  }

  & .hint {
    color: var(--muted);
    font: var(--font-caption);
  }

  & .badge {
    flex: none;
    padding: 3px 7px;
    border-radius: var(--radius-badge);
    background: var(--tint, var(--line));
    color: var(--tone, var(--secondary));
    font: var(--font-badge);
  }
  & [data-tone='yes'] {
    --tone: var(--yes);
    --tint: var(--yes-tint);
  }
  & :is([data-tone='no'], [aria-pressed='true']) {
    --tone: var(--no);
    --tint: var(--no-tint);
  }
  & [data-tone='market'] {
    --tone: var(--market);
    --tint: var(--market-tint);
  }

  & .button {
    min-height: 36px;
    border: 1px solid var(--line);
    border-radius: var(--radius-control);
    background: var(--background);
    color: var(--tone, var(--text));
    font: var(--font-control);
    transition: border-color var(--duration-fade);

    &:enabled:hover,
    &[aria-pressed='true'] {
      border-color: var(--tone, var(--muted));
      background: var(--tint, var(--raised));
    }
    &:enabled:active {
      opacity: 0.7;
    }
    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
    &.primary {
      --tint: var(--primary);
      --tone: var(--primary);

      min-height: 48px;
      border-color: var(--primary);
      background: var(--primary);
      color: var(--on-primary);
      font: var(--font-heading);

      &:enabled:hover {
        filter: brightness(1.06);
      }
      &:focus-visible {
        outline: 2px solid var(--on-primary);
        outline-offset: -5px;
      }
    }
  }

  & .subject {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    height: 60px;
    padding: 0 var(--space-md);
    border: 1px solid var(--line);
    border-radius: var(--radius-control);
    background: var(--background);

    & > p {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
      font: var(--font-control);
      overflow-wrap: anywhere;
    }
    &.empty {
      justify-content: center;
      border-style: dashed;
      background: none;
      color: var(--muted);
    }
  }

  /* Three ways to settle, over four other changes. */
  & .actions {
    display: grid;
    grid-template-columns: repeat(12, minmax(0, 1fr));
    gap: var(--space-sm);

    & > * {
      grid-column: span 3;
    }
    & > :nth-child(-n + 3) {
      grid-column: span 4;
    }
  }

  & .switches {
    display: grid;
    grid-template-columns: 1fr 1fr;
    white-space: nowrap;

    & label {
      display: flex;
      align-items: center;
      gap: var(--space-sm);
      min-height: 32px;
      cursor: pointer;
    }
  }

  & [role='switch'] {
    flex: none;
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: var(--radius-round);
    appearance: none;
    background: radial-gradient(circle, var(--knob, var(--muted)) 6.5px, transparent 7.25px) left / 20px no-repeat
      var(--line);
    cursor: inherit;
    transition: background-position var(--duration-fade);

    &:checked {
      --knob: var(--on-primary);

      background-color: var(--primary);
      background-position: right;
    }
    &:focus-visible {
      outline: 2px solid var(--text);
      outline-offset: -2px;
    }
  }

  & .hop {
    display: grid;
    grid-template-columns: 1fr 16% 16% max(64px, 22%);
    align-items: center;
    gap: var(--space-sm);
  }

  & .foot {
    position: sticky;
    bottom: 0;
    display: grid;
    grid-template-columns: 1fr 84px;
    align-items: center;
    gap: var(--space-md);
    padding-top: var(--space-md);
    border-top: 1px solid var(--line);
    background: var(--ground);
    color: var(--secondary);
  }
  & .failure {
    color: var(--no);
  }
}
