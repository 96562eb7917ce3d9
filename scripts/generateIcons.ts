import { chromium } from '@playwright/test';
import { range } from 'd3-array';
import path from 'node:path';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import { type Palette, PALETTES } from '../src/constants/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;
const ICON_GRADIENT = 'linear-gradient(160deg, #2F3668, #10122A)';
const ICON_DIAL_SCALE = 0.8;

/** Angles are in degrees, clockwise from the top. */
const NEEDLE_ANGLE = 40;
const TICK_ANGLES = range(-120, 121, 8);
const DEGREES_PER_MAJOR_TICK = 40;

type DialColors = Pick<Palette, 'accent' | 'chartLine' | 'secondaryText'>;

interface ImageDefinition {
  /** A CSS background. */
  background: string;
  colors: DialColors;
  /** The dial's diameter as a fraction of the image's width. */
  dialScale: number;
}

const IMAGES: Record<string, ImageDefinition> = {
  'icon.png': { background: ICON_GRADIENT, colors: PALETTES.dark, dialScale: ICON_DIAL_SCALE },
  // iOS supplies the background of a dark icon and the color of a tinted one.
  'icon-dark.png': { background: 'transparent', colors: PALETTES.dark, dialScale: ICON_DIAL_SCALE },
  'icon-tinted.png': {
    background: 'black',
    colors: { accent: 'white', chartLine: 'white', secondaryText: 'silver' },
    dialScale: ICON_DIAL_SCALE,
  },
  'splash-light.png': { background: 'transparent', colors: PALETTES.light, dialScale: 1 },
  'splash-dark.png': { background: 'transparent', colors: PALETTES.dark, dialScale: 1 },
};

function renderTick(angle: number, colors: DialColors): string {
  const attributes =
    angle % DEGREES_PER_MAJOR_TICK === 0
      ? `d="M0 -35.5V-42" stroke="${colors.chartLine}" stroke-width="2"`
      : `d="M0 -39V-42" stroke="${colors.secondaryText}" stroke-opacity="0.7"`;
  return `<path ${attributes} transform="rotate(${angle})" />`;
}

/** The strokes are heavier than those of the in-app gauge, so that they show at icon size. */
function renderImageHtml({ background, colors, dialScale }: ImageDefinition): string {
  return `
    <body style="margin: 0">
      <svg viewBox="-50 -50 100 100" style="display: block; background: ${background}">
        <g transform="scale(${dialScale})" fill="none" stroke-linecap="round">
          <circle r="48.5" stroke="${colors.accent}" stroke-opacity="0.8" stroke-width="1.8" />
          ${TICK_ANGLES.map((angle) => renderTick(angle, colors)).join('')}
          <g stroke="${colors.chartLine}" transform="rotate(${NEEDLE_ANGLE})">
            <path d="M0 -4.6V-30.5M0 4.6V9.5" stroke-width="2.8" />
            <circle r="4" stroke-width="2.2" />
          </g>
        </g>
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const [fileName, image] of Object.entries(IMAGES)) {
      await page.setContent(renderImageHtml(image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: image.background === 'transparent',
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
