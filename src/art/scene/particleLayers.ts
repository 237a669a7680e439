import { transformLayer, type Layer, type ScatterOptions } from '../drawing';
import { drawDots, drawRain } from '../layers/particles';
import type { ParticleKind } from './conditionStyles';
import type { SceneGeometry, SceneLayer } from './sceneLayer';

/** The height after which the pattern of particles repeats. */
const TILE_HEIGHT = 120;
/** Exceeds the length of a streak and the amplitude of the sway. */
const MARGIN = 24;

interface ParticleStyle {
  shape: 'streak' | 'dot';
  /** The length of a streak or the radius of a dot. */
  size: number;
  areaPerParticle: number;
  /** The time in which a near particle falls by `TILE_HEIGHT`. */
  periodMs: number;
  /** Horizontal offset per unit of fall. */
  slant: number;
  swayX?: number;
}

const PARTICLE_STYLES: Record<ParticleKind, ParticleStyle> = {
  drizzle: { shape: 'streak', size: 5, areaPerParticle: 800, periodMs: 3000, slant: -0.1 },
  rain: { shape: 'streak', size: 14, areaPerParticle: 900, periodMs: 1500, slant: -0.2 },
  downpour: { shape: 'streak', size: 20, areaPerParticle: 600, periodMs: 1000, slant: -0.25 },
  snow: { shape: 'dot', size: 2.6, areaPerParticle: 1000, periodMs: 7000, slant: 0, swayX: 7 },
  heavySnow: { shape: 'dot', size: 3, areaPerParticle: 600, periodMs: 4500, slant: -0.2, swayX: 5 },
  pellets: { shape: 'dot', size: 1.8, areaPerParticle: 900, periodMs: 1800, slant: -0.1 },
};

/** Distant particles are smaller, fainter, more numerous and slower. */
const DEPTHS = [
  { name: 'farParticles', seed: 12, scale: 0.65, color: '#EAF4FF80' },
  { name: 'nearParticles', seed: 31, scale: 1, color: '#FFFFFFCC' },
];

/** Rain, snow or hail at two distances. */
export function createParticleLayers(
  { width, height }: SceneGeometry,
  kind: ParticleKind,
): SceneLayer[] {
  const { shape, size, areaPerParticle, periodMs, slant, swayX } = PARTICLE_STYLES[kind];
  const travelX = slant * TILE_HEIGHT;
  // Two tiles lie above the scene: one moves into view, and the other's streaks reach into it.
  const tileIndexes = Array.from(
    { length: Math.ceil(height / TILE_HEIGHT) + 2 },
    (_, index) => index - 2,
  );
  const tileWidth = width + 2 * MARGIN - travelX * tileIndexes.length;

  return DEPTHS.map(({ name, seed, scale, color }) => {
    const scatter: ScatterOptions = {
      seed,
      count: Math.round((tileWidth * TILE_HEIGHT) / (areaPerParticle * scale)),
      bounds: [2 * travelX - MARGIN, 0, tileWidth, TILE_HEIGHT],
    };
    const tile: Layer =
      shape === 'streak'
        ? drawRain({ ...scatter, color, slant, length: size * scale, strokeWidth: scale })
        : drawDots({ ...scatter, color, maxRadius: size * scale });
    return {
      name,
      bounds: [-MARGIN, -TILE_HEIGHT, width + 2 * MARGIN - travelX, height + TILE_HEIGHT],
      shapes: tileIndexes.map((index) =>
        transformLayer({ x: index * travelX, y: index * TILE_HEIGHT }, tile),
      ),
      motion: { periodMs: periodMs / scale, travel: [travelX, TILE_HEIGHT], swayX },
    };
  });
}
