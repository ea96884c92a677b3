// Renders the icon, adaptive icon, splash image and favicon from assets/logo.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const logo = readFileSync('assets/logo.svg', 'utf8');

// iOS applies its own corner mask.
const squareLogo = logo.replace(' rx="24"', '');
// Android draws the background itself and shows only the central two thirds of the image.
const foregroundLogo = logo.replace(/<rect[^>]*>/, '').replace('0 0 96 96', '-27 -27 150 150');

function writePng(fileName, svg, width) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}

writePng('icon.png', squareLogo, 1024);
writePng('adaptive-icon.png', foregroundLogo, 1024);
writePng('splash-icon.png', logo, 512);
writePng('favicon.png', logo, 48);
