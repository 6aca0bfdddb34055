const palette = require('./src/config/palette.json');

const mapColors = (colors, toEntry) => Object.fromEntries(Object.entries(colors).map(toEntry));
const variables = colors => mapColors(colors, ([name, hex]) => [`--${name}`, hex]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapColors(palette.light, ([name]) => [name, `var(--${name})`]),
      borderRadius: { card: '20px', sheet: '24px' },
      fontFamily: { title: ['Poppins_600SemiBold'] },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
  ],
};
