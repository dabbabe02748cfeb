/** SVG fragments for garment drawings. The canvas is 600 × 800, with x = 0 on its vertical centre line. */

export type Material = 'fabric' | 'solid' | 'contrast' | 'lining' | 'rubber' | 'leather' | 'metal';

/** Closes an outline by reflecting it in x = 0. `halfPath` starts and ends on that line and uses absolute M, L, Q, C. */
export function mirrorOutline(halfPath: string): string {
  const commands = (halfPath.match(/[LQC]/g) ?? []).reverse();
  const points = [...halfPath.matchAll(/(-?\d+) (-?\d+)/g)]
    .map(([, x, y]) => `${-Number(x)} ${y}`)
    .reverse()
    .slice(1);
  const segments = commands.map((command) => command + points.splice(0, 'LQC'.indexOf(command) + 1).join(' '));
  return `${halfPath} ${segments.join(' ')} Z`;
}

export function transformLayers(transform: string, ...layers: string[]): string {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

/** Draws `layers` and their reflection in x = 0. */
export function mirrorLayers(...layers: string[]): string {
  return transformLayers('scale(-1 1)', ...layers) + layers.join('');
}

export function repeatLayer(count: number, drawLayer: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawLayer(index)).join('');
}

/** Draws one cut of material with edge shading and a cast shadow. */
export function drawPanel(path: string, material: Material = 'fabric'): string {
  return `<path d="${path}" class="${material} edge" filter="url(#relief)"/>`;
}

export function drawSymmetricPanel(halfPath: string, material?: Material): string {
  return drawPanel(mirrorOutline(halfPath), material);
}

export function drawRibbing(path: string): string {
  return `${drawPanel(path, 'solid')}<path d="${path}" fill="url(#rib)"/>`;
}

export function drawSeam(path: string): string {
  return `<path d="${path}" class="edge" fill="none"/>`;
}

export function drawStitch(path: string): string {
  return `<path d="${path}" class="stitch" fill="none" stroke-width="1.4" stroke-dasharray="5 4"/>`;
}

export function drawFold(path: string): string {
  return `<g filter="url(#blur)" fill="none" stroke-width="7"><path d="${path}" stroke="#000" opacity=".2"/><path d="${path}" stroke="#fff" opacity=".14" transform="translate(-8 -3)"/></g>`;
}

export function drawHighlight(path: string, width = 22): string {
  return `<path d="${path}" fill="none" stroke="#fff" stroke-width="${width}" opacity=".2" filter="url(#wideBlur)"/>`;
}

export function drawCord(path: string, width: number, colour: string): string {
  return `<g fill="none"><path d="${path}" stroke="#000" opacity=".3" stroke-width="${width + 2}"/><path d="${path}" stroke="${colour}" stroke-width="${width}"/></g>`;
}

export function drawZip(path: string): string {
  return `${drawCord(path, 6, '#55565c')}<path d="${path}" fill="none" stroke="#e4e4e8" stroke-width="5" stroke-dasharray="2 2" stroke-linecap="butt"/>`;
}

export function drawButton(x: number, y: number, radius = 6, material: Material = 'rubber'): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" class="${material} edge"/><circle cx="${x}" cy="${y}" r="${radius * 0.55}" fill="#000" opacity=".16"/>`;
}
