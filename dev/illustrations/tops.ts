import {
  drawButton,
  drawCord,
  drawFold,
  drawHighlight,
  drawPanel,
  drawRibbing,
  drawSeam,
  drawStitch,
  drawSymmetricPanel,
  mirrorLayers,
  mirrorOutline,
  repeatLayer,
} from './shapes.ts';

const knitBody = [
  mirrorLayers(
    drawRibbing('M186 570 L236 566 L233 628 L190 630 Z'),
    drawPanel('M135 198 Q190 215 212 320 Q250 470 242 572 Q212 586 180 576 Q160 450 128 340 Z'),
    drawFold('M178 360 Q205 440 200 550 M222 500 L226 560'),
  ),
  drawRibbing('M-132 570 L132 570 L129 628 Q0 638 -129 628 Z'),
  drawSymmetricPanel('M0 176 L56 170 L56 240 L0 240', 'lining'),
  drawSymmetricPanel('M0 222 Q46 220 58 170 L150 204 Q140 280 142 345 Q152 500 138 584 Q70 594 0 594'),
  drawFold('M-112 360 Q-90 460 -108 570 M118 380 Q92 470 100 572 M20 520 L26 578'),
].join('');

const crewNeck =
  drawRibbing('M-54 168 Q0 182 54 168 L50 184 Q0 196 -50 184 Z') +
  drawRibbing(mirrorOutline('M0 216 Q40 214 50 167 L67 173 Q56 232 0 234'));

export const TOP_DRAWINGS = {
  tShirt: [
    mirrorLayers(
      drawPanel('M140 200 Q185 215 246 322 L172 366 L128 310 Z'),
      drawStitch('M238 311 L165 354'),
      drawFold('M152 290 Q172 300 190 332'),
    ),
    drawSymmetricPanel('M0 176 L56 170 L56 240 L0 240', 'lining'),
    drawSymmetricPanel('M0 222 Q46 220 58 170 L150 204 Q132 270 142 335 Q134 480 148 628 Q70 640 0 640'),
    drawFold('M-122 345 Q-84 450 -104 600 M124 350 Q90 420 70 520 M40 530 Q56 570 50 615'),
    drawStitch('M-145 614 Q0 636 145 614'),
    crewNeck,
  ],
  shirt: [
    mirrorLayers(
      drawPanel('M132 194 Q180 205 200 310 Q238 470 236 575 L178 582 Q160 450 126 340 Z'),
      drawFold('M172 350 Q200 440 196 565 M218 490 L220 565'),
      drawPanel('M180 574 L235 569 L236 622 L186 627 Z'),
      drawButton(222, 598, 4),
    ),
    drawSymmetricPanel('M0 175 L50 165 L142 198 Q128 270 136 340 Q124 470 142 612 Q80 668 0 664'),
    drawFold('M-112 350 Q-80 470 -100 615 M112 400 Q84 500 92 620 M-44 520 L-50 640'),
    mirrorLayers(drawStitch('M62 196 L138 220 M140 604 Q80 660 14 656')),
    drawPanel('M44 298 L108 298 L108 366 L76 380 L44 366 Z'),
    drawStitch('M46 312 L106 312'),
    drawPanel('M-13 205 L13 205 L13 664 L-13 664 Z'),
    repeatLayer(6, (index) => drawButton(0, 250 + index * 70, 5)),
    drawSymmetricPanel('M0 144 Q30 144 46 140 L44 170 L0 212', 'lining'),
    mirrorLayers(drawPanel('M46 140 Q70 165 72 186 L52 252 L0 210 Q40 180 46 140 Z')),
  ],
  jumper: [
    knitBody,
    repeatLayer(3, (columnIndex) => {
      const x = (columnIndex - 1) * 72;
      const cable = repeatLayer(
        9,
        (rowIndex) => `M${x - 13} ${254 + rowIndex * 36} c0 18 26 18 26 36 m0 -36 q0 8 -8 14 m-10 8 q-8 6 -8 14 `,
      );
      return drawSeam(`${cable} M${x - 24} 250 v334 M${x + 24} 250 v334`);
    }),
    crewNeck,
  ],
  rollNeck: [
    knitBody,
    drawRibbing(mirrorOutline('M0 170 L54 160 L64 180 Q52 230 0 230')),
    drawRibbing(mirrorOutline('M0 122 Q36 122 52 116 Q60 150 60 190 Q36 206 0 206')),
    drawSymmetricPanel('M0 110 Q40 110 52 117 Q36 130 0 130', 'lining'),
  ],
  hoodie: [
    knitBody,
    drawSymmetricPanel('M0 450 L66 450 Q76 505 108 525 L102 574 L0 578'),
    mirrorLayers(drawStitch('M0 457 L58 457 Q68 510 100 531')),
    drawSymmetricPanel('M0 92 C70 90 104 140 98 188 Q70 236 0 250'),
    drawSymmetricPanel('M0 128 C44 126 66 150 60 178 Q40 216 0 240', 'lining'),
    mirrorLayers(drawCord('M24 238 Q34 300 26 356', 4, '#f1ece2')),
  ],
  camisole: [
    mirrorLayers(drawPanel('M72 290 L80 160 L88 160 L82 290 Z', 'solid')),
    drawSymmetricPanel('M0 318 L80 306 L80 380 L0 380', 'lining'),
    drawSymmetricPanel('M0 350 Q48 322 77 270 Q96 322 126 340 Q118 470 150 612 Q80 640 0 636'),
    drawFold('M-70 410 Q-66 520 -90 612 M76 410 Q66 520 84 612 M6 470 L0 620'),
    drawHighlight('M-40 390 Q-30 500 -48 600 M44 400 L42 600'),
    mirrorLayers(drawStitch('M0 360 Q48 334 76 286 Q94 330 124 349 M147 604 Q80 631 0 628')),
  ],
};
