import type {Artwork} from '../../sample-catalog/sampleSchemas.js';
import type {RandomGenerator} from '../random.js';

export type SceneArtwork = Omit<Artwork, 'typeface'>;

/** The framing of a scene, in SVG user units. */
export interface Composition {
  width: number;
  height: number;
  lightX: number;
  lightY: number;
  lightRadius: number;
  /** Baseline of the farthest terrain layer. */
  horizonY: number;
  /** Baseline of the nearest terrain layer. */
  foregroundY: number;
  terrainScale: number;
  hasMotif: boolean;
}

export interface Palette {
  skyTop: string;
  skyMiddle: string;
  light: string;
  shadow: string;
}

export interface Scene extends Composition {
  palette: Palette;
  getRandom: RandomGenerator;
}

export interface TerrainLayer {
  /** 0 is the farthest layer. */
  index: number;
  baselineY: number;
  scale: number;
  isForeground: boolean;
}
