/* Fonts, colour tokens and element defaults. */

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('../../fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../../fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../../fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('../../fonts/Inter-ExtraBold.ttf');
}

:root {
  --background: #f2f2f7;
  --background-tint: rgb(243 176 122 / 42%);
  --surface: #fff;
  --input-background: #f3f1ec;
  --text: #1c1917;
  --text-secondary: #6b645f;
  --border: #e7e5e4;
  --track: #e4e3e8;
  --accent: #ee7014;
  --accent-muted: #f8c9a3;
  --accent-text: #ad4a00;
  --accent-background: #fdeee3;
  --primary: #3d3531;
  --primary-text: #fff;
  --destructive: #be123c;
  --sidebar: #3d3531;
  --sidebar-text: #d6d1cd;
  --success: #047857;
  --success-background: #e3f7ee;
  --warning: #92400e;
  --warning-background: #fef3c7;
  --error: #be123c;
  --error-background: #ffecee;
  --card-radius: 22px;
  --control-radius: 14px;
  --gap: 16px;
  --transition-duration: 150ms;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141210;
    --background-tint: rgb(200 104 0 / 26%);
    --surface: #221f1c;
    --input-background: #2e2a26;
    --text: #fafaf9;
    --text-secondary: #a8a29e;
    --border: #3a3531;
    --track: #3a3531;
    --accent: #f5852e;
    --accent-muted: #7a4a26;
    --accent-text: #fdba74;
    --accent-background: #41291a;
    --primary: #f5852e;
    --primary-text: #1c1917;
    --sidebar: #2e2a26;
    --success: #34d399;
    --success-background: #15332a;
    --warning: #fbbf24;
    --warning-background: #3b2c12;
    --error: #fda4af;
    --error-background: #431c24;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --transition-duration: 0s;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  min-height: 100dvh;
  margin: 0;
  background: radial-gradient(560px 340px at 92% 0, var(--background-tint), transparent) no-repeat
    var(--background);
  color: var(--text);
  font:
    500 0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2 {
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

ol,
ul {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

code {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

.label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
