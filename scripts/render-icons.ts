import sharp from 'sharp';

const IMAGES = 'assets/images';
const BACKGROUND = '#121212';
const CLEAR = '#0000';

async function render(name: string, size: number, markShare: number, background: string): Promise<void> {
  const mark = await sharp(`${IMAGES}/mark.svg`, { density: 1200 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  const image = await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png()
    .toBuffer();
  // The App Store refuses an icon that has an alpha channel.
  await (background === CLEAR ? sharp(image) : sharp(image).removeAlpha()).toFile(`${IMAGES}/${name}.png`);
}

await render('icon', 1024, 0.64, BACKGROUND);
await render('adaptive-icon', 1024, 0.46, CLEAR);
await render('splash-icon', 512, 1, CLEAR);
await render('favicon', 96, 0.84, BACKGROUND);

// Android draws a notification's icon from its outline alone, and asks for it in white.
await sharp(`${IMAGES}/mark.svg`, { density: 300 })
  .resize(96)
  .linear(0, 255)
  .toFile(`${IMAGES}/notification-icon.png`);
