/* The colours are the app's theme, which the calendar sets as variables. */
.rdp-root {
  --rdp-accent-color: var(--secondary);
  --rdp-today-color: var(--you);
  --rdp-selected-border: none;
  --rdp-disabled-opacity: 0.3;
  --rdp-weekday-opacity: 1;
  --rdp-day-width: auto;
  --rdp-day_button-width: 100%;
  --rdp-day_button-height: 44px;
  --rdp-day_button-border-radius: 8px;
  --rdp-nav_button-width: 44px;
  --rdp-nav_button-height: 44px;
  --rdp-nav_button-disabled-opacity: 0.3;
  color: var(--text);
  font: 14px 'Inter-Medium';
  font-variant-numeric: tabular-nums;
  font-synthesis: none;

  .rdp-months,
  .rdp-month,
  .rdp-month_grid {
    width: 100%;
    max-width: none;
    table-layout: fixed;
  }
  .rdp-month_caption {
    font: 15px 'Inter-SemiBold';
  }
  .rdp-dropdown {
    color: var(--text);
    background: var(--raised);
    font: inherit;
  }
  .rdp-chevron {
    width: 16px;
  }
  .rdp-weekday {
    color: var(--muted);
    font: 11px 'Inter-SemiBold';
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }
  .rdp-day {
    padding: 0;
  }
  .rdp-day_button:enabled:hover {
    background: var(--line);
  }
  .rdp-selected .rdp-day_button:enabled {
    color: var(--onPrimary);
    background: var(--primary);
    font: 14px 'Inter-SemiBold';
  }
}
