/** Renders every PNG in assets/ from assets/icon-glyph.svg and the color tokens. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../e2e/support/findChromium';
import { palettes } from '../src/ui/tokens';

interface IconSpec {
  fileName: string;
  /** The image's width and height in pixels. */
  size: number;
  /** The glyph's width as a fraction of `size`. */
  glyphScale: number;
  glyphColor: string;
  backgroundColor?: string;
  /** The background's corner radius as a fraction of `size`. */
  cornerScale?: number;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

const { light, dark } = palettes;
const lightColors = { glyphColor: light.textInverse, backgroundColor: light.primary };
const darkColors = { glyphColor: dark.textInverse, backgroundColor: dark.primary };
const splashShape = { size: 512, glyphScale: 0.56, cornerScale: 0.3 };

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, glyphScale: 0.64, ...lightColors },
  // Android masks an adaptive icon, and guarantees only a central circle of 61% of its width.
  // The monochrome layer uses the same file, of which Android reads only the alpha channel.
  { fileName: 'adaptive-icon.png', size: 1024, glyphScale: 0.44, glyphColor: light.textInverse },
  { fileName: 'splash-light.png', ...splashShape, ...lightColors },
  { fileName: 'splash-dark.png', ...splashShape, ...darkColors },
  { fileName: 'app-glyph.png', size: 192, glyphScale: 1, glyphColor: light.textInverse },
];

function createIconHtml(spec: IconSpec, glyphSvg: string): string {
  const { size, glyphScale, glyphColor, backgroundColor = 'transparent', cornerScale = 0 } = spec;
  return `<!doctype html>
    <style>
      body { margin: 0; }
      div {
        display: grid;
        place-items: center;
        height: ${size}px;
        border-radius: ${size * cornerScale}px;
        background: ${backgroundColor};
        color: ${glyphColor};
      }
      svg { width: ${Math.round(size * glyphScale)}px; }
    </style>
    <div>${glyphSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const glyphSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon-glyph.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.size, height: spec.size });
      await page.setContent(createIconHtml(spec, glyphSvg));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
