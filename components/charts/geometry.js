import { scaleLinear, scaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import { middleOf } from '@/src/lib/insights/period';
import { highest, lowest, thin } from '@/src/lib/insights/series';
import { writeTyped } from '@/src/lib/numbers/write';
import { DAY, dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';

export const MARGIN = { top: 26, right: 8, bottom: 24, left: 42 };

const MARKER_LANE = 16;
const MARKER_HALF_WIDTH = 3;
const MAX_DOTS = 31;
const DOT_RADIUS = 3;
const DATE_LABEL_WIDTH = 60;

function valueDomain(points, fromZero) {
  const [least, most] = [lowest(points).value, highest(points).value];
  if (fromZero) return [0, most || 1];
  return most - least < 1 ? [least - 1, most + 1] : [least, most];
}

function dateTicks(x, { from, to }, width) {
  const room = Math.max(2, Math.floor((width - MARGIN.left) / DATE_LABEL_WIDTH));
  const pattern = to - from > 300 * DAY ? 'MMM yyyy' : 'd MMM';
  const ticks = x.ticks(Math.min(room, 7));
  return ticks
    .filter((_, index) => index % Math.ceil(ticks.length / room) === 0)
    .map(dayOf)
    .map((day) => ({ x: x(middleOf(day)), text: writeDayAs(day, pattern) }))
    .filter((tick) => tick.x < width - DATE_LABEL_WIDTH / 2);
}

const dot = (x, y, r = DOT_RADIUS) =>
  `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0`;

const triangle = (x, y, half = MARKER_HALF_WIDTH) => `M${x},${y}l${half},8h${-2 * half}z`;

/** A chart as a few paths, however long its period. */
export function layOut({ points, markers, period, domain, fromZero, width, height }) {
  const floor = height - MARGIN.bottom - (markers.length ? MARKER_LANE : 0);
  const x = scaleTime([period.from, period.to], [MARGIN.left, width - MARGIN.right]);
  const y = scaleLinear(domain ?? valueDomain(points, fromZero), [floor, MARGIN.top]).nice(4);
  const columns = new Set(markers.map((at) => Math.round(x(at))));
  const dotted = points.length <= MAX_DOTS ? points : [];
  const valueTicks = y.ticks(4).map((value) => ({ y: y(value), text: writeTyped(value) }));
  return {
    line: line()(thin(points, period, width).map(({ at, value }) => [x(at), y(value)])),
    dots: dotted.map(({ at, value }) => dot(x(at), y(value))).join(''),
    markers: [...columns].map((column) => triangle(column, floor + 6)).join(''),
    grid: valueTicks.map((tick) => `M${MARGIN.left},${tick.y}H${width - MARGIN.right}`).join(''),
    valueTicks,
    dateTicks: dateTicks(x, period, width),
  };
}
