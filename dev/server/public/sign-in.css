body {
  max-width: 440px;
  margin: 0 auto;
}
header {
  padding: 28px 20px 22px;
  border-radius: 0 0 24px 24px;
  background: var(--brand);
}
header p {
  color: var(--on-brand-muted);
}
h1 {
  margin-top: 4px;
  font-size: 24px;
}
main {
  padding: 20px;
}
ul {
  display: grid;
  gap: 10px;
}

.login {
  position: relative;
  padding: 14px 36px 14px 16px;
}
.login:hover,
.login:active {
  background: var(--tint);
}
.login::before {
  position: absolute;
  top: calc(50% - 4px);
  right: 20px;
  width: 7px;
  height: 7px;
  border: solid var(--text-muted);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
  content: '';
}
.login a {
  color: inherit;
  font-size: 17px;
  font-weight: 700;
  text-decoration: none;
}

/* The whole card is the link's target, while its accessible name stays the login's name. */
.login a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.failures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
  margin-top: 20px;
}
