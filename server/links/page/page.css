/* The values are those of the app's theme. */
:root {
  --card: #1a1a1a;
  --banner: #0b2633;
  --border: #333;
  --accent: #ffc107;
  --secondary: #ccc;
  --label: #aaa;
  --tone: #bdbdbd;
}
[data-tone='info'] {
  --tone: #64b5f6;
}
[data-tone='warning'] {
  --tone: var(--accent);
}
[data-tone='success'] {
  --tone: #66bb6a;
}
[data-tone='danger'] {
  --tone: #ff6b60;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid #fff;
  outline-offset: 2px;
}

body {
  padding-bottom: 32px;
  background: #000;
  color: #fff;
  font:
    500 1rem/1.4 'Manrope Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
button {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}

header {
  display: grid;
  place-items: center;
  gap: 12px;
  min-height: 120px;
  padding: 24px 20px 60px;
  border-radius: 0 0 40px 40px;
  background: var(--banner);
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
}
#logo {
  max-width: 180px;
  height: 60px;
  padding: 8px;
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}

main,
footer {
  max-width: 480px;
  margin: 0 auto;
  padding: 0 20px;
}
main,
#proof {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
main {
  margin-top: -40px;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

#standing {
  display: grid;
  gap: 16px;
  padding: 16px;
  border-color: var(--tone);
}
.lead {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.lead div {
  flex: 1 1 9rem;
}
.disc {
  width: 48px;
  height: 48px;
  padding: 11px;
  border-radius: 50%;
  background: #ffffff1a;
  color: var(--tone);
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
#detail,
#contactLine {
  margin-top: 2px;
  color: var(--secondary);
}
.notice {
  padding: 12px;
  border-radius: 10px;
  background: #261e04;
  color: var(--accent);
  font-size: 0.875rem;
}

dl {
  display: grid;
  gap: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
dt,
h2 {
  color: var(--label);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}
dd {
  font-weight: 700;
}
dd + dd,
figcaption {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 500;
}
dd.large {
  color: var(--accent);
  font-size: 2rem;
  line-height: 1.25;
}

.ground {
  position: relative;
  aspect-ratio: 6 / 5;
  overflow: hidden;
  background: #10161c;
}
#streets {
  position: absolute;
  width: 100%;
  height: 100%;
}
.marker {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 36px;
  height: 36px;
  margin: -18px;
  padding: 6px;
  border: 2px solid #000;
  border-radius: 50%;
  background: #fff;
  color: #000;
}
#van {
  z-index: 1;
  background: var(--accent);
}
@media (prefers-reduced-motion: no-preference) {
  #van {
    transition:
      left 1s,
      top 1s;
  }
}
#credit {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 2px 6px;
  background: #000;
  color: var(--label);
  font-size: 11px;
}
figcaption {
  padding: 12px 16px;
}

#photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
#photos button {
  min-width: 0;
  aspect-ratio: 4 / 3;
}
#photos button:first-child {
  grid-column: span 2;
}
#photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.action {
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 10px;
  background: var(--accent);
  color: #000;
  font-weight: 700;
}

footer {
  margin-top: 24px;
  text-align: center;
}

dialog[open] {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 16px;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 20px;
  border: 0;
  background: #000;
}
#enlarged {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
