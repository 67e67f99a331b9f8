import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const SOURCE_DIRECTORY = path.join(__dirname, '../assets/artwork');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = { width: 1024, height: 1024 };

const IMAGES = [
  { source: 'icon.svg', output: 'icon.png', colorScheme: 'light' },
  { source: 'icon.svg', output: 'icon-dark.png', colorScheme: 'dark' },
  { source: 'pin.svg', output: 'adaptive-foreground.png', colorScheme: 'light' },
  { source: 'landscape.svg', output: 'adaptive-background.png', colorScheme: 'light' },
  { source: 'monochrome.svg', output: 'adaptive-monochrome.png', colorScheme: 'light' },
  { source: 'splash.svg', output: 'splash.png', colorScheme: 'light' },
  { source: 'splash.svg', output: 'splash-dark.png', colorScheme: 'dark' },
] as const;

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: IMAGE_SIZE });
    for (const { source, output, colorScheme } of IMAGES) {
      await page.emulateMedia({ colorScheme });
      await page.goto(pathToFileURL(path.join(SOURCE_DIRECTORY, source)).href);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, output), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
