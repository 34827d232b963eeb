import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { highest, lowest, middleOf } from '@/src/lib/insights/series';
import { writeTyped } from '@/src/lib/numbers/write';
import { DAY } from '@/src/lib/time/days';
import { dateTicks } from './date-ticks';

// The right margin takes half of the last date's label.
const MARGIN = { top: 26, right: 20, bottom: 24 };
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;
// Enough for a weight such as 82.5, so that the charts on a screen share one time axis.
const MIN_LABEL_CHARACTERS = 4;
const DATE_LABEL_WIDTH = 50;

const MARKER_LANE = 16;
const MARKER_WIDTH = { least: 2, most: 7 };
const MAX_DOTS = 31;
const DOT_RADIUS = 3;

const LANE_HEIGHT = 50;
const BAR_STEP = 7;
const NAME_ABOVE_FLOOR = 30;

const leftMargin = (characters) => characters * CHARACTER_WIDTH + LABEL_GAP;

/** The room between the two closest of these instants, and the `width` that their marks get. */
function roomFor(instants, x) {
  let gap = Infinity;
  for (let index = 1; index < instants.length; index++) {
    gap = Math.min(gap, instants[index] - instants[index - 1]);
  }
  const room = (gap / DAY) * (x(DAY) - x(0));
  return { room, width: Math.min(Math.max(room, MARKER_WIDTH.least), MARKER_WIDTH.most) };
}

function dateLabels(period, x) {
  const room = Math.max(2, Math.floor((x(period.to) - x(period.from)) / DATE_LABEL_WIDTH));
  return dateTicks(period, room).map(({ day, text }) => ({ x: x(middleOf(day)), text }));
}

function valueDomain(points, fromZero) {
  const [least, most] = [lowest(points).value, highest(points).value];
  if (fromZero) return [0, most || 1];
  return most - least < 1 ? [least - 1, most + 1] : [least, most];
}

const dot = (x, y, r = DOT_RADIUS) =>
  `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0`;

/** Triangles as wide as there is room for. One stands for those that it would overlap. */
function markerPath(markers, x, top) {
  const { room, width } = roomFor(markers, x);
  const msPerPoint = DAY / (x(DAY) - x(0));
  const leastGap = room < MARKER_WIDTH.least ? 2 * width * msPerPoint : 0;
  let path = '';
  let last = -Infinity;
  for (const at of markers) {
    if (at - last < leastGap) continue;
    path += `M${x(at).toFixed(1)},${top}l${width / 2},8h${-width}z`;
    last = at;
  }
  return path;
}

/** A chart as a few paths and labels, however long its period. */
export function layOut({ points, markers, period, domain, fromZero, width, height }) {
  const floor = height - MARGIN.bottom - (markers.length ? MARKER_LANE : 0);
  const y = scaleLinear(domain ?? valueDomain(points, fromZero), [floor, MARGIN.top]).nice(4);
  const values = y.ticks(4).map((value) => ({ y: y(value), text: writeTyped(value) }));
  const characters = Math.max(MIN_LABEL_CHARACTERS, ...values.map(({ text }) => text.length));
  const [left, right] = [leftMargin(characters), width - MARGIN.right];
  const x = scaleLinear([period.from, period.to], [left, right]);
  const [across, up] = [({ at }) => x(at), ({ value }) => y(value)];
  const isOutline = 'low' in points[0];
  const dotted = isOutline || points.length > MAX_DOTS ? [] : points;
  return {
    line: line(across, up)(points),
    shade: isOutline ? area(across, ({ low }) => y(low), up)(points) : null,
    dots: dotted.map((point) => dot(across(point), up(point))).join(''),
    markers: markerPath(markers, x, floor + 6),
    grid: values.map((tick) => `M${left},${tick.y}H${right}`).join(''),
    valueTicks: values.map((tick) => ({ ...tick, x: left - LABEL_GAP })),
    dateTicks: dateLabels(period, x),
  };
}

/** Bars as tall as their severity. Of those that would overlap, the worst stands for all. */
function barPath(points, x, floor) {
  const instants = points.map(({ at }) => at);
  const { width } = roomFor(instants, x);
  const bars = [];
  for (const { at, value } of points) {
    const last = bars.at(-1);
    if (last && x(at) - last.centre < width - 0.5) last.value = Math.max(last.value, value);
    else bars.push({ centre: x(at), value });
  }
  const draw = ({ centre, value }) =>
    `M${centre.toFixed(1)},${floor}h${width / 2}v${-value * BAR_STEP}h${-width}V${floor}z`;
  return bars.map(draw).join('');
}

/** Named `lanes` of {name, points}, one under another, above the `markers` and one time axis. */
export function layOutLanes({ lanes, markers, period, width }) {
  const [left, right] = [leftMargin(MIN_LABEL_CHARACTERS), width - MARGIN.right];
  const x = scaleLinear([period.from, period.to], [left, right]);
  const floors = lanes.map((lane, index) => (index + 1) * LANE_HEIGHT);
  return {
    names: lanes.map(({ name }, index) => ({
      x: 0,
      y: floors[index] - NAME_ABOVE_FLOOR,
      text: name,
    })),
    bars: lanes.map(({ points }, index) => barPath(points, x, floors[index])).join(''),
    markers: markerPath(markers, x, floors.at(-1) + 6),
    grid: floors.map((floor) => `M${left},${floor}H${right}`).join(''),
    dateTicks: dateLabels(period, x),
  };
}

export const heightOfLanes = (lanes) => lanes.length * LANE_HEIGHT + MARKER_LANE + MARGIN.bottom;
