@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source('./src');

/* ThemeProvider sets these variables from src/theme/palette.ts, which Skia reads too. */
@theme inline {
  --color-*: initial;
  --color-background: var(--background);
  --color-card: var(--card);
  --color-muted: var(--muted);
  --color-border: var(--border);
  --color-foreground: var(--foreground);
  --color-muted-foreground: var(--muted-foreground);
  --color-accent: var(--accent);
  --color-accent-text: var(--accent-text);
  --color-accent-subtle: var(--accent-subtle);
  --color-on-fill: var(--on-fill);
  --color-success: var(--success);
  --color-warning: var(--warning);
  --color-warning-subtle: var(--warning-subtle);
  --color-warning-border: var(--warning-border);
  --color-danger: var(--danger);
  --color-danger-subtle: var(--danger-subtle);
  --color-danger-border: var(--danger-border);
  --color-recording: var(--recording);
  --color-scrim: var(--scrim);
}

/* Sizes are in px because a rem is 14 points on a phone and 16 in a browser. */
@theme {
  --spacing: 4px;

  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;

  --text-*: initial;
  --text-display: 28px;
  --text-headline: 22px;
  --text-title: 19px;
  --text-body: 15px;
  --text-label: 13px;
  --text-caption: 12px;
}
