@font-face {
  font-family: 'Hind Siliguri';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/hind-siliguri/400Regular/HindSiliguri_400Regular.ttf');
}

@font-face {
  font-family: 'Hind Siliguri';
  font-weight: 700 800;
  font-display: swap;
  src: url('@expo-google-fonts/hind-siliguri/700Bold/HindSiliguri_700Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-page);
  color: var(--color-text);
  font-size: var(--type-body);
  overflow-wrap: break-word;
}

[lang='en'] {
  font-family: system-ui, 'Hind Siliguri', sans-serif;
  line-height: var(--line-en);
}

[lang='bn'] {
  font-family: 'Hind Siliguri', system-ui, sans-serif;
  line-height: var(--line-bn);
}

h1 {
  padding-block: var(--space-tight);
  font-size: var(--type-narrowQuestion);
  font-weight: 800;
}

h2 {
  font-size: var(--type-header);
}

h3 {
  color: var(--color-muted);
  font-size: var(--type-label);
}

small {
  font-size: var(--type-caption);
}

ul,
ol {
  list-style: none;
}

blockquote {
  white-space: pre-wrap;
}

a {
  display: inline-flex;
  align-items: center;
  min-height: var(--min-touch);
  color: var(--color-accentPale);
  text-decoration-color: var(--hairline-accent);
  text-underline-offset: var(--space-tight);
}

a:hover {
  text-decoration-color: currentColor;
}

:focus-visible {
  outline: 2px solid var(--color-accentPale);
  outline-offset: 2px;
}

.muted {
  color: var(--color-muted);
}

.spoken-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
