.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  background: var(--background);
}

.phone {
  position: relative;
  display: flex;
  min-width: 0;
  min-height: 0;
  overflow: clip;
  background: var(--background);
}

.tools {
  color: var(--text);
  font: var(--font-detail);

  & * {
    box-sizing: border-box;
  }
  & :where(h1, h2, p) {
    margin: 0;
  }
  & :where(button) {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    cursor: pointer;
  }
}

.workbench.wide {
  --bench-height: min(872px, 100vh - 2 * var(--space-lg));
  --ground: rgb(from var(--background) calc(r - 11) calc(g - 11) calc(b - 11));

  align-items: center;
  justify-content: center;
  gap: clamp(var(--space-xxl), 5vw, 72px);
  background: var(--ground);

  /* The frame's padding stands for the status bar and the home bar. */
  & > .phone {
    box-sizing: border-box;
    width: 392px;
    height: var(--bench-height);
    padding: var(--space-xl) 0 20px;
    border: 1px solid var(--line);
    border-radius: 36px;

    /* Extends a sheet's scrim, the element before its dialog, over the status bar. */
    &::before {
      content: '';
      position: absolute;
      inset: 0 0 auto;
      height: var(--space-xl);
      background: var(--scrim);
      opacity: 0;
    }
    &:has(div + [role='dialog'])::before {
      opacity: 1;
      transition: opacity var(--duration-slide) ease-in-out;
    }

    &::after {
      content: '';
      position: absolute;
      inset: auto 34% 7px;
      height: 4px;
      border-radius: var(--radius-round);
      background: var(--line);
    }
  }

  & > .tools {
    display: flex;
    width: 360px;
    max-height: var(--bench-height);

    /* In a short window the panel scrolls, and its scroll bar stays clear of the controls. */
    & > .panel {
      margin-right: calc(-1 * var(--space-lg));
      padding-right: var(--space-lg);
    }
  }
}

.workbench.narrow {
  --ground: var(--background);

  flex-direction: column-reverse;

  & > .phone {
    flex: 1;
  }
}

.tools .handle {
  width: 100%;
  height: 24px;
  border-bottom: 1px solid var(--line);
  background: var(--raised);
  color: var(--secondary);
  font: var(--font-tab);

  &:hover {
    color: var(--text);
  }
}

.drawer {
  width: min(392px, 100vw - var(--space-lg));
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0 0 0 auto;
  padding: 0;
  border: 0;
  border-left: 1px solid var(--line);
  background: var(--background);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }
  & .panel {
    height: 100%;
    padding: var(--space-lg) var(--space-lg) 0;
  }
  & .foot {
    margin-top: auto;
    padding-bottom: var(--space-lg);
  }
  & .dismiss {
    position: absolute;
    inset: var(--space-md) var(--space-xs) auto auto;
    width: 44px;
    height: 44px;
    border-radius: var(--radius-round);
    background: var(--background);
    color: var(--secondary);
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: slide-in var(--duration-slide) ease-out;
  }
}

@keyframes slide-in {
  from {
    translate: 100%;
  }
}
