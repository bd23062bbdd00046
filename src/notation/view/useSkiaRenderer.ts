import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import type { Fonts } from '../../services/fonts';
import { useServices } from '../../services/ServicesContext';
import { readFontData } from '../fonts';
import { SkiaRenderer } from '../renderers/SkiaRenderer';

const loadedRenderers = new WeakMap<Fonts, SkiaRenderer>();

/** Reads the fonts on first use, and keeps the renderer for the life of the app. */
export async function loadSkiaRenderer(fonts: Fonts): Promise<SkiaRenderer> {
  const renderer =
    loadedRenderers.get(fonts) ??
    new SkiaRenderer(Skia, await readFontData(fonts.readBase64));
  loadedRenderers.set(fonts, renderer);
  return renderer;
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
