let sharpPromise = null;

async function importSharp() {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
  return sharp;
}

/**
 * Resolves to sharp, restricted to JPEG, PNG and WebP input. All functions share one entry, so a
 * static import would load libvips at every cold start.
 */
export function loadSharp() {
  sharpPromise ??= importSharp();
  return sharpPromise;
}
