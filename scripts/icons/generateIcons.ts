import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { CANVAS_SIZE, getCompanionGeometry, type Glow } from '@/components/companion/geometry';
import { MAX_CLARITY } from '@/domain/companion';
import { gradients } from '@/theme/tokens';

const ORIGIN = -CANVAS_SIZE / 2;

/** Android masks an adaptive icon down to a circle of 66 of its 108 dp. */
const ADAPTIVE_SCALE = 0.72;

function drawGlow({ x, y, radius, color, stops }: Glow, index: number): string {
  const stopElements = stops.map(
    ({ offset, opacity }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<radialGradient id="glow${index}">${stopElements.join('')}</radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow${index})"/>`;
}

function drawRing(radius: number, strokeWidth: number, opacity = 1): string {
  return `<circle r="${radius}" fill="none" stroke="white" stroke-width="${strokeWidth}"
    stroke-opacity="${opacity}"/>`;
}

function drawCompanion(scale: number): string {
  const { glows, rings } = getCompanionGeometry(MAX_CLARITY, 0);
  const ringElements = rings.map(({ radius, opacity }) => drawRing(radius, 0.8, opacity));
  return `<g transform="scale(${scale})">${[...glows.map(drawGlow), ...ringElements].join('')}</g>`;
}

/** Draws the core and two rings in solid white, for icons that the system tints. */
function drawSilhouette(scale: number): string {
  return `<g transform="scale(${scale})">
    <circle r="28" fill="white"/>${drawRing(50, 10)}${drawRing(72, 6)}</g>`;
}

function drawBackground(): string {
  const [topColor, bottomColor] = gradients.immersive;
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect x="${ORIGIN}" y="${ORIGIN}" width="100%" height="100%" fill="url(#background)"/>`;
}

function writeIcon(outputPath: string, sizePx: number, elements: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${ORIGIN} ${ORIGIN} ${CANVAS_SIZE} ${CANVAS_SIZE}">${elements}</svg>`;
  writeFileSync(outputPath, new Resvg(svg).render().asPng());
}

writeIcon('assets/icons/icon.png', 1024, drawBackground() + drawCompanion(1.1));
writeIcon('assets/icons/adaptive-background.png', 512, drawBackground());
writeIcon('assets/icons/adaptive-foreground.png', 512, drawCompanion(ADAPTIVE_SCALE));
writeIcon('assets/icons/adaptive-monochrome.png', 512, drawSilhouette(0.6));
writeIcon('assets/icons/notification.png', 96, drawSilhouette(1.2));
writeIcon('assets/icons/splash.png', 1024, drawCompanion(1));
writeIcon('dev/favicon.png', 48, drawBackground() + drawCompanion(1.5));
