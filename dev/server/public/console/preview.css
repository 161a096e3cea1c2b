/* A 390 × 844 screen in a 10 px bezel. preview.js sets --phone-scale. */
.phone-column {
  position: sticky;
  top: 16px;
  width: calc(410px * var(--phone-scale, 1));
  height: calc(864px * var(--phone-scale, 1));
}
.phone {
  position: relative;
  box-sizing: content-box;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border: 10px solid var(--inverse);
  border-radius: 48px;
  box-shadow: 0 12px 32px rgb(28 25 23 / 18%);
  transform: scale(var(--phone-scale, 1));
  transform-origin: top left;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.bundling-note {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 48px;
  background: var(--brand);
  text-align: center;
}
.bundling-note strong {
  font-size: 24px;
}

@media (width < 840px) {
  .phone-column {
    position: static;
  }
}
