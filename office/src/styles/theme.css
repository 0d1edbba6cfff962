@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  --navy: #091e60;
  --on-navy: #ffffff;
  --on-navy-soft: #c7d2fe;
  --navy-raised: #1e3a8a;
  --navy-accent: #4caf50;
  --page: light-dark(#f8fafc, #121212);
  --card: light-dark(#ffffff, #1f1f1f);
  --border: light-dark(#e5e7eb, #374151);
  --heading: light-dark(#091e60, #f3f4f6);
  --text: light-dark(#374151, #e5e7eb);
  --secondary: light-dark(#6b7280, #9ca3af);
  --action: light-dark(#0e8030, #4caf50);
  --danger: light-dark(#b91c1c, #f87171);
  --on-action: light-dark(#ffffff, #0b0f0c);
  --focus: light-dark(#2563eb, #93c5fd);
  --chart: light-dark(#1e3a8a, #4285f4);
  --green: light-dark(#d1fae5, #12351f);
  --on-green: light-dark(#065f46, #a7f3d0);
  --amber: light-dark(#fef3c7, #3f2d0a);
  --on-amber: light-dark(#92400e, #fde68a);
  --red: light-dark(#fee2e2, #451a1a);
  --on-red: light-dark(#991b1b, #fecaca);
  --grey: light-dark(#f3f4f6, #2d3138);
  --scrim: rgb(0 0 0 / 50%);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
figure,
blockquote {
  margin: 0;
}

h1,
h2,
strong {
  color: var(--heading);
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}

h2 {
  font-size: 1.25rem;
}

small {
  display: block;
  color: var(--secondary);
  font-size: 0.875rem;
}

a {
  color: var(--action);
}

strong a {
  color: inherit;
  text-decoration-color: var(--secondary);
  text-underline-offset: 3px;
}

time,
.unbroken {
  white-space: nowrap;
}

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}
