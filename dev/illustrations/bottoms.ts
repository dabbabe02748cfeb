import {
  drawButton,
  drawFold,
  drawHighlight,
  drawPanel,
  drawSeam,
  drawStitch,
  drawSymmetricPanel,
  mirrorLayers,
  repeatLayer,
  transformLayers,
} from './shapes.ts';

const waistband = [
  drawSeam('M0 140 L0 300'),
  drawStitch('M28 150 L28 238 Q26 262 0 268'),
  drawSymmetricPanel('M0 102 L102 108 L100 130 L0 134', 'lining'),
  drawSymmetricPanel('M0 120 Q60 120 103 108 L108 138 Q60 150 0 150'),
  mirrorLayers(drawStitch('M0 144 Q60 144 106 132'), drawPanel('M58 114 L68 113 L70 153 L60 154 Z', 'solid')),
  drawButton(6, 134, 7, 'metal'),
].join('');

const PLEAT_COUNT = 20;

function drawPleat(index: number): string {
  const getEdge = (position: number) => {
    const offset = (position / PLEAT_COUNT) * 2 - 1;
    return { top: `${offset * 88} 205`, bottom: `${offset * 232} ${640 - offset * offset * 52}` };
  };
  const [left, crease, right] = [getEdge(index), getEdge(index + 0.62), getEdge(index + 1)];
  return `<path d="M${crease.top} L${crease.bottom} L${right.bottom} L${right.top} Z" opacity=".2"/><path d="M${left.top} L${left.bottom}" stroke="#fff" stroke-width="2" opacity=".25"/>`;
}

export const BOTTOM_DRAWINGS = {
  jeans: [
    drawSymmetricPanel('M0 135 L106 134 Q138 230 134 330 Q128 520 134 706 L42 710 Q30 480 0 304'),
    mirrorLayers(
      drawHighlight('M72 270 Q80 400 86 560', 40),
      drawFold('M22 290 L92 268 M28 318 L96 312 M56 500 L112 492 M56 660 L118 648'),
      drawSeam('M56 148 Q62 204 124 204'),
      drawStitch('M49 150 Q56 212 125 211 M126 230 Q128 290 127 330 Q121 520 127 692 L42 696'),
      drawButton(118, 198, 3, 'metal'),
    ),
    waistband,
  ],
  trousers: [
    drawSymmetricPanel('M0 135 L106 134 Q136 220 140 330 L168 706 L28 712 Q20 480 0 310'),
    mirrorLayers(
      drawFold('M62 160 L98 676 M90 160 L104 270'),
      drawSeam('M58 150 L96 680 M92 144 L130 240'),
      drawPanel('M26 680 L167 675 L170 708 L27 714 Z'),
    ),
    waistband,
  ],
  shorts: [
    transformLayers(
      'translate(0 70) scale(1.25)',
      drawSymmetricPanel('M0 135 L106 134 Q142 230 166 392 L26 420 L0 304'),
      mirrorLayers(
        drawFold('M62 160 L92 370 M20 300 L60 280'),
        drawSeam('M58 150 L68 230 M88 144 L132 226'),
        drawPanel('M19 392 L163 364 L169 394 L26 423 Z'),
      ),
      waistband,
    ),
  ],
  pleatedSkirt: [
    drawSymmetricPanel('M0 200 L88 200 L232 588 Q116 640 0 640'),
    repeatLayer(PLEAT_COUNT, drawPleat),
    drawHighlight('M-30 260 L-70 580', 36),
    drawSymmetricPanel('M0 176 Q50 176 86 170 L90 206 Q50 213 0 213', 'solid'),
    drawStitch('M-86 200 Q0 213 86 200'),
  ],
  pencilSkirt: [
    drawSymmetricPanel('M0 190 L96 188 Q146 280 140 380 L118 636 Q60 644 0 644'),
    mirrorLayers(drawSeam('M52 200 L62 290'), drawFold('M112 330 Q108 480 92 610')),
    drawPanel('M56 500 L66 641 L46 643 Z', 'lining'),
    drawHighlight('M-40 260 Q-52 400 -36 580', 36),
    drawStitch('M-117 624 Q-30 634 44 631'),
    drawSymmetricPanel('M0 166 Q50 166 92 160 L99 196 Q50 204 0 204', 'solid'),
    drawButton(74, 181, 6, 'metal'),
  ],
};
