import {createRequire} from 'node:module';

import {createElement} from '../svg.js';
import type {Scene} from './sceneTypes.js';

interface IconSet {
  width: number;
  icons: Partial<Record<string, {body: string}>>;
}

const iconSet = createRequire(import.meta.url)(
  '@iconify-json/game-icons/icons.json',
) as IconSet;

export function drawMotif(scene: Scene, motif: string): string {
  const icon = iconSet.icons[motif];
  if (!icon) {
    throw new Error(`motif must be a game-icons name, received "${motif}"`);
  }
  const size = scene.lightRadius * 1.38;
  const left = scene.lightX - size / 2;
  const top = scene.lightY - size * 0.34;
  return createElement(
    'g',
    {
      color: scene.palette.shadow,
      transform: `translate(${left} ${top}) scale(${size / iconSet.width})`,
    },
    [icon.body],
  );
}
