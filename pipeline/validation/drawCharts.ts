import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const WIDTH = 1100;
const PANEL_HEIGHT = 230;
const MARGIN = { left: 60, right: 20, top: 34, bottom: 30 };
const MODEL_COLOR = '#1565c0';
const REFERENCE_COLOR = '#d84315';

export type ChartPoint = [x: number, y: number];

/** The model is drawn as a line and the reference as dots. */
export interface Chart {
  title: string;
  line: ChartPoint[];
  dots: ChartPoint[];
}

function getExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

function drawPanel({ title, line, dots }: Chart, panel: number): string {
  const points = [...line, ...dots];
  const [minX, maxX] = getExtent(points.map(([x]) => x));
  const [minY, maxY] = getExtent([0, ...points.map(([, y]) => y)]);
  const plotWidth = WIDTH - MARGIN.left - MARGIN.right;
  const plotHeight = PANEL_HEIGHT - MARGIN.top - MARGIN.bottom;
  const scaleX = (x: number): string =>
    (MARGIN.left + ((x - minX) / (maxX - minX)) * plotWidth).toFixed(1);
  const scaleY = (y: number): string =>
    (MARGIN.top + ((maxY - y) / (maxY - minY)) * plotHeight).toFixed(1);
  return [
    `<g transform="translate(0 ${panel * PANEL_HEIGHT})">`,
    `<text x="${MARGIN.left}" y="22" font-weight="bold">${title}</text>`,
    ...[...new Set([minY, 0, maxY])].map(
      (y) =>
        `<path d="M${MARGIN.left} ${scaleY(y)}h${plotWidth}" stroke="#ccc"/>` +
        `<text x="${MARGIN.left - 6}" y="${scaleY(y)}" dy="4" text-anchor="end">${y.toFixed(1)}</text>`,
    ),
    ...[minX, (minX + maxX) / 2, maxX].map(
      (x) =>
        `<text x="${scaleX(x)}" y="${PANEL_HEIGHT - 12}" text-anchor="middle">${x.toFixed(1)}</text>`,
    ),
    `<polyline fill="none" stroke="${MODEL_COLOR}" points="${line.map(([x, y]) => `${scaleX(x)},${scaleY(y)}`).join(' ')}"/>`,
    ...dots.map(
      ([x, y]) => `<circle cx="${scaleX(x)}" cy="${scaleY(y)}" r="2" fill="${REFERENCE_COLOR}"/>`,
    ),
    '</g>',
  ].join('\n');
}

/** Writes `charts`, one above another, as an SVG file. */
export function drawCharts(path: string, charts: readonly Chart[]): void {
  const height = charts.length * PANEL_HEIGHT;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" font-family="sans-serif" font-size="13">`,
    '<rect width="100%" height="100%" fill="white"/>',
    ...charts.map(drawPanel),
    '</svg>',
  ];
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, svg.join('\n'));
}
