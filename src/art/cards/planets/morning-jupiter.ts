import {
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  roundCoordinate,
  strokePath,
  traceCircle,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function traceEnvelope(widthFraction: number): string {
  const [mouth, shoulder, equator, crown] = [26, 60, 124, 70].map((halfWidth) =>
    roundCoordinate(halfWidth * widthFraction),
  );
  return `M${-mouth} 150C${-shoulder} 104 ${-equator} 66 ${-equator} 0C${-equator}-70 ${-crown}-120 0-120S${equator}-70 ${equator} 0C${equator} 66 ${shoulder} 104 ${mouth} 150Z`;
}

function drawBalloon(transform: Transform, color: Color): Layer {
  return transformLayer(transform, [
    strokePath('M-25 150L-20 192M25 150L20 192', '#4A2E3A', 2.5),
    [color, '#FFF3D6', color, '#FFC53D'].map((goreColor, index) =>
      fillPath(traceEnvelope([1, 0.8, 0.52, 0.18][index]), goreColor),
    ),
    fillPath(
      traceEnvelope(1),
      createRadialGradient(
        [
          [0, '#FFF0B466'],
          [0.5, '#FFF0B400'],
          [1, '#1E1E5E99'],
        ],
        [0.7, 0.6],
        0.8,
      ),
    ),
    fillPath(
      'M-28 146H28L24 160H-24ZM-24 190H24L20 222H-20Z' +
        traceCircle(-8, 182, 7) +
        traceCircle(9, 185, 6),
      '#6A3A34',
    ),
    fillPath(traceLeaf([0, 174], 28, -90, 12), '#FFE566'),
  ]);
}

export default function drawMorningJupiter(): CardArt {
  const cloudDeck = [
    drawBillows({ seed: 3, from: [0, 530], to: [500, 520], radius: 34 }, '#FFF3DC', '#F5B4B4'),
    fillRect(0, 540, 500, 160, createGradient(['#F5B4B4', '#6A68B4'])),
    drawBillows({ seed: 8, from: [0, 590], to: [500, 610], radius: 56 }, '#FFE0D6', '#8480C4'),
  ];
  return {
    background: [
      drawSky([0, '#14508F'], [0.36, '#3F9AC9'], [0.6, '#B8E0DC'], [0.74, '#FFE6B0']),
      drawGlowingPlanet({
        planet: 'jupiter',
        x: 378,
        y: 170,
        radius: 86,
        sunAngleDeg: 75,
        tiltDeg: 10,
      }),
      drawGlow({ x: 440, y: 520, radius: 220, color: '#FFF0B8', opacity: 0.9 }),
      cloudDeck,
    ],
    subject: [
      drawBalloon({ x: 404, y: 390, scale: 0.3 }, '#2AA8A0'),
      drawBalloon({ x: 168, y: 310, scale: 1.04 }, '#E8384E'),
    ],
  };
}
