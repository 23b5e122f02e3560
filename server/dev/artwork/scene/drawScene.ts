import {createRandomGenerator} from '../random.js';
import type {Drawing} from '../svg.js';
import {drawLight} from './drawLight.js';
import {drawMotif} from './drawMotif.js';
import {drawSky} from './drawSky.js';
import {drawTerrainLayers} from './drawTerrainLayers.js';
import type {Composition, Scene, SceneArtwork} from './sceneTypes.js';

export function drawScene(
  artwork: SceneArtwork,
  composition: Composition,
  seed: string,
): Drawing {
  const [skyTop, skyMiddle, light, shadow] = artwork.colors;
  const scene: Scene = {
    ...composition,
    palette: {skyTop, skyMiddle, light, shadow},
    getRandom: createRandomGenerator(seed),
  };
  const [farthestLayer, ...nearerLayers] = drawTerrainLayers(
    scene,
    artwork.terrain,
  );
  const markup = [
    drawSky(scene),
    drawLight(scene, artwork.light),
    farthestLayer,
    scene.hasMotif ? drawMotif(scene, artwork.motif) : '',
    ...nearerLayers,
  ].join('');
  return {width: scene.width, height: scene.height, markup};
}
