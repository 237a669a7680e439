import { listDrawings } from '../../test/drawings';
import { findNativeSvgFaults } from '../../test/nativeSvgFaults';
import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
} from './drawing';

const STOPS = ['#000000', '#FFFFFF'];

it('has no drawing that react-native-svg rejects or draws differently from a browser', () => {
  const faults = listDrawings().flatMap(([name, { layers }]) =>
    findNativeSvgFaults(layers).map((fault) => `${name}: ${fault}`),
  );

  expect(faults).toEqual([]);
});

describe('findNativeSvgFaults', () => {
  it.each([
    ['', 'empty path'],
    ['L5 5', 'no initial moveto'],
    ['M0 0L5', 'wrong argument count in "L5"'],
    ['M0 0h5Z5', 'wrong argument count in "Z5"'],
    ['M0 0h--5', 'invalid number in "h--5"'],
    ['M0 0a5 5 0 2 1 9 0', 'invalid arc flag in "a5 5 0 2 1 9 0"'],
    ['M0 0a5 0 0 1 1 9 0', 'arc with a zero radius in "a5 0 0 1 1 9 0"'],
    ['M0 0q5 5 9 0s5 5 9 0', 'smooth curve after another degree in "s5 5 9 0"'],
  ])('reports the path data "%s"', (pathData, expected) => {
    expect(findNativeSvgFaults(fillPath(pathData, '#000000'))).toEqual([expected]);
  });

  it('accepts compact numbers and repeated arguments', () => {
    expect(findNativeSvgFaults(fillPath('M.5.5l1e-7-2 3,4q1 1 2 0t2 0Z', '#000000'))).toEqual([]);
  });

  it('reports a faulty clip path', () => {
    expect(findNativeSvgFaults(clipLayer('', []))).toEqual(['empty path']);
  });

  it.each([
    ['bounding box without area', strokePath('M0 0h9', createGradient(STOPS), 2)],
    [
      'unordered stops',
      fillRect(0, 0, 9, 9, createGradient(['#000000', [0.7, '#808080'], [0.3, '#FFFFFF']])),
    ],
    [
      'diagonal direction on an elongated bounding box',
      fillRect(0, 0, 90, 9, createGradient(STOPS, [0, 0], [1, 1])),
    ],
  ])('reports a gradient with %s', (fault, shape) => {
    expect(findNativeSvgFaults(shape)).toEqual([`${fault} in the gradient from #000000`]);
  });

  it('accepts an absolute gradient on a horizontal line', () => {
    const line = strokePath('M0 0h9', createAbsoluteGradient(STOPS, [0, 0], [9, 0]), 2);

    expect(findNativeSvgFaults(line)).toEqual([]);
  });
});
