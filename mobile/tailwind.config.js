const colorTokens = require('./constants/color-tokens.json');

// ThemeProvider sets each variable, so one class such as `bg-surface` serves both themes.
const colors = Object.fromEntries(Object.keys(colorTokens).map((name) => [name, `var(--${name})`]));

module.exports = {
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/components/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { field: '14px', card: '20px', panel: '24px' } },
  },
};
