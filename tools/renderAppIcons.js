/**
 * @file Renders the launcher, notification, splash and favicon PNGs from the vector art when run as
 * `node tools/renderAppIcons.js`.
 */

const path = require('node:path');
const {chromium} = require('@playwright/test');
const iconPaths = require('../interface-layer/assets/art/icons.json');
const mascotLayers = require('../interface-layer/assets/art/mascot.json');
const {COLORS} = require('../interface-layer/utils/constants');
const {findChromium} = require('./findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../interface-layer/assets/images');
const MASCOT_GRID_SIZE = 120;
const ICON_GRID_SIZE = 24;

// Positions and sizes are percentages of the image width; x and y give a drawing's centre.
const BACKGROUND_STARS = [
    {x: 19, y: 19, size: 7, color: 'text'},
    {x: 32, y: 11, size: 3.5, color: 'sky'},
    {x: 73, y: 14, size: 4.5, color: 'rose'},
    {x: 85, y: 25, size: 5.5, color: 'text'},
    {x: 12, y: 68, size: 5, color: 'mint'},
    {x: 90, y: 61, size: 3.5, color: 'sky'},
];

// At this size a drawing fits Android's adaptive icon safe zone, a circle of 61% of the width.
const SAFE_ZONE_DRAWING_SIZE = 56;

const drawLayer = ({d, fill, stroke, strokeWidth = 3.5}) =>
    `<path d="${d}" fill="${fill ? COLORS[fill] : 'none'}"
        stroke="${stroke ? COLORS[stroke] : 'none'}" stroke-width="${strokeWidth}" />`;

const drawLayers = (layers, gridSize, {x = 50, y = 50, size}) =>
    `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / gridSize})">
        ${layers.map(drawLayer).join('')}
    </g>`;

const drawMascot = bounds => drawLayers(mascotLayers, MASCOT_GRID_SIZE, bounds);

const drawStar = ({color = 'text', ...bounds}) => {
    const layer = {d: iconPaths.star, fill: color, stroke: color, strokeWidth: 2};
    return drawLayers([layer], ICON_GRID_SIZE, bounds);
};

const drawBackground = () =>
    `<rect width="100" height="100" fill="${COLORS.groundTop}" />
    ${BACKGROUND_STARS.map(drawStar).join('')}`;

const IMAGES = [
    {name: 'icon', sizePx: 1024, markup: drawBackground() + drawMascot({size: 80})},
    {name: 'adaptive-icon', sizePx: 1024, markup: drawMascot({size: SAFE_ZONE_DRAWING_SIZE})},
    {name: 'monochrome-icon', sizePx: 1024, markup: drawStar({size: SAFE_ZONE_DRAWING_SIZE})},
    {name: 'notification-icon', sizePx: 96, markup: drawStar({size: 100})},
    {name: 'splash-icon', sizePx: 512, markup: drawMascot({size: 92})},
    {name: 'favicon', sizePx: 48, markup: drawMascot({size: 100})},
];

const renderImage = async (page, {name, sizePx, markup}) => {
    await page.setViewportSize({width: sizePx, height: sizePx});
    await page.setContent(
        `<body style="margin: 0">
            <svg viewBox="0 0 100 100" style="display: block"
                stroke-linecap="round" stroke-linejoin="round">${markup}</svg>
        </body>`,
    );
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true});
};

const renderAppIcons = async () => {
    const browser = await chromium.launch({executablePath: findChromium()});

    try {
        const page = await browser.newPage();
        for (const image of IMAGES) {
            await renderImage(page, image);
        }
    } finally {
        await browser.close();
    }
};

renderAppIcons().catch(error => {
    console.error(error);
    process.exitCode = 1;
});
