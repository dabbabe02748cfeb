import {
  drawButton,
  drawCord,
  drawFold,
  drawHighlight,
  drawPanel,
  drawRibbing,
  drawStitch,
  drawSymmetricPanel,
  mirrorLayers,
  mirrorOutline,
  repeatLayer,
} from './shapes.ts';

function drawFringe(x: number, y: number): string {
  return `<path class="solid edge" d="${repeatLayer(12, (index) => `M${x + index * 10.5} ${y} h5 l${(index % 3) - 1} 42 h-5 Z `)}"/>`;
}

export const ACCESSORY_DRAWINGS = {
  tote: [
    drawPanel('M-74 330 C-84 96 96 96 86 330 L70 330 C78 120 -66 120 -58 330 Z', 'leather'),
    drawSymmetricPanel('M0 318 L192 314 L166 640 Q164 660 140 660 L0 662'),
    mirrorLayers(drawFold('M156 350 Q140 500 136 630'), drawStitch('M0 338 L188 334')),
    drawSymmetricPanel('M0 590 L170 588 L166 640 Q164 660 140 660 L0 662', 'leather'),
    drawPanel('M-90 400 C-110 110 110 110 90 400 L70 400 C88 138 -88 138 -70 400 Z', 'leather'),
    mirrorLayers(drawButton(80, 384, 5, 'metal')),
  ],
  handbag: [
    drawPanel('M-104 340 C-110 130 110 130 104 340 L84 340 C88 158 -88 158 -84 340 Z', 'solid'),
    drawSymmetricPanel('M0 332 L160 332 Q176 332 180 356 L206 570 Q208 612 166 612 L0 612'),
    mirrorLayers(
      drawStitch('M184 470 L196 570 Q198 602 164 602 L0 602'),
      drawCord('M82 322 h24 v18 h-24 Z', 4, '#d2b05c'),
    ),
    drawSymmetricPanel('M0 330 L160 330 Q178 330 180 356 L186 440 Q150 496 0 506'),
    mirrorLayers(drawStitch('M168 344 L176 437 Q144 486 0 496')),
    drawHighlight('M-130 376 Q0 364 130 376'),
    drawSymmetricPanel('M0 474 L26 474 L26 524 L0 524', 'metal'),
    drawButton(0, 500, 10, 'metal'),
  ],
  scarf: [
    drawFringe(-136, 608),
    drawFringe(14, 658),
    drawSymmetricPanel('M0 130 Q90 128 120 176 L90 250 L0 230', 'lining'),
    drawPanel('M-104 260 L10 280 L-12 612 L-138 612 Z'),
    drawPanel('M-10 280 L104 260 L138 662 L12 662 Z'),
    drawFold('M-56 340 L-80 590 M56 340 L80 640'),
    drawSymmetricPanel('M0 222 Q74 214 100 152 Q156 190 138 266 Q96 344 0 348'),
    drawFold('M-116 220 Q0 330 116 220 M-100 286 Q0 346 100 286'),
  ],
  beanie: [
    drawPanel(
      `M0 130 ${repeatLayer(48, (index) => {
        const angle = (index * Math.PI) / 24;
        const radius = 58 - (index % 2) * 7;
        return `L${Math.sin(angle) * radius} ${188 - Math.cos(angle) * radius} `;
      })} Z`,
      'solid',
    ),
    drawRibbing(mirrorOutline('M0 230 C120 230 168 350 166 500 L0 500')),
    mirrorLayers(drawFold('M24 246 Q70 290 84 380')),
    drawRibbing(mirrorOutline('M0 466 Q100 466 176 480 Q184 540 174 600 Q100 590 0 590')),
    drawPanel('M70 506 l56 4 l-2 48 l-56 -4 Z', 'leather'),
  ],
  sunHat: [
    drawSymmetricPanel('M0 350 C150 350 256 410 256 466 C256 530 130 572 0 572'),
    repeatLayer(4, (index) =>
      drawStitch(`M${-236 + index * 26} 462 a${236 - index * 26} ${98 - index * 13} 0 1 0 0 -1`),
    ),
    drawSymmetricPanel('M0 246 C84 246 116 280 126 440 Q80 482 0 482'),
    drawStitch(
      repeatLayer(
        4,
        (index) =>
          `M${-88 - index * 9} ${284 + index * 28} Q0 ${316 + index * 32} ${88 + index * 9} ${284 + index * 28} `,
      ),
    ),
    drawSymmetricPanel('M0 436 Q80 436 123 398 L127 442 Q80 484 0 484', 'contrast'),
  ],
};
