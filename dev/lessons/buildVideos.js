// Draws each lesson's slides in Chromium and encodes them with ffmpeg, which must be on PATH.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { DARK_COLORS } from '../../src/theme/colors.js';
import { getLaunchOptions } from '../../test/browser/support/chromium.js';
import { LESSONS, SLIDE_DURATION_SEC, VIDEO_DIRECTORY } from './lessons.js';

const FRAMES_PER_SECOND = 5;

/** Runs in the page. */
function fillSlide({ heading, rows, caption, counter, colors }) {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  document.querySelector('h1').textContent = heading;
  document.querySelector('#counter').textContent = counter;
  document.querySelector('footer').textContent = caption;
  const table = document.querySelector('table');
  table.replaceChildren();
  for (const cells of rows) {
    const row = table.insertRow();
    for (const text of cells) row.insertCell().textContent = text;
  }
}

async function captureSlides(page, slides) {
  const images = [];
  for (const [index, slide] of slides.entries()) {
    const counter = `${index + 1}/${slides.length}`;
    await page.evaluate(fillSlide, { ...slide, counter, colors: DARK_COLORS });
    images.push(await page.screenshot());
  }
  return images;
}

function encodeVideo(images, outputPath) {
  const options = [
    `-y -loglevel error -f image2pipe -framerate 1/${SLIDE_DURATION_SEC} -i -`,
    `-vf fps=${FRAMES_PER_SECOND},scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709`,
    // One keyframe a slide keeps the files small.
    `-c:v libx264 -tune stillimage -crf 28 -g ${FRAMES_PER_SECOND * SLIDE_DURATION_SEC}`,
    '-movflags +faststart',
  ].flatMap((line) => line.split(' '));
  execFileSync('ffmpeg', [...options, outputPath], { input: Buffer.concat(images) });
}

const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage({
    viewport: { width: 480, height: 270 },
    deviceScaleFactor: 3,
  });
  await page.goto(new URL('./slide.html', import.meta.url).href);
  for (const { slug, slides } of LESSONS) {
    encodeVideo(await captureSlides(page, slides), join(VIDEO_DIRECTORY, `${slug}.mp4`));
  }
} finally {
  await browser.close();
}
