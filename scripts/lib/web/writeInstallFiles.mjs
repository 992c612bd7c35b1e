/** What makes the web build installable: its manifest and icons. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getIconPath, ICON_PATH } from '@marmar/domain/webPaths';
import sharp from 'sharp';

const MANIFEST_PATH = '/manifest.webmanifest';
const ICON_SIZES = [192, 512];
const FAVICON_SIZE = 48;

/** Resolves to the tags that link the files. Paths in `config` are relative to `projectDirectory`. */
export async function writeInstallFiles(directory, config, projectDirectory) {
  const writeIcon = (sourcePath, size) =>
    sharp(path.join(projectDirectory, sourcePath))
      .resize(size)
      .png({ palette: true })
      .toFile(path.join(directory, getIconPath(size)));
  mkdirSync(path.join(directory, ICON_PATH), { recursive: true });
  await writeIcon(config.web.favicon, FAVICON_SIZE);
  for (const size of ICON_SIZES) await writeIcon(config.icon, size);

  const manifest = {
    id: '/',
    start_url: '/',
    name: config.name,
    short_name: config.name,
    description: config.web.description,
    lang: config.web.lang,
    dir: 'rtl',
    display: 'standalone',
    theme_color: config.web.themeColor,
    background_color: config.web.themeColor,
    icons: ICON_SIZES.map((size) => ({
      src: getIconPath(size),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
  writeFileSync(path.join(directory, MANIFEST_PATH), JSON.stringify(manifest));
  return [
    `<link rel="manifest" href="${MANIFEST_PATH}">`,
    `<link rel="icon" href="${getIconPath(FAVICON_SIZE)}">`,
    `<link rel="apple-touch-icon" href="${getIconPath(ICON_SIZES[0])}">`,
  ].join('');
}
