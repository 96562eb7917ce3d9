const { PALETTES } = require('../../src/constants/colors');

/** The tokens that Palette.swift names. Prebuild writes them to Assets.xcassets. */
const COLOR_NAMES = [
  'surface',
  'raisedSurface',
  'tintedSurface',
  'accentSurface',
  'text',
  'secondaryText',
  'accentText',
];

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'StillairWidget',
  displayName: 'Stillair',
  deploymentTarget: '16.4',
  // The target inherits the app group only if this object exists.
  entitlements: {},
  colors: Object.fromEntries(
    COLOR_NAMES.map((name) => [name, { light: PALETTES.light[name], dark: PALETTES.dark[name] }]),
  ),
};
