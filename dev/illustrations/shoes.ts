import {
  drawCord,
  drawFold,
  drawHighlight,
  drawPanel,
  drawSeam,
  drawStitch,
  repeatLayer,
  transformLayers,
} from './shapes.ts';

/** Draws a side view twice, with the second shoe in front of the first. The sole rests on y = 0. */
function drawPair(verticalGap: number, ...layers: string[]): string[] {
  return [
    transformLayers(`translate(34 ${600 - verticalGap}) scale(.94)`, ...layers),
    transformLayers('translate(-14 600)', ...layers),
  ];
}

export const SHOE_DRAWINGS = {
  trainers: drawPair(
    230,
    drawPanel('M-70 -140 L-44 -196 Q-20 -204 -8 -170 L0 -130 Z'),
    drawPanel(
      'M-208 -36 Q-220 -110 -196 -172 Q-170 -172 -150 -148 Q-90 -124 -42 -172 Q50 -118 130 -102 Q216 -90 220 -36 Z',
    ),
    drawPanel('M-211 -112 Q-208 -146 -196 -172 Q-170 -172 -150 -148 L-154 -118 Z', 'contrast'),
    drawStitch('M-130 -92 L10 -72 M-130 -78 L10 -58'),
    drawSeam('M120 -103 Q92 -70 100 -40 M-56 -146 Q20 -100 104 -86'),
    drawStitch('M128 -100 Q100 -70 108 -40 M-150 -136 Q-96 -114 -58 -144'),
    repeatLayer(5, (index) => drawCord(`M${-26 + index * 27} ${-166 + index * 13} l-8 24`, 6, '#f6f2ea')),
    drawPanel('M-214 -44 Q0 -34 224 -46 Q232 -4 200 0 L-200 0 Q-220 -4 -214 -44 Z', 'rubber'),
    drawStitch('M-208 -30 Q0 -21 220 -32'),
  ),
  boots: drawPair(
    130,
    drawPanel('M-168 -290 L-176 -336 L-156 -338 L-146 -290 Z', 'lining'),
    drawPanel(
      'M-182 -46 Q-196 -110 -172 -180 L-174 -300 Q-100 -288 -30 -306 Q-30 -220 -10 -176 Q50 -116 130 -100 Q200 -86 198 -22 L40 -14 Z',
    ),
    drawPanel('M-136 -294 L-66 -297 L-66 -190 Q-100 -130 -136 -190 Z', 'lining'),
    drawStitch('M-143 -292 V-188 Q-100 -116 -59 -188 V-296 M-180 -130 Q-110 -120 -96 -46'),
    drawFold('M-14 -160 L-36 -136 M40 -122 L26 -96'),
    drawHighlight('M20 -116 Q90 -80 160 -70'),
    drawPanel('M-186 -52 Q-80 -48 30 -24 Q130 -20 204 -30 L204 -10 Q120 4 30 -2 L-86 -22 L-88 0 L-182 0 Z', 'leather'),
  ),
  heels: drawPair(
    190,
    drawPanel('M-186 -176 Q-160 -110 -160 0 L-146 0 Q-146 -110 -112 -146 Z', 'solid'),
    drawPanel('M-164 -252 Q-90 -216 -30 -146 Q30 -86 92 -76 L40 -40 L-150 -190 Z', 'rubber'),
    drawPanel(
      'M-166 -256 Q-202 -210 -184 -164 Q-90 -140 -30 -50 Q0 0 60 0 Q160 0 214 -14 Q170 -56 92 -78 Q40 -44 -10 -92 Q-80 -190 -166 -256 Z',
    ),
    drawHighlight('M-160 -206 Q-90 -160 -40 -96 M70 -40 L160 -28', 14),
    drawCord('M-120 -138 Q-66 -104 -30 -48 Q0 2 60 1 Q160 1 212 -12', 3, '#4a3222'),
  ),
  loafers: drawPair(
    220,
    drawPanel('M-196 -134 Q-100 -146 -10 -140 L-30 -90 L-180 -90 Z', 'lining'),
    drawPanel(
      'M-206 -34 Q-216 -90 -198 -136 Q-110 -104 -40 -116 L-14 -156 Q60 -112 140 -94 Q216 -80 216 -20 L30 -10 Z',
    ),
    drawSeam('M20 -96 Q120 -62 196 -70'),
    drawStitch('M20 -89 Q120 -55 200 -63 M-200 -124 Q-110 -94 -44 -105'),
    drawPanel('M-34 -84 L12 -143 L50 -124 L2 -68 Z', 'solid'),
    drawCord('M8 -106 L26 -128', 6, '#d2b05c'),
    drawHighlight('M-170 -72 L-60 -62 M70 -52 L170 -44', 16),
    drawPanel(
      'M-210 -40 Q-80 -34 30 -18 Q130 -16 222 -26 L220 -10 Q120 4 30 -2 L-106 -18 L-108 0 L-206 0 Z',
      'leather',
    ),
  ),
};
