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
} from './shapes.ts';

export const DRESS_DRAWINGS = {
  slipDress: [
    mirrorLayers(drawPanel('M50 175 L58 76 L64 76 L58 175 Z', 'solid')),
    drawSymmetricPanel('M0 200 L56 190 L56 250 L0 250', 'lining'),
    drawSymmetricPanel(
      'M0 222 Q34 200 54 158 Q68 200 90 216 Q84 280 74 330 Q104 420 108 490 Q120 610 152 708 Q110 730 72 720 Q36 736 0 728',
    ),
    mirrorLayers(drawSeam('M0 246 Q46 276 84 258')),
    drawFold('M-50 440 Q-52 590 -74 708 M56 460 Q56 590 72 708 M4 540 L0 716 M-56 330 Q0 350 60 400'),
    drawHighlight('M-34 290 Q-14 460 -36 690 M84 520 L112 690'),
  ],
  teaDress: [
    mirrorLayers(
      drawPanel('M88 118 C150 104 186 180 172 236 L112 256 L84 210 Z'),
      drawFold('M116 140 Q142 180 136 236 M142 150 Q162 190 156 228'),
      drawPanel('M110 248 L172 228 L175 244 L115 264 Z', 'solid'),
    ),
    drawSymmetricPanel('M0 320 L72 320 Q140 440 204 680 Q170 708 130 700 Q96 724 56 712 Q28 724 0 720'),
    mirrorLayers(drawFold('M22 350 Q44 520 56 700 M52 350 Q104 520 130 690'), drawStitch('M0 640 Q110 642 184 612')),
    drawSymmetricPanel('M0 114 L46 104 L46 200 L0 200', 'lining'),
    drawSymmetricPanel('M0 196 Q34 160 46 102 L100 120 Q90 170 96 220 L72 326 L0 330'),
    mirrorLayers(drawSeam('M40 320 L46 246')),
    repeatLayer(4, (index) => drawButton(0, 212 + index * 28, 4)),
    drawSymmetricPanel('M0 318 L75 313 L78 338 L0 344', 'solid'),
  ],
};
