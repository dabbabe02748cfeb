import {
  drawButton,
  drawFold,
  drawHighlight,
  drawPanel,
  drawSeam,
  drawStitch,
  drawSymmetricPanel,
  drawZip,
  mirrorLayers,
  repeatLayer,
  transformLayers,
} from './shapes.ts';

const sleeves = mirrorLayers(
  drawPanel('M140 188 Q184 192 198 290 Q228 440 226 604 L164 612 Q156 460 126 340 Z'),
  drawFold('M168 340 Q194 430 190 580 M178 420 L208 408'),
);
const neckLining =
  drawSymmetricPanel('M0 150 L52 150 L64 200 L0 420', 'lining') +
  drawSymmetricPanel('M0 142 Q30 142 48 138 L54 166 Q30 170 0 170');
const lapels = mirrorLayers(
  drawPanel('M48 138 Q76 160 92 208 L66 228 L42 206 Z'),
  drawPanel('M43 200 L70 226 L102 230 Q66 330 -2 410 Q32 300 43 200 Z'),
  drawStitch('M94 236 Q62 326 10 390'),
);
const croppedBody = drawSymmetricPanel('M0 170 L52 156 L152 190 Q134 270 142 340 L132 566 L0 574');
const hemBand = drawSymmetricPanel('M0 550 L133 542 L133 580 L0 588');

export const OUTERWEAR_DRAWINGS = {
  blazer: [
    sleeves,
    drawSymmetricPanel('M0 400 L100 400 L100 630 L0 630', 'lining'),
    neckLining,
    mirrorLayers(
      drawPanel(
        'M50 156 L154 190 Q134 270 138 340 Q120 440 152 630 Q90 654 44 648 Q4 620 -6 500 L-6 410 Q36 290 50 156 Z',
      ),
      drawSeam('M84 350 Q74 430 80 506'),
      drawFold('M116 350 Q102 420 112 490'),
      drawPanel('M52 512 L128 504 L132 534 L55 543 Z'),
      repeatLayer(3, (index) => drawButton(214, 556 + index * 15, 4, 'leather')),
    ),
    lapels,
    drawPanel('M80 314 L126 308 L127 321 L81 327 Z'),
    drawButton(6, 428, 9, 'leather'),
    drawButton(6, 492, 9, 'leather'),
  ],
  trenchCoat: [
    transformLayers(
      'translate(0 -42) scale(.88)',
      sleeves,
      drawSymmetricPanel('M0 170 L52 156 L154 190 Q134 270 138 340 L118 460 Q160 640 182 860 Q90 882 0 880'),
      neckLining,
      drawSeam('M0 410 L58 420 L70 876'),
      mirrorLayers(
        drawFold('M84 490 Q120 660 126 850 M24 500 L30 700'),
        drawPanel('M88 540 L102 536 L126 626 L112 630 Z'),
        drawPanel('M78 162 L146 184 L141 199 L74 178 Z'),
        drawPanel('M160 556 L227 548 L228 568 L162 576 Z'),
        repeatLayer(3, (index) => drawButton(42, 396 + index * 122, 9, 'leather')),
      ),
      lapels,
      drawSymmetricPanel('M0 448 L121 444 L122 476 L0 481'),
      drawPanel('M4 470 L28 468 L4 640 L-22 626 Z'),
      drawPanel('M-20 441 h44 v46 h-44 Z M-13 448 v32 h30 v-32 Z', 'leather'),
    ),
  ],
  bikerJacket: [
    sleeves,
    croppedBody,
    mirrorLayers(
      drawHighlight('M170 230 Q196 330 204 400 M100 350 L96 520', 16),
      drawZip('M208 520 L208 600'),
      drawZip('M84 430 L108 510'),
      drawPanel('M80 164 L146 184 L141 200 L76 180 Z'),
    ),
    hemBand,
    drawSymmetricPanel('M0 144 L50 140 L52 200 L0 300', 'lining'),
    mirrorLayers(drawPanel('M48 138 Q88 160 112 222 L66 236 L40 204 Z')),
    drawPanel('M-42 202 L-124 262 L-30 372 L4 296 Z'),
    drawPanel('M42 202 L126 264 L-36 384 Q10 290 42 202 Z'),
    drawZip('M120 270 L-36 384 L-30 584'),
    mirrorLayers(drawButton(102, 262, 5, 'metal'), drawButton(96, 214, 5, 'metal'), drawButton(112, 562, 5, 'metal')),
  ],
  pufferJacket: [
    mirrorLayers(
      drawPanel(
        'M140 192 Q196 204 200 290 Q226 326 216 370 Q240 410 228 452 Q246 494 232 534 Q244 576 226 612 L166 616 L126 340 Z',
      ),
      drawSeam('M146 306 L200 290 M146 382 L216 370 M150 460 L228 452 M156 540 L232 534'),
      drawHighlight('M176 240 Q204 400 200 590', 14),
    ),
    repeatLayer(4, (index) =>
      transformLayers(
        `translate(0 ${540 - index * 86})`,
        drawSymmetricPanel('M0 0 L144 -6 Q164 40 146 88 Q70 102 0 100'),
      ),
    ),
    drawSymmetricPanel('M0 170 L60 162 Q120 172 150 196 Q160 240 146 284 Q70 298 0 296'),
    drawHighlight(
      repeatLayer(5, (index) => `M-116 ${238 + index * 88} q116 14 232 0 `),
      18,
    ),
    drawSymmetricPanel('M0 128 L62 120 Q78 156 70 190 Q40 212 0 212'),
    drawSymmetricPanel('M0 112 Q44 110 62 121 Q36 144 0 146', 'lining'),
    drawZip('M0 148 L0 638'),
  ],
  denimJacket: [
    sleeves,
    croppedBody,
    mirrorLayers(
      drawHighlight('M78 380 L70 520', 30),
      drawSeam('M14 272 L139 268'),
      drawStitch('M14 265 L139 261 M62 366 L54 546 M96 366 L80 544'),
      drawPanel('M46 284 L114 282 L110 354 L80 368 L50 354 Z'),
      drawPanel('M43 276 L117 274 L116 300 L80 316 L44 302 Z'),
      drawButton(80, 300, 6, 'metal'),
      drawPanel('M161 576 L227 569 L227 606 L164 613 Z'),
    ),
    hemBand,
    drawPanel('M-15 205 h30 v383 h-30 Z'),
    mirrorLayers(drawStitch('M10 215 V582 M16 580 L130 573')),
    repeatLayer(5, (index) => drawButton(0, 250 + index * 79, 7, 'metal')),
    drawSymmetricPanel('M0 140 L50 136 L46 170 L0 212', 'lining'),
    mirrorLayers(
      drawPanel('M50 136 Q78 160 84 180 L66 250 L0 210 Q42 180 50 136 Z'),
      drawStitch('M77 182 L62 240 L12 210'),
    ),
  ],
};
