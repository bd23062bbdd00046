import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import type { Fonts } from '../../services/fonts';
import { useServices } from '../../services/ServicesContext';
import { readFontData } from '../fonts';
import { SkiaRenderer } from '../renderers/SkiaRenderer';

/** Leaves the first screen time to draw. */
const PRELOAD_DELAY_MS = 500;

const pendingLoads = new WeakMap<Fonts, Promise<SkiaRenderer>>();
const loadedRenderers = new WeakMap<Fonts, SkiaRenderer>();

async function createRenderer(fonts: Fonts): Promise<SkiaRenderer> {
  const renderer = new SkiaRenderer(Skia, await readFontData(fonts.readBase64));
  loadedRenderers.set(fonts, renderer);
  return renderer;
}

/** Reads the fonts once, and keeps the renderer for the life of the app. */
export async function loadSkiaRenderer(fonts: Fonts): Promise<SkiaRenderer> {
  const existing = loadedRenderers.get(fonts) ?? pendingLoads.get(fonts);
  if (existing) {
    return existing;
  }
  const load = createRenderer(fonts).finally(() => pendingLoads.delete(fonts));
  pendingLoads.set(fonts, load);
  return load;
}

/** Loads the fonts soon after launch, so that the first score opens without waiting for them. */
export function usePreloadScoreFonts(): void {
  const { fonts } = useServices();
  useEffect(() => {
    // After a failure, the first score loads them again and shows its own error.
    const timeout = setTimeout(
      () => loadSkiaRenderer(fonts).catch(() => undefined),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [fonts]);
}

interface RendererState {
  renderer: SkiaRenderer | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export function useSkiaRenderer(): RendererState {
  const { fonts } = useServices();
  const [renderer, setRenderer] = useState(loadedRenderers.get(fonts));
  const [hasFailed, setHasFailed] = useState(false);
  const load = useCallback(() => {
    setHasFailed(false);
    loadSkiaRenderer(fonts).then(setRenderer, () => setHasFailed(true));
  }, [fonts]);
  useEffect(load, [load]);
  return { renderer, hasFailed, retry: load };
}
