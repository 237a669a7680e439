/* eslint-disable @typescript-eslint/no-require-imports -- require defers module evaluation until first use. */
import type { Diagram, DiagramOptions } from './diagram';

const DIAGRAM_MODULE_LOADERS: Record<
  string,
  () => { default: (options: DiagramOptions) => Diagram }
> = {
  'blue-sky': () => require('./scenes/blue-sky'),
  'chance-of-rain': () => require('./scenes/chance-of-rain'),
  'clear-sky': () => require('./scenes/clear-sky'),
  clouds: () => require('./scenes/clouds'),
  'cold-front': () => require('./scenes/cold-front'),
  conjunction: () => require('./scenes/conjunction'),
  constellations: () => require('./scenes/constellations'),
  'daily-temperature': () => require('./scenes/daily-temperature'),
  'day-length': () => require('./scenes/day-length'),
  'deep-cold': () => require('./scenes/deep-cold'),
  'dew-point': () => require('./scenes/dew-point'),
  dew: () => require('./scenes/dew'),
  drizzle: () => require('./scenes/drizzle'),
  'earth-orbit': () => require('./scenes/earth-orbit'),
  earthshine: () => require('./scenes/earthshine'),
  'feels-like': () => require('./scenes/feels-like'),
  fog: () => require('./scenes/fog'),
  'freezing-fog': () => require('./scenes/freezing-fog'),
  'freezing-rain': () => require('./scenes/freezing-rain'),
  frost: () => require('./scenes/frost'),
  'full-moon': () => require('./scenes/full-moon'),
  gale: () => require('./scenes/gale'),
  'golden-handle': () => require('./scenes/golden-handle'),
  'grey-sky': () => require('./scenes/grey-sky'),
  hail: () => require('./scenes/hail'),
  heat: () => require('./scenes/heat'),
  humidity: () => require('./scenes/humidity'),
  'inner-planets': () => require('./scenes/inner-planets'),
  'lunar-eclipse': () => require('./scenes/lunar-eclipse'),
  'meteor-shower': () => require('./scenes/meteor-shower'),
  'moon-phases': () => require('./scenes/moon-phases'),
  opposition: () => require('./scenes/opposition'),
  planets: () => require('./scenes/planets'),
  'polar-day': () => require('./scenes/polar-day'),
  rain: () => require('./scenes/rain'),
  rainbow: () => require('./scenes/rainbow'),
  'red-sunset': () => require('./scenes/red-sunset'),
  seasons: () => require('./scenes/seasons'),
  showers: () => require('./scenes/showers'),
  snow: () => require('./scenes/snow'),
  'solar-eclipse': () => require('./scenes/solar-eclipse'),
  'solar-time': () => require('./scenes/solar-time'),
  'sunrise-sunset': () => require('./scenes/sunrise-sunset'),
  supermoon: () => require('./scenes/supermoon'),
  thaw: () => require('./scenes/thaw'),
  thunderstorm: () => require('./scenes/thunderstorm'),
  'twinkling-stars': () => require('./scenes/twinkling-stars'),
  weather: () => require('./scenes/weather'),
  wind: () => require('./scenes/wind'),
};

/** Evaluates the diagram module for `explainerId` and draws it. */
export function loadDiagram(explainerId: string, options: DiagramOptions): Diagram {
  return DIAGRAM_MODULE_LOADERS[explainerId]().default(options);
}
