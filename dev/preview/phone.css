html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* No browser API sets safe-area insets, so the element that measures them is padded. */
html[data-framed='true'] [style*='safe-area-inset-top'] {
  padding: 47px 0 24px !important;
}

/* A covered screen keeps its layout, as on a phone. With rows of no height, a list would mount all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web's system font stack names Segoe UI; Inter resembles a phone's font. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('Inter Regular'), local('Inter'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter Medium'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter SemiBold'), local('Segoe UI Semibold');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 700 900;
  src: local('Inter Bold'), local('Segoe UI Bold');
}

.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: #1b1e22;
}

.camera[data-torch='true'] {
  background: radial-gradient(#565b62, #1b1e22);
  filter: brightness(1.15);
}

.camera-label {
  width: min(100% - 140px, 260px);
}

.camera-label[data-focused='false'] {
  filter: blur(2px);
  rotate: -4deg;
}

.camera-scene {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.date-picker {
  display: grid;
  flex: 1;
  place-items: center;
  color-scheme: light dark;
  background: #0008;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 20px;
  border-radius: 12px;
  background: Canvas;
}

.date-picker input {
  grid-column: span 2;
}

.date-picker input,
.date-picker button {
  min-height: 48px;
  padding: 0 16px;
  font: 17px Inter, system-ui, sans-serif;
}
