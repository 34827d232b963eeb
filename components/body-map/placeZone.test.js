import { TOUCH_TARGET } from '@/constants/tokens';
import sites from '@/src/data/sites.json';
import { FIGURE_HEIGHT, FIGURE_WIDTH, MIDLINE } from './anatomy';
import { placeZone } from './placeZone';

function edges(site) {
  const { left, top, width, height } = placeZone(site).target;
  return { left, top, right: left + width, bottom: top + height };
}

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

describe.each(sites)('$label', (site) => {
  const target = edges(site);

  it('has a thumb-sized target inside the figure', () => {
    expect(target.right - target.left).toBeGreaterThanOrEqual(TOUCH_TARGET);
    expect(target.bottom - target.top).toBeGreaterThanOrEqual(TOUCH_TARGET);
    expect(Math.min(target.left, target.top)).toBeGreaterThanOrEqual(0);
    expect(target.right).toBeLessThanOrEqual(FIGURE_WIDTH);
    expect(target.bottom).toBeLessThanOrEqual(FIGURE_HEIGHT);
  });

  it('lies under its own target and no other', () => {
    const centre = { left: site.x, right: site.x, top: site.y, bottom: site.y };
    const neighbours = sites.filter((other) => other !== site && other.side === site.side);
    expect(overlap(target, centre)).toBe(true);
    expect(neighbours.filter((other) => overlap(target, edges(other)))).toEqual([]);
  });

  it("is drawn on the person's own side", () => {
    const isOnViewersRight = site.label.startsWith('Left') === (site.side === 'front');
    expect(site.x > MIDLINE).toBe(isOnViewersRight);
  });
});
