import { COMPASS_POINTS, COMPASS_STEP_DEG } from '@/domain/skyView/directions';
import type { Translate } from '@/translations/translate';

import type { Bounds, Circle, Color } from '../drawing';
import { RADIANT_RADIUS } from './drawSkyView';
import { getCircleBounds, layOutLabels, type LabelRequest } from './labelLayout';
import { BODY_COLORS, MIDDLE_COLOR_OFFSET, SUBJECT_FIGURE_COLOR } from './palette';
import { isInViewport } from './projection';
import { getDistance, isCoveredByDisc, type SkyView } from './skyView';

interface LabelContent {
  text: string;
  color: Color;
  fontSize: number;
  weight: 'regular' | 'medium';
  anchor: Circle;
}

export interface SkyLabel extends LabelContent {
  bounds: Bounds;
  /** Whether the sky behind the label is too bright for light text. */
  needsBacking: boolean;
}

export interface LabelOptions {
  t: Translate;
  fontScale: number;
  /** The height of the area at the top that controls cover. */
  topInset?: number;
  /** The limit on the number of labelled stars and constellations. */
  maxMinorLabelCount?: number;
}

const MAX_FONT_SCALE = 1.35;

/** Upper bounds for Roboto, in units of the font size. */
const GLYPH_WIDTH_EM = 0.55;
const PADDING_EM = 0.9;
const LINE_HEIGHT_EM = 1.45;

/** Above these Sun altitudes, the lower and the upper part of the sky are bright. */
const BRIGHT_LOWER_SKY_DEG = -15;
const BRIGHT_UPPER_SKY_DEG = -7.5;

const MIN_CONSTELLATION_ALTITUDE_DEG = 10;
const STAR_RADIUS = 3;

/** The label of a star or constellation covers no star that is at least this bright. */
const UNCOVERED_MAGNITUDE = 2.6;

const MAJOR_STYLE = { fontSize: 12, weight: 'medium' } as const;
const MINOR_STYLE = { fontSize: 11, weight: 'regular' } as const;

function listMajorContents({ scene, projection, discs }: SkyView, t: Translate): LabelContent[] {
  const bodyContents = discs.map(({ appearance: { body }, center, radius }): LabelContent => ({
    ...MAJOR_STYLE,
    text: t(`sky.bodies.${body}`),
    color: BODY_COLORS[body],
    anchor: [...center, radius],
  }));
  if (!scene.radiant) return bodyContents;
  const anchor: Circle = [...projection.projectPosition(scene.radiant), RADIANT_RADIUS];
  return [
    ...bodyContents,
    { ...MAJOR_STYLE, text: t('sky.view.radiant'), color: '#A7F3D0', anchor },
  ];
}

function listMinorContents(view: SkyView, t: Translate): LabelContent[] {
  const { projectPosition } = view.projection;
  const constellationContents = view.constellations
    .filter(({ center }) => center.altitudeDeg >= MIN_CONSTELLATION_ALTITUDE_DEG)
    .map(({ id, center, lines }): LabelContent => {
      const text = t(`sky.constellations.${id}`);
      const point = projectPosition(center);
      if (id !== view.scene.subjectConstellationId) {
        return { ...MINOR_STYLE, text, color: '#B4C8F8', anchor: [...point, 0] };
      }
      // The subject's lines are bright, so its label is outside the figure.
      const distances = lines.flat().map((star) => getDistance(point, projectPosition(star)));
      return {
        ...MAJOR_STYLE,
        text,
        color: SUBJECT_FIGURE_COLOR,
        anchor: [...point, Math.max(...distances)],
      };
    });
  const starContents = view.scene.namedStars.map((star): LabelContent => ({
    ...MINOR_STYLE,
    text: t(`sky.stars.${star.name}`),
    color: '#E2E8F0',
    anchor: [...projectPosition(star), STAR_RADIUS],
  }));
  return [...constellationContents, ...starContents].filter(
    ({ anchor: [x, y] }) => !isCoveredByDisc(view.discs, [x, y]),
  );
}

function listCompassContents({ projection }: SkyView, t: Translate): LabelContent[] {
  return COMPASS_POINTS.map((point, index) => {
    const [x] = projection.projectPosition({
      azimuthDeg: index * COMPASS_STEP_DEG,
      altitudeDeg: 0,
    });
    const anchor: Circle = [x, (projection.horizonY + projection.height) / 2 + 1, 0];
    return { ...MAJOR_STYLE, text: t(`sky.compass.${point}`), color: '#CBD5E1', anchor };
  });
}

/** Returns the labels of the bodies, constellations, stars and compass points. None overlap. */
export function listSkyLabels(view: SkyView, options: LabelOptions): SkyLabel[] {
  const { scene, projection } = view;
  const { t, fontScale, topInset = 0, maxMinorLabelCount } = options;
  const { width, height, horizonY } = projection;

  function createRequests(contents: LabelContent[]): (LabelContent & LabelRequest)[] {
    return contents
      .filter(({ anchor: [x, y] }) => isInViewport(projection, [x, y]))
      .map((content) => {
        const fontSize = content.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
        return {
          ...content,
          fontSize,
          width: Math.ceil(fontSize * (content.text.length * GLYPH_WIDTH_EM + PADDING_EM)),
          height: Math.ceil(fontSize * LINE_HEIGHT_EM),
        };
      });
  }

  const skyArea: Bounds = [0, topInset, width, horizonY - topInset];
  const majorRequests = createRequests(listMajorContents(view, t));
  const fixedBounds = majorRequests.map(({ anchor }) => getCircleBounds(anchor));
  const majorLabels = layOutLabels(majorRequests, skyArea, fixedBounds);
  const minorLabels = layOutLabels(createRequests(listMinorContents(view, t)), skyArea, [
    ...fixedBounds,
    ...majorLabels.map(({ bounds }) => bounds),
    ...scene.stars
      .filter(({ magnitude }) => magnitude <= UNCOVERED_MAGNITUDE)
      .map((star) => getCircleBounds([...projection.projectPosition(star), 0])),
  ]).slice(0, maxMinorLabelCount);
  // A compass point must not move from its azimuth, so one at the edge is omitted.
  const compassRequests = createRequests(listCompassContents(view, t)).filter(
    (request) => Math.abs(2 * request.anchor[0] - width) < width - request.width,
  );
  const compassLabels = layOutLabels(compassRequests, [0, horizonY, width, height - horizonY], []);

  function isSkyBright([, y, , labelHeight]: Bounds): boolean {
    const isLow = y + labelHeight > MIDDLE_COLOR_OFFSET * horizonY;
    return scene.lightSource.altitudeDeg > (isLow ? BRIGHT_LOWER_SKY_DEG : BRIGHT_UPPER_SKY_DEG);
  }

  return [
    ...[...majorLabels, ...minorLabels].map((label) => ({
      ...label,
      needsBacking: isSkyBright(label.bounds),
    })),
    ...compassLabels.map((label) => ({ ...label, needsBacking: false })),
  ];
}
