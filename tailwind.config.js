const colors = require('./theme/colors.json');

const variables = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([role, value]) => [`--color-${role}`, value]),
  );

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 24,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './{components,navigation,screens,services,theme}/**/*.{ts,tsx}',
    '!./**/*.test.*',
  ],
  presets: [require('nativewind/preset')],
  // Dark follows the phone through the variables below. 'media' makes NativeWind throw in a browser.
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(
      Object.keys(colors.light).map(role => [role, `var(--color-${role})`]),
    ),
    // Space is in px and reading sizes in rem, so that a browser's text size acts as a phone's does.
    spacing: Object.fromEntries(
      SPACING_STEPS.map(step => [step, `${step * 4}px`]),
    ),
    fontSize: {
      chart: ['13px', '16px'],
      'chart-name': ['15px', '20px'],
      small: ['0.8125rem', '1.125rem'],
      body: ['0.9375rem', '1.375rem'],
      large: ['1.1875rem', '1.625rem'],
      title: ['30px', '36px'],
      step: ['34px', '40px'],
      countdown: ['72px', '84px'],
    },
    // Not `serif` and `sans`: on a phone, NativeWind makes those the system's fonts.
    fontFamily: {
      fraunces: 'Fraunces-Bold',
      jakarta: 'PlusJakartaSans-Regular',
      'jakarta-semibold': 'PlusJakartaSans-SemiBold',
      'jakarta-bold': 'PlusJakartaSans-Bold',
    },
    extend: {
      borderRadius: { card: '20px', field: '14px', pill: '34px' },
      maxWidth: { page: '680px' },
      minHeight: { done: '68px' },
      flexBasis: { field: '8rem' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(colors.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(colors.dark),
        },
      }),
  ],
};
