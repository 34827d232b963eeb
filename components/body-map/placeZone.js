import { MIDLINE, REGIONS, halfTransform } from './anatomy';

/** Where a site's shape, badge and touch target lie on the whole figure. */
export function placeZone(site) {
  const { shape, badge, target } = REGIONS[site.id.replace(/-[LR]/, '')];
  const direction = Math.sign(site.x - MIDLINE);
  return {
    shape,
    transform: halfTransform(direction),
    badge: { x: MIDLINE + direction * badge.x, y: badge.y },
    target: {
      left: direction > 0 ? MIDLINE + target.x : MIDLINE - target.x - target.width,
      top: target.y,
      width: target.width,
      height: target.height,
    },
  };
}
