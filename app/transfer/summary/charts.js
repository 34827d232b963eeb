import { heightOfLanes, layOut, layOutLanes } from '@/components/charts/geometry';
import { markup } from './html';

const WIDTH = 680;
const LINE_CHART_HEIGHT = 150;

const label = ({ x, y, text }, anchor) =>
  markup`<text x="${x}" y="${y + 4}" text-anchor="${anchor}">${text}</text>`;

const drawing = ({ name, shapes, height }, content) => markup`
  <svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${name} chart">
    <path class="grid" d="${shapes.grid}" />
    ${content}
    <path class="markers" d="${shapes.markers}" />
    ${shapes.dateTicks.map((tick) => label({ ...tick, y: height - 9 }, 'middle'))}
  </svg>`;

export function lineChart({ name, unit, points, period }) {
  const height = LINE_CHART_HEIGHT;
  const shapes = layOut({ points, period, markers: period.doseDays, width: WIDTH, height });
  return drawing({ name, shapes, height }, [
    label({ x: 0, y: 8, text: unit }, 'start'),
    shapes.valueTicks.map((tick) => label(tick, 'end')),
    markup`<path class="line" d="${shapes.line}" /><path class="marks" d="${shapes.dots}" />`,
  ]);
}

export function laneChart({ name, lanes, period }) {
  const shapes = layOutLanes({ lanes, period, markers: period.doseDays, width: WIDTH });
  return drawing({ name, shapes, height: heightOfLanes(lanes) }, [
    shapes.names.map((each) => label(each, 'start')),
    markup`<path class="marks" d="${shapes.bars}" />`,
  ]);
}
